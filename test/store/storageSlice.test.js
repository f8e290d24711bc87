import { createAppStore } from '../../src/store/createAppStore';
import storageV1 from '../fixtures/storage-v1.json';
import { buildHistory, buildStoredTexts, buildWheel } from '../support/builders';
import {
  createLoadedStore,
  createMockStorage,
  createTestEnvironment,
} from '../support/environment';

function createFilledStorage(replacedTexts) {
  const storedTexts = buildStoredTexts({ wheels: [buildWheel()], history: buildHistory(3) });
  return createMockStorage({ ...storedTexts, ...replacedTexts });
}

describe('loading', () => {
  it.each(Object.entries(storageV1))('opens %s of format 1 whole', async (key, document) => {
    const storage = createMockStorage({ [key]: JSON.stringify(document) });

    const store = await createLoadedStore({ storage });

    expect(store.getState()).toMatchObject(document.state);
  });

  it('keeps the publisher ID of the first launch', async () => {
    const storage = createMockStorage();
    const { publisherId } = (await createLoadedStore({ storage })).getState().settings;

    const relaunchedStore = await createLoadedStore({ storage });

    expect(relaunchedStore.getState().settings.publisherId).toBe(publisherId);
  });

  it('writes nothing before it has finished', async () => {
    const storage = createFilledStorage();
    const store = createAppStore(createTestEnvironment({ storage }));

    store.getState().clearHistory();
    await store.getState().saveState();

    expect(storage.multiSet).not.toHaveBeenCalled();
  });

  it('does not write back what it read', async () => {
    const storage = createFilledStorage();

    await createLoadedStore({ storage });

    expect(storage.multiSet).not.toHaveBeenCalled();
  });

  it('writes nothing after a failed read', async () => {
    const storage = createFilledStorage();
    storage.multiGet.mockRejectedValue(new Error('I/O error'));
    const store = await createLoadedStore({ storage });

    await store.getState().saveState();

    expect(storage.multiSet).not.toHaveBeenCalled();
  });

  it('leaves data of a newer format untouched', async () => {
    const storage = createFilledStorage({ 'huespin:wheels': '{"version":2,"state":{}}' });

    const store = await createLoadedStore({ storage });

    expect(store.getState().storageStatus).toBe('failed');
    expect(storage.multiSet).not.toHaveBeenCalled();
  });
});

describe('corrupt data', () => {
  it.each(['{"version":1,"sta', '', 'null', '{"version":1,"state":{"history":[7]}}'])(
    '%j is copied to a backup key',
    async (corruptText) => {
      const storage = createFilledStorage({ 'huespin:history': corruptText });

      await createLoadedStore({ storage, getTimestamp: () => '2027-01-08T00:00:00.000Z' });

      expect(storage.textsByKey['huespin:history:backup:2027-01-08T00:00:00.000Z']).toBe(
        corruptText,
      );
    },
  );

  it('resets only its own document', async () => {
    const store = await createLoadedStore({
      storage: createFilledStorage({ 'huespin:history': '{' }),
    });

    expect(store.getState().history).toEqual([]);
    expect(store.getState().wheels).toHaveLength(2);
  });

  it('stays in place if the backup fails', async () => {
    const storage = createFilledStorage({ 'huespin:history': '{' });
    storage.multiSet.mockRejectedValueOnce(new Error('disk full'));

    const store = await createLoadedStore({ storage });

    expect(store.getState().storageStatus).toBe('failed');
    expect(storage.textsByKey['huespin:history']).toBe('{');
  });
});

describe('saving', () => {
  it('writes only the document that changed', async () => {
    const storage = createFilledStorage();
    const store = await createLoadedStore({ storage });

    store.getState().clearHistory();
    await store.getState().saveState();

    expect(storage.multiSet.mock.calls).toEqual([[[['huespin:history', expect.any(String)]]]]);
  });

  it('retries a failed write with the next change', async () => {
    const storage = createFilledStorage();
    const store = await createLoadedStore({ storage });
    storage.multiSet.mockRejectedValueOnce(new Error('disk full'));
    store.getState().clearHistory();
    await new Promise(setImmediate);

    store.getState().updateSettings({ haptics: false });
    await new Promise(setImmediate);

    expect((await createLoadedStore({ storage })).getState().history).toEqual([]);
  });
});
