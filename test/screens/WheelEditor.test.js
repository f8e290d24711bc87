import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, TextInput } from 'react-native';

import * as drawWheel from '../../src/components/wheel/drawWheel';
import {
  getButton,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressTwice,
  relaunchApp,
  swipeRow,
} from '../support/app';
import { buildLabels, buildWheel } from '../support/builders';
import {
  listLabels,
  openEditor,
  openNewWheel,
  readCustomWheels,
  typeText,
} from '../support/editor';

function getLastFocusedFieldName() {
  return TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];
}

function listAlerts() {
  return screen.queryAllByRole('alert').map((alert) => alert.props.children);
}

async function fillNewWheel() {
  const app = await openNewWheel();
  typeText('Wheel name', 'Lunch');
  typeText('Option 1', 'Soup');
  typeText('Option 2', 'Salad');
  return app;
}

describe('a new wheel', () => {
  it('starts with two empty options and no errors', async () => {
    await openNewWheel();

    expect(listLabels()).toEqual(['', '']);
    expect(listAlerts()).toEqual([]);
  });

  it('appears in My Wheels after Save', async () => {
    await fillNewWheel();

    await pressButton('Save');

    expect(getButton('Lunch, 2 options')).toBeOnTheScreen();
  });

  it('opens on Spin from the toast', async () => {
    await fillNewWheel();
    await pressButton('Save');

    await pressButton('Spin it');

    expect(screen.getByTestId('spin-wheel')).toHaveAccessibleName('Lunch wheel: Soup, Salad');
  });

  it('is made once by a double tap on Save', async () => {
    const { storage } = await fillNewWheel();

    await pressTwice(getButton('Save'));

    expect(readCustomWheels(storage)).toHaveLength(1);
  });
});

describe('acceptance check 4: option limits', () => {
  it('disables Add at 12 options', async () => {
    await openEditor(buildWheel('Dinner', buildLabels(12)));

    expect(getButton('Add option')).toBeDisabled();
  });

  it('disables Remove after removing down to 2 options', async () => {
    await openEditor();
    swipeRow(screen.getByLabelText('Option 1'));
    await pressButton('Remove');

    swipeRow(screen.getByLabelText('Option 1'));

    expect(listLabels()).toEqual(['B', 'C']);
    expect(getButton('Remove')).toBeDisabled();
  });
});

it('acceptance check 5: reorder shows C, A, B on the Spin wheel', async () => {
  await openEditor();

  fireEvent(screen.getByTestId('option-list'), 'reorder', { from: 2, to: 0 });
  await pressButton('Save');
  await openTab('Spin');

  expect(screen.getByTestId('spin-wheel')).toHaveAccessibleName('Dinner wheel: C, A, B');
});

it.each([
  ['moveUp', ['B', 'A', 'C']],
  ['moveDown', ['A', 'C', 'B']],
  ['remove', ['A', 'C']],
])('offers %s to screen readers', async (actionName, expectedLabels) => {
  await openEditor();

  await performAccessibilityAction(getButton('Reorder option 2'), actionName);

  expect(listLabels()).toEqual(expectedLabels);
});

it('keeps edits after a relaunch', async () => {
  const { storage } = await openEditor();
  typeText('Option 2', 'Ramen');
  await pressButton('Save');

  await relaunchApp(storage);

  expect(screen.getByTestId('spin-wheel')).toHaveAccessibleName('Dinner wheel: A, Ramen, C');
});

describe('the keyboard', () => {
  it.each([
    ['Wheel name', 'Option 1'],
    ['Option 1', 'Option 2'],
    ['Option 3', 'Option 4'],
  ])('moves from %s to %s on Return', async (fieldName, expectedFieldName) => {
    await openEditor();

    fireEvent(screen.getByLabelText(fieldName), 'submitEditing');

    expect(getLastFocusedFieldName()).toBe(expectedFieldName);
  });

  it('adds no 13th option on Return', async () => {
    await openEditor(buildWheel('Dinner', buildLabels(12)));

    fireEvent(screen.getByLabelText('Option 12'), 'submitEditing');

    expect(screen.getByText('12 of 12')).toBeOnTheScreen();
  });

  it('scrolls the focused row into view when it shrinks the list', async () => {
    await openEditor(buildWheel('Dinner', buildLabels(12)));
    fireEvent(screen.getByLabelText('Option 12'), 'focus');
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');

    const layout = { x: 0, y: 0, width: 320, height: 230 };
    fireEvent(screen.getByTestId('option-list'), 'layout', { nativeEvent: { layout } });

    expect(scrollToIndex).toHaveBeenCalledWith({ index: 11, viewPosition: 0.75 });
  });
});

describe('validation', () => {
  it('shows an error once a blank field is left', async () => {
    await openNewWheel();

    fireEvent(screen.getByLabelText('Option 1'), 'blur');

    expect(listAlerts()).toEqual(['Enter a label']);
  });

  it('shows every error on Save', async () => {
    await openNewWheel();

    await pressButton('Save');

    expect(listAlerts()).toEqual(['Enter a name', 'Enter a label', 'Enter a label']);
  });

  it('focuses the first invalid field on Save', async () => {
    await openEditor();
    typeText('Option 2', ' ');
    typeText('Option 3', '');

    await pressButton('Save');

    expect(getLastFocusedFieldName()).toBe('Option 2');
  });

  it('keeps too-long text and says why it cannot be saved', async () => {
    await openEditor();
    typeText('Option 1', 'W'.repeat(30));

    await pressButton('Save');

    expect(listLabels()[0]).toHaveLength(30);
    expect(listAlerts()).toEqual(['Too long: 30 of 24 characters']);
  });

  it('turns pasted tabs and line breaks into spaces', async () => {
    await openEditor();

    typeText('Option 1', 'Green\ttea\r\nlatte');

    expect(listLabels()[0]).toBe('Green tea latte');
  });

  it('warns on both options that share a label', async () => {
    await openEditor();

    typeText('Option 3', ' a');

    expect(screen.getAllByText('Another option has this label')).toHaveLength(2);
  });

  it('saves duplicate labels', async () => {
    const { storage } = await openEditor();
    typeText('Option 3', 'A');

    await pressButton('Save');

    expect(readCustomWheels(storage)[0].options[2].label).toBe('A');
  });
});

describe('a keystroke', () => {
  it('updates the preview', async () => {
    await openEditor();

    typeText('Option 2', 'Ramen');

    const preview = within(screen.getByTestId('draft-preview'));
    expect(preview.getByText('Ramen', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('re-renders only its own field', async () => {
    await openEditor();
    const listFieldProps = () =>
      screen.getAllByLabelText(/^(Option \d|Wheel name|Save)$/).map(({ props }) => props);
    const previousProps = listFieldProps();

    typeText('Option 2', 'Ramen');

    const changedProps = listFieldProps().filter((props) => !previousProps.includes(props));
    expect(changedProps.map((props) => props['aria-label'])).toEqual(['Option 2']);
  });

  it('does not redraw the wheel’s face', async () => {
    await openEditor();
    const drawWheelFace = jest.spyOn(drawWheel, 'drawWheelFace');

    typeText('Option 2', 'Ramen');

    expect(drawWheelFace).not.toHaveBeenCalled();
  });
});
