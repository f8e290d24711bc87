import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, getButton, performAccessibilityAction, pressButton } from '../support/app';
import { buildList, buildWheel } from '../support/builders';
import { openEditor, typeText } from '../support/editor';

async function openPicker(colorHex = '#FF0000') {
  const wheel = buildWheel();
  wheel.options[0].colorHex = colorHex;
  const app = await openEditor(wheel);
  await pressButton('Color of option 1');
  return app;
}

async function dragThrough(gestureTestId, points) {
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId), points));
  await advanceTime(0);
}

function getHexField() {
  return screen.getByLabelText('Hex color');
}

it('acceptance check 6: recent colors start with the confirmed #FF8800', async () => {
  await openPicker();
  typeText('Hex color', '#FF8800');
  await pressButton('Confirm');

  await pressButton('Color of option 2');

  const [firstRecent] = within(screen.getByTestId('recent-colors')).getAllByRole('button');
  expect(firstRecent).toHaveAccessibleName('#FF8800');
});

it('adds no recent color on Cancel', async () => {
  await openPicker();
  typeText('Hex color', '#FF8800');
  await pressButton('Cancel');

  await pressButton('Color of option 2');

  expect(screen.getByText('Colors you confirm will show up here.')).toBeOnTheScreen();
});

it('stores a typed color in uppercase', async () => {
  await openPicker();

  typeText('Hex color', ' ff8800 ');
  await pressButton('Confirm');

  expect(getButton('Color of option 1')).toHaveAccessibilityValue({ text: '#FF8800' });
});

it('explains an invalid hex value and disables Confirm', async () => {
  await openPicker();

  typeText('Hex color', '#FF88');

  expect(screen.getByRole('alert')).toHaveTextContent('Use 6 digits, 0–9 or A–F, like #FF8800');
  expect(getButton('Confirm')).toBeDisabled();
});

it.each(['#123457', '#FEFFFD', '#010002'])('confirms %s without rounding it', async (colorHex) => {
  await openPicker(colorHex);

  await pressButton('Confirm');

  expect(getButton('Color of option 1')).toHaveAccessibilityValue({ text: colorHex });
});

it('puts a quick color in the hex field', async () => {
  await openPicker();

  await pressButton('Mint');

  expect(getHexField()).toHaveDisplayValue('#4CD7A0');
});

it('selects the quick color that matches the hex field', async () => {
  await openPicker();

  typeText('Hex color', '4cd7a0');

  expect(getButton('Mint')).toBeSelected();
});

it('colors the thumbs from the hex field', async () => {
  await openPicker();

  typeText('Hex color', '#00CCCC');
  await advanceTime(50);

  expect(screen.getAllByTestId('picker-thumb')[0]).toHaveAnimatedStyle({
    backgroundColor: 'rgba(0, 204, 204, 1)',
  });
});

describe('the disk', () => {
  it.each([
    ['the bottom edge', { x: 104, y: 208 }, '#00FFFF'],
    ['the center', { x: 104, y: 104 }, '#FFFFFF'],
    ['beyond the top edge', { x: 104, y: -50 }, '#FF0000'],
  ])('selects the color at %s', async (_pointName, point, expectedHex) => {
    await openPicker('#0000FF');

    await dragThrough('hue-drag', [point]);

    expect(getHexField()).toHaveDisplayValue(expectedHex);
  });

  it('leaves black', async () => {
    await openPicker('#000000');

    await dragThrough('hue-drag', [{ x: 104, y: 0 }]);

    expect(getHexField()).toHaveDisplayValue('#FF0000');
  });

  it('causes no React commit while the finger moves', async () => {
    const { onCommit } = await openPicker();
    await advanceTime(1000);
    const { onUpdate } = getByGestureTestId('hue-drag').handlers;
    onCommit.mockClear();

    for (const x of buildList(30, (index) => 5 * index)) {
      act(() => onUpdate({ x, y: 40 }));
      await advanceTime(16);
    }

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('gives way to the keyboard', async () => {
    await openPicker();
    const event = { endCoordinates: { screenY: 300, height: 268 } };

    await act(async () => {
      DeviceEventEmitter.emit('keyboardWillShow', event);
      DeviceEventEmitter.emit('keyboardDidShow', event);
    });

    expect(screen.queryByLabelText('Hue and saturation')).toBeNull();
  });
});

it('sets brightness with the slider', async () => {
  await openPicker();
  fireEvent(screen.getByLabelText('Brightness'), 'layout', {
    nativeEvent: { layout: { width: 230 } },
  });

  await dragThrough('brightness-drag', [{ x: 55, y: 0 }]);

  expect(getHexField()).toHaveDisplayValue('#330000');
});

it.each([
  ['Hue and saturation', 'increment', '#FF4000'],
  ['Hue and saturation', 'desaturate', '#FF1A1A'],
  ['Brightness', 'decrement', '#E60000'],
])('lets a screen reader adjust %s with %s', async (controlName, actionName, expectedHex) => {
  await openPicker();

  await performAccessibilityAction(screen.getByLabelText(controlName), actionName);

  expect(getHexField()).toHaveDisplayValue(expectedHex);
});
