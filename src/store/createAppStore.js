import { createStore } from 'zustand/vanilla';

import { createHistorySlice } from './historySlice';
import { createMarketSlice } from './marketSlice';
import { createPhoneSpinSlice } from './phoneSpinSlice';
import { createSettingsSlice } from './settingsSlice';
import { createStorageSlice } from './storageSlice';
import { STORED_DOCUMENTS } from './storedDocuments';
import { createWheelsSlice } from './wheelsSlice';
import { createBuiltInWheel } from '../domain/wheel';

/** @param {import('../services/deviceEnvironment').Environment} environment */
export function createAppStore(environment, marketClient) {
  const builtInWheel = createBuiltInWheel(environment);
  return createStore((_setState, _getState, store) => ({
    ...createWheelsSlice(store, environment, builtInWheel),
    ...createSettingsSlice(store, environment, builtInWheel),
    ...createHistorySlice(store),
    ...createPhoneSpinSlice(store, environment),
    ...createMarketSlice(store, marketClient),
    ...createStorageSlice(store, environment, STORED_DOCUMENTS),
  }));
}
