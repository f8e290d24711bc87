import { randomUUID } from 'node:crypto';
import { mersenne, unsafeUniformIntDistribution } from 'pure-rand';

import { createAppStore } from '../../src/store/createAppStore';

export function createSeededRandom(seed) {
  const generator = mersenne(seed);
  return () => unsafeUniformIntDistribution(0, 2 ** 32 - 1, generator) / 2 ** 32;
}

/** An in-memory AsyncStorage. `textsByKey` is its content. */
export function createMemoryStorage(textsByKey = {}) {
  return {
    textsByKey,
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, textsByKey[key] ?? null])),
    multiSet: jest.fn(async (entries) => {
      Object.assign(textsByKey, Object.fromEntries(entries));
    }),
  };
}

/** By default every spin lasts 4 s and lands on the middle index: Lagoon, on Lucky Color. */
export function createTestEnvironment(overrides) {
  return {
    storage: createMemoryStorage(),
    createId: () => randomUUID(),
    getTimestamp: () => new Date().toISOString(),
    random: () => 0.5,
    ...overrides,
  };
}

export async function createLoadedStore(environmentOverrides) {
  const store = createAppStore(createTestEnvironment(environmentOverrides));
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
