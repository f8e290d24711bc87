import { Atlas } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getStyle,
  launchApp,
  listHistoryLabels,
  openTab,
  pressButton,
  spinWheel,
  waitForLanding,
} from '../support/app';
import { enableReduceMotion } from '../support/system';
import { getAnimatedStyleByTestId, getRotationDegrees } from '../support/wheel';

async function launchAndSpin(settings) {
  const app = await launchApp({ storedData: { settings } });
  await spinWheel();
  return app;
}

describe('acceptance check 2: spin result', () => {
  it('shows the label and hex of the segment under the pointer', async () => {
    await launchAndSpin();
    await advanceTime(50);

    expect(getRotationDegrees()).toBe(180);
    expect(screen.getByTestId('reveal-card')).toHaveTextContent(/Lagoon#2CC4DB/);
  });

  it.each(['ring-burst', 'confetti'])('plays the %s', async (testId) => {
    await launchAndSpin();

    expect(screen.getByTestId(testId)).toBeOnTheScreen();
  });

  it('tints the background with the result color at 20%', async () => {
    await launchAndSpin();

    expect(getStyle(screen.getByTestId('screen-tint')).backgroundColor).toBe('#CDECF3');
  });

  it('adds one matching History entry', async () => {
    await launchAndSpin();

    await openTab('History');

    expect(listHistoryLabels()).toEqual([expect.stringMatching(/^Lagoon, Lucky Color, 9:40\sAM$/)]);
  });
});

describe('the reveal', () => {
  it('fades the other segments to 40% within 250 ms', async () => {
    await launchAndSpin();

    await advanceTime(290);

    expect(getAnimatedStyleByTestId('segment-fade')).toMatchObject({
      opacity: 0.6,
      transform: [{ rotate: '180deg' }],
    });
  });

  it('does not move the wheel during the tint', async () => {
    await launchAndSpin();
    const rotations = new Set();

    for (let elapsedMs = 0; elapsedMs < 700; elapsedMs += 50) {
      await advanceTime(50);
      rotations.add(getRotationDegrees());
    }

    expect([...rotations]).toEqual([180]);
  });

  it('returns to the Spin button on Close', async () => {
    await launchAndSpin();

    await pressButton('Close');

    expect(screen.queryByTestId('reveal-card')).toBeNull();
    expect(screen.getByTestId('spin-button')).toBeEnabled();
  });

  it('starts at once on Spin again, mid-confetti', async () => {
    await launchAndSpin();
    await advanceTime(600);

    await pressButton('Spin again');
    await advanceTime(100);

    expect(getRotationDegrees()).toBeGreaterThan(250);
  });
});

describe('effects', () => {
  it.each(['ring-burst', 'confetti'])('let touches pass through the %s', async (testId) => {
    await launchAndSpin();

    expect(screen.getByTestId(testId)).toHaveStyle({ pointerEvents: 'none' });
  });

  it('draw all confetti with one Atlas', async () => {
    await launchAndSpin();

    expect(screen.UNSAFE_getAllByType(Atlas)).toHaveLength(1);
  });

  it('cause no React commit while they play', async () => {
    const { onCommit } = await launchAndSpin();
    onCommit.mockClear();

    await advanceTime(2500);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('unmount when they have finished', async () => {
    await launchAndSpin();

    await advanceTime(2700);

    expect(screen.queryByTestId('confetti')).toBeNull();
  });

  it('play again for the same result twice', async () => {
    await launchAndSpin();
    await advanceTime(2700);

    await pressButton('Spin again');
    await waitForLanding();

    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  it('leave nothing animating after 20 reveals', async () => {
    await launchAndSpin();
    for (let revealCount = 1; revealCount < 20; revealCount += 1) {
      await pressButton('Spin again');
      await waitForLanding();
    }

    await advanceTime(3000);
    await advanceTime(100);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('are off by default under reduce motion', async () => {
    enableReduceMotion();

    await launchAndSpin();

    expect(screen.queryByTestId('ring-burst')).toBeNull();
    expect(screen.queryByTestId('confetti')).toBeNull();
  });

  it('play in full under reduce motion once the user has turned them on', async () => {
    enableReduceMotion();
    await launchAndSpin({ effects: true });

    await advanceTime(2000);

    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  it('when off, let the card fade in without moving', async () => {
    await launchAndSpin({ effects: false });

    await advanceTime(240);

    const { opacity, transform } = getAnimatedStyleByTestId('reveal-card');
    expect(opacity).toBeCloseTo(0.5, 0);
    expect(transform).toEqual([{ translateY: 0 }]);
  });
});
