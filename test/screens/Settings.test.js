import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  getStyle,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  readStoredState,
  relaunchApp,
} from '../support/app';
import { changeSystemSettings, enableReduceMotion, pressAndroidBack } from '../support/system';

async function openSettings(settings) {
  const app = await launchApp({ storedData: { settings } });
  await openTab('Settings');
  return app;
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

function getBackgroundHex() {
  return getStyle(screen.getByTestId('screen-tint')).backgroundColor;
}

it('acceptance check 12: dark mode applies without a restart', async () => {
  await openSettings();

  changeSystemSettings({ colorScheme: 'dark' });

  expect(getBackgroundHex()).toBe('#231D41');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F4F5F8' });
});

it.each(['Theme sync', 'Effects', 'Haptics'])('keeps %s off after a relaunch', async (name) => {
  const { storage } = await openSettings();

  await pressElement(getSwitch(name));
  await relaunchApp(storage);
  await openTab('Settings');

  expect(getSwitch(name)).not.toBeChecked();
});

it('returns to the default accent when Theme sync is turned off', async () => {
  await openSettings({ themeColorHex: '#FF8800' });

  await pressElement(getSwitch('Theme sync'));

  expect(getBackgroundHex()).toBe('#DCD5F8');
});

it('explains why Effects is off under reduce motion', async () => {
  enableReduceMotion();

  await openSettings();

  expect(getSwitch('Effects')).not.toBeChecked();
  expect(screen.getByText('Off because motion is reduced')).toBeOnTheScreen();
});

it('clears recent colors', async () => {
  const { storage } = await openSettings({ recentColors: ['#FF8800'] });

  await pressButton('Clear recent colors');

  expect(readStoredState(storage, 'settings').settings.recentColors).toEqual([]);
});

it('restores recent colors on Undo', async () => {
  const { storage } = await openSettings({ recentColors: ['#FF8800'] });
  await pressButton('Clear recent colors');

  await pressButton('Undo');

  expect(readStoredState(storage, 'settings').settings.recentColors).toEqual(['#FF8800']);
});

describe('the About data sheet', () => {
  async function dragSheet(translationY) {
    act(() =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]),
    );
    await advanceTime(0);
  }

  async function isSheetOpen() {
    await advanceTime(400);
    return screen.queryByText('About your data') !== null;
  }

  beforeEach(async () => {
    await openSettings();
    await pressButton('About data: stays on device');
  });

  it('says what publishing sends', () => {
    expect(screen.getByText(/name, labels and colors go to the Market/)).toBeOnTheScreen();
  });

  it.each(['Done', 'Dismiss'])('closes on %s', async (buttonName) => {
    await pressButton(buttonName);

    expect(await isSheetOpen()).toBe(false);
  });

  it('closes after a long drag down', async () => {
    await dragSheet(200);

    expect(await isSheetOpen()).toBe(false);
  });

  it('stays open after a short drag down', async () => {
    await dragSheet(20);

    expect(await isSheetOpen()).toBe(true);
  });

  it('closes on the Back button of Android only', async () => {
    await pressAndroidBack();

    expect(await isSheetOpen()).toBe(Platform.OS !== 'android');
  });
});
