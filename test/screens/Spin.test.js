import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  launchApp,
  listHistoryLabels,
  openTab,
  pressSpin,
  readStoredState,
  spinWheel,
  waitForLanding,
} from '../support/app';
import { changeAppState, enableReduceMotion } from '../support/system';
import { dragWheel, getRotationDegrees } from '../support/wheel';

describe('acceptance check 1: first launch', () => {
  it('shows the Lucky Color wheel with 8 segments', async () => {
    await launchApp();

    expect(screen.getByTestId('spin-wheel')).toHaveAccessibleName(
      'Lucky Color wheel: Coral, Tangerine, Sunshine, Mint, Lagoon, Cobalt, Violet, Rose',
    );
  });

  it('shows an empty History', async () => {
    await launchApp();

    await openTab('History');

    expect(screen.getByText('No spins yet')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: double tap', () => {
  it('disables the Spin button during a spin', async () => {
    await launchApp();

    await pressSpin();

    expect(screen.getByTestId('spin-button')).toBeDisabled();
  });

  it('adds one history entry despite five taps mid-spin', async () => {
    const { storage } = await launchApp();
    await pressSpin();

    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      await advanceTime(500);
      await pressSpin();
    }
    await advanceTime(10_000);

    expect(readStoredState(storage, 'history').history).toHaveLength(1);
  });
});

describe('motion', () => {
  it('covers seven eighths of the distance in half the time', async () => {
    await launchApp();

    await pressSpin();
    await advanceTime(2000);

    expect(getRotationDegrees() / 1980).toBeCloseTo(0.875, 2);
  });

  it('is still spinning after 3.5 s under reduce motion', async () => {
    enableReduceMotion();
    await launchApp();

    await pressSpin();
    await advanceTime(3500);

    expect(screen.getByTestId('spin-button')).toBeDisabled();
  });

  it('deflects the pointer against a clockwise spin', async () => {
    await launchApp();

    await pressSpin();
    await advanceTime(500);

    expect(getRotationDegrees('wheel-pointer')).toBeLessThan(-5);
  });

  it('rests the pointer vertically', async () => {
    await launchApp();

    await spinWheel();
    await advanceTime(500);

    expect(getRotationDegrees('wheel-pointer')).toBe(0);
  });
});

describe('touch', () => {
  it('follows a slow drag and records nothing', async () => {
    const { storage } = await launchApp();

    await dragWheel(50);
    await waitForLanding();

    expect(getRotationDegrees()).toBeCloseTo(90);
    expect(readStoredState(storage, 'history').history).toEqual([]);
  });

  it.each([
    ['clockwise', 900, 1],
    ['counterclockwise', -900, -1],
  ])('spins %s after a flick in that direction', async (_name, velocityY, expectedSign) => {
    await launchApp();

    await dragWheel(velocityY);
    await advanceTime(1000);

    expect(Math.sign(getRotationDegrees() - 90)).toBe(expectedSign);
  });

  it.each([400, 9000, -9000])('gives the same result for a flick at %d pt/s', async (velocityY) => {
    await launchApp();

    await dragWheel(velocityY);
    await waitForLanding();

    expect(screen.getByTestId('reveal-label')).toHaveTextContent('Lagoon');
  });

  it('ignores a flick during a spin', async () => {
    await launchApp();
    await pressSpin();
    await advanceTime(3000);

    await dragWheel(-900);
    await advanceTime(1100);

    expect(screen.getByTestId('reveal-label')).toHaveTextContent('Lagoon');
  });

  it('closes the reveal card when the wheel is dragged off the result', async () => {
    await launchApp();
    await spinWheel();

    await dragWheel(0);

    expect(screen.queryByTestId('reveal-card')).toBeNull();
  });
});

describe('interruptions', () => {
  async function interruptSpin(appState) {
    const { storage } = await launchApp();
    await pressSpin();
    await advanceTime(100);
    await changeAppState(appState);
    return storage;
  }

  it('stores the result at once when the app enters the background at 100 ms', async () => {
    const storage = await interruptSpin('background');

    expect(readStoredState(storage, 'history').history).toMatchObject([{ optionLabel: 'Lagoon' }]);
  });

  it('rests at the final angle with the reveal card after a background commit', async () => {
    await interruptSpin('background');

    await changeAppState('active');
    await advanceTime(50);

    expect(getRotationDegrees()).toBe(180);
    expect(screen.getByTestId('reveal-label')).toHaveTextContent('Lagoon');
  });

  it('adds no entry when the animation of a background commit would have ended', async () => {
    const storage = await interruptSpin('background');

    await changeAppState('active');
    await waitForLanding();

    expect(readStoredState(storage, 'history').history).toHaveLength(1);
  });

  it('keeps spinning while the app is only inactive', async () => {
    const storage = await interruptSpin('inactive');

    expect(readStoredState(storage, 'history').history).toEqual([]);
  });

  it('records the result once after a change of tab mid-spin', async () => {
    await launchApp();
    await pressSpin();

    await openTab('History');
    await waitForLanding();
    await openTab('Spin');
    await waitForLanding();
    await openTab('History');

    expect(listHistoryLabels()).toEqual([expect.stringMatching(/^Lagoon, Lucky Color/)]);
  });
});

describe('feedback', () => {
  it('ticks at most every 50 ms', async () => {
    await launchApp();

    await pressSpin();
    await advanceTime(1000);

    expect(Haptics.impactAsync.mock.calls.length).toBeGreaterThan(10);
    expect(Haptics.impactAsync.mock.calls.length).toBeLessThanOrEqual(20);
  });

  it('plays one success haptic at landing', async () => {
    await launchApp();

    await spinWheel();

    expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
  });

  it('plays no haptic when Haptics is off', async () => {
    await launchApp({ storedData: { settings: { haptics: false } } });

    await spinWheel();

    expect(Haptics.impactAsync).not.toHaveBeenCalled();
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });

  it('announces the result to screen readers', async () => {
    await launchApp();

    await spinWheel();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'The wheel landed on Lagoon',
    );
  });
});
