import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getButton, pressButton } from '../support/app';
import { openEditor, typeText } from '../support/editor';
import { pressAndroidBack } from '../support/system';

describe('unsaved changes', () => {
  async function cancelEdgeSwipe() {
    const event = { nativeEvent: { dismissCount: 1 } };
    fireEvent(screen.getByTestId('option-list'), 'nativeDismissCancelled', event);
    await advanceTime(0);
  }

  it.each([
    ['the header button', () => pressButton('Back')],
    ['Android Back', pressAndroidBack],
    ['the iOS edge swipe', cancelEdgeSwipe],
  ])('prompt on %s', async (_exitName, exitEditor) => {
    await openEditor();
    typeText('Wheel name', 'Supper');

    await exitEditor();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('are dropped on Discard', async () => {
    await openEditor();
    typeText('Wheel name', 'Supper');
    await pressButton('Back');

    await pressButton('Discard');

    expect(getButton(/^Dinner, 3 options/)).toBeOnTheScreen();
  });

  it('remain on Keep editing', async () => {
    await openEditor();
    typeText('Wheel name', 'Supper');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Wheel name')).toHaveDisplayValue('Supper');
  });

  it('do not include an edit that was reverted by hand', async () => {
    await openEditor();
    typeText('Wheel name', 'Supper');
    typeText('Wheel name', 'Dinner');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'My Wheels' })).toBeOnTheScreen();
  });
});
