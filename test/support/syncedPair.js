// A phone store and a watch store on a fake link, without React. It needs Jest's fake timers.
import { buildStoredTexts } from './builders';
import { createMockStorage, createTestEnvironment } from './environment';
import { createFakeLinkPair } from '../../dev/fakeWatch';
import { createMessageChannel } from '../../src/services/messageChannel';
import { createAppStore } from '../../src/store/createAppStore';
import { syncWithWatch } from '../../src/store/syncWithWatch';
import { createWatchStore } from '../../watch/createWatchStore';
import { syncWithPhone } from '../../watch/syncWithPhone';

function createDevice({ createStore, startSync, link, storage }) {
  const environment = createTestEnvironment({ storage });
  const channel = createMessageChannel(link, environment);
  let store;
  let stopSync;
  const stopApp = () => stopSync?.();

  async function restartApp() {
    stopApp();
    store = createStore(environment);
    await store.getState().loadState();
    stopSync = startSync(store, channel);
  }

  return { channel, link, storage, getState: () => store.getState(), restartApp, stopApp };
}

/** Long enough for several retries. */
export function waitForSync() {
  return jest.advanceTimersByTimeAsync(10_000);
}

export async function startSyncedPair({ storedData, listDelaysMs } = {}) {
  const { phoneEnd, watchEnd, switches } = createFakeLinkPair({ listDelaysMs });
  const phone = createDevice({
    createStore: createAppStore,
    startSync: syncWithWatch,
    link: phoneEnd,
    storage: createMockStorage(buildStoredTexts(storedData)),
  });
  const watch = createDevice({
    createStore: createWatchStore,
    startSync: syncWithPhone,
    link: watchEnd,
    storage: createMockStorage(),
  });
  await phone.restartApp();
  await watch.restartApp();
  await waitForSync();
  return { phone, watch, setReachable: (isReachable) => switches.setState({ isReachable }) };
}
