import { randomUUID } from 'node:crypto';
import { mersenne, unsafeUniformIntDistribution } from 'pure-rand';

import { createMemoryStorage } from '../../dev/memoryStorage';
import { createAppStore } from '../../src/store/createAppStore';

export function createSeededRandom(seed) {
  const generator = mersenne(seed);
  return () => unsafeUniformIntDistribution(0, 2 ** 32 - 1, generator) / 2 ** 32;
}

/** An in-memory AsyncStorage whose methods are mock functions. */
export function createMockStorage(textsByKey) {
  const storage = createMemoryStorage(textsByKey);
  return { ...storage, multiGet: jest.fn(storage.multiGet), multiSet: jest.fn(storage.multiSet) };
}

/** By default every spin lasts 4 s and lands on the middle index: Lagoon, on Lucky Color. */
export function createTestEnvironment(overrides) {
  return {
    storage: createMockStorage(),
    createId: () => randomUUID(),
    getTimestamp: () => new Date().toISOString(),
    random: () => 0.5,
    ...overrides,
  };
}

export async function createLoadedStore(environmentOverrides, marketClient) {
  const store = createAppStore(createTestEnvironment(environmentOverrides), marketClient);
  await store.getState().loadState();
  return store;
}

/** Starts and commits a spin, and returns its plan. */
export function completeSpin(store) {
  store.getState().startSpin();
  const { plan } = store.getState().spin;
  store.getState().commitSpin(plan.id);
  return plan;
}
