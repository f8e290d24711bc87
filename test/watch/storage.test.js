import { createWatchStore } from '../../watch/createWatchStore';
import storageV1 from '../fixtures/watch-storage-v1.json';
import { createMockStorage, createTestEnvironment } from '../support/environment';

it.each(Object.entries(storageV1))('opens %s of format 1 whole', async (key, document) => {
  const storage = createMockStorage({ [key]: JSON.stringify(document) });
  const store = createWatchStore(createTestEnvironment({ storage }));

  await store.getState().loadState();

  expect(store.getState()).toMatchObject(document.state);
});
