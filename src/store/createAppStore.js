import { createStore } from 'zustand/vanilla';

import { createHistorySlice } from './historySlice';
import { createSettingsSlice } from './settingsSlice';
import { createSpinSlice } from './spinSlice';
import { createStorageSlice } from './storageSlice';
import { STORED_DOCUMENTS } from './storedDocuments';
import { createWheelsSlice } from './wheelsSlice';
import { createBuiltInWheel } from '../domain/wheel';

/** @param {import('../services/deviceEnvironment').Environment} environment */
export function createAppStore(environment) {
  const builtInWheel = createBuiltInWheel(environment);
  return createStore((_setState, _getState, store) => ({
    ...createWheelsSlice(store, environment, builtInWheel),
    ...createSettingsSlice(store, environment, builtInWheel),
    ...createHistorySlice(store),
    ...createSpinSlice(store, environment),
    receivedWatchIds: [],
    ...createStorageSlice(store, environment, STORED_DOCUMENTS),
  }));
}
