import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import * as history from '../../src/domain/history';
import { launchApp, openTab, pressButton, readStoredState, spinWheel } from '../support/app';
import { buildHistory, buildStoredTexts } from '../support/builders';
import { createMockStorage } from '../support/environment';

describe('the splash', () => {
  it('stays while state is loading', async () => {
    const storage = createMockStorage();
    storage.multiGet.mockReturnValue(new Promise(() => {}));

    await launchApp({ storage });

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('hides once state has loaded', async () => {
    await launchApp();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('hides after a failed read', async () => {
    const storage = createMockStorage();
    storage.multiGet.mockRejectedValue(new Error('I/O error'));

    await launchApp({ storage });

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

it('opens the stored data on Retry after a failed read', async () => {
  const storage = createMockStorage(buildStoredTexts({ history: buildHistory(3) }));
  storage.multiGet.mockRejectedValueOnce(new Error('I/O error'));
  await launchApp({ storage });

  await pressButton('Retry');
  await openTab('History');

  expect(screen.getByText('Your last 3 spins')).toBeOnTheScreen();
});

describe('with corrupt data', () => {
  beforeEach(async () => {
    await launchApp({ storage: createMockStorage({ 'huespin:wheels': '{' }) });
  });

  it('tells the user what was reset', () => {
    expect(screen.getByText(/Your saved wheels were damaged/)).toBeOnTheScreen();
  });

  it('opens Spin on Continue', async () => {
    await pressButton('Continue');

    expect(screen.getByTestId('spin-button')).toBeOnTheScreen();
  });
});

describe('after a failed write', () => {
  async function spinWithFailedWrite() {
    const { storage } = await launchApp();
    storage.multiSet.mockRejectedValueOnce(new Error('disk full'));
    await spinWheel();
    return storage;
  }

  it('shows a toast', async () => {
    await spinWithFailedWrite();

    expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save your changes/);
  });

  it('stores the change on Retry', async () => {
    const storage = await spinWithFailedWrite();

    await pressButton('Retry');

    expect(readStoredState(storage, 'history').history).toHaveLength(1);
  });
});

it('recovers from a render error on Try again', async () => {
  await launchApp();
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  const markDayGroups = jest.spyOn(history, 'markDayGroups').mockImplementation(() => {
    throw new Error('render failure');
  });
  await openTab('History');
  markDayGroups.mockRestore();

  await pressButton('Try again');

  expect(screen.getByTestId('spin-button')).toBeOnTheScreen();
});
