import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { createFakeCrown, createFakeLinkPair } from '../../dev/fakeWatch';
import { WatchApp } from '../../watch/WatchApp';
import {
  advanceTime,
  getButton,
  launchApp,
  listHistoryLabels,
  openTab,
  pressButton,
  pressElement,
  waitForLanding,
} from '../support/app';
import { buildRecord, buildWheel } from '../support/builders';
import { createMockStorage, createTestEnvironment } from '../support/environment';
import { changeAppState } from '../support/system';

/** Renders the watch app beside the phone app. */
async function launchBothApps({ isPaired = true, watchStorage, ...phoneOptions } = {}) {
  const { phoneEnd, watchEnd, switches } = createFakeLinkPair();
  switches.setState({ isPaired });
  const crown = createFakeCrown();
  const environment = createTestEnvironment({ storage: watchStorage ?? createMockStorage() });
  await launchApp({
    ...phoneOptions,
    watchLink: phoneEnd,
    sibling: (
      <WatchApp environment={environment} watchLink={watchEnd} crown={crown} screenSize={192} />
    ),
  });
  await advanceTime(100);

  async function setReachable(isReachable) {
    switches.setState({ isReachable });
    await advanceTime(100);
  }
  return { crown, setReachable };
}

const tapWatch = () => pressElement(screen.getByTestId('watch-spin'));
const getResultLabel = () => screen.getByTestId('watch-result-label');

async function spinOnWatch() {
  await tapWatch();
  await waitForLanding();
}

it('asks to pair until a phone has connected', async () => {
  await launchBothApps({ isPaired: false });

  expect(screen.getByText('Open the app on your phone to pair')).toBeOnTheScreen();
});

it('shows the phone’s current wheel', async () => {
  await launchBothApps();

  expect(getButton('Spin Lucky Color')).toHaveTextContent(/^Lucky Color/);
});

it('shows the result of a tap, with a haptic', async () => {
  await launchBothApps();

  await spinOnWatch();

  expect(getResultLabel()).toHaveTextContent('Lagoon');
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

it('spins on a turn of the crown', async () => {
  const { crown } = await launchBothApps();

  act(() => crown.rotateCrown(-1));
  await waitForLanding();

  expect(getResultLabel()).toHaveTextContent('Lagoon');
});

it('shows how many results are waiting to sync', async () => {
  const { setReachable } = await launchBothApps();
  await setReachable(false);

  await spinOnWatch();
  await spinOnWatch();

  expect(screen.getByText('2 waiting to sync')).toBeOnTheScreen();
});

it('acceptance check 11: a watch result reaches History once after a reconnect', async () => {
  const { setReachable } = await launchBothApps();
  await setReachable(false);
  await spinOnWatch();

  await setReachable(true);
  await advanceTime(10_000);
  await openTab('History');

  expect(listHistoryLabels()).toEqual([expect.stringMatching(/^Lagoon, .*, from watch$/)]);
});

it('stores the result at once if the watch app enters the background', async () => {
  const watchStorage = createMockStorage();
  await launchBothApps({ watchStorage });
  await tapWatch();

  await changeAppState('background');

  expect(watchStorage.textsByKey['huespin-watch:outbox']).toContain('Lagoon');
});

it('delivers a result that was first sent before the phone’s storage had loaded', async () => {
  const outbox = [buildRecord({ source: 'watch' })];
  const watchStorage = createMockStorage({
    'huespin-watch:outbox': JSON.stringify({ version: 1, state: { outbox } }),
  });
  const storage = createMockStorage();
  storage.multiGet.mockRejectedValueOnce(new Error('I/O error'));
  await launchBothApps({ storage, watchStorage });

  await pressButton('Retry');
  await advanceTime(100);
  await openTab('History');

  expect(listHistoryLabels()).toEqual([expect.stringMatching(/^Mint, /)]);
});

it('offers Retry after a failed read', async () => {
  const watchStorage = createMockStorage();
  watchStorage.multiGet.mockRejectedValueOnce(new Error('I/O error'));
  await launchBothApps({ watchStorage });

  await pressButton('Retry');
  await advanceTime(100);

  expect(getButton('Spin Lucky Color')).toBeOnTheScreen();
});

it('says when its stored data was damaged', async () => {
  await launchBothApps({ watchStorage: createMockStorage({ 'huespin-watch:outbox': '{' }) });

  expect(screen.getByText('Some data couldn’t be read')).toBeOnTheScreen();
});

describe('a wheel that arrives mid-spin', () => {
  beforeEach(async () => {
    await launchBothApps({ storedData: { wheels: [buildWheel()] } });
    await tapWatch();
    await pressButton('Lucky Color, switch wheel');
    await pressButton('Dinner, 3 options');
    await waitForLanding();
  });

  it('does not change the result', () => {
    expect(getResultLabel()).toHaveTextContent('Lagoon');
  });

  it('is used by the next spin', async () => {
    await spinOnWatch();

    expect(getResultLabel()).toHaveTextContent('Sushi');
  });
});
