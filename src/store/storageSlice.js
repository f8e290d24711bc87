import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * A group of top-level state fields that is stored under one key as `{ version, state }`.
 *
 * @typedef {object} StoredDocument
 * @property {string} key
 * @property {number} version
 * @property {import('valibot').ObjectSchema} schema Its entries name the state fields.
 */

/** Returns the stored fields, or null if `text` is corrupt. Throws for a newer format version. */
function parseDocument({ key, version, schema }, text) {
  const envelopeSchema = v.object({ version: v.number(), state: v.unknown() });
  const envelope = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
  if (!envelope.success) return null;
  if (envelope.output.version > version) {
    throw new RangeError(
      `${key} must have a format version of at most ${version}, got ${envelope.output.version}`,
    );
  }
  const fields = v.safeParse(schema, envelope.output.state);
  return fields.success ? fields.output : null;
}

function serializeDocument({ version, schema }, state) {
  const fields = Object.keys(schema.entries).map((field) => [field, state[field]]);
  return JSON.stringify({ version, state: Object.fromEntries(fields) });
}

// filter and map return a new array even if no item changed, so identity is not enough.
function listChangedDocuments(documents, state, previousState) {
  return documents.filter(({ schema }) =>
    Object.keys(schema.entries).some((field) => !shallow(state[field], previousState[field])),
  );
}

/** Reads every document, and copies each corrupt one to a backup key. */
async function readDocuments(storage, documents, getTimestamp) {
  const textsByKey = Object.fromEntries(await storage.multiGet(documents.map(({ key }) => key)));
  const storedFields = {};
  const corruptKeys = [];
  for (const document of documents.filter(({ key }) => textsByKey[key] !== null)) {
    const fields = parseDocument(document, textsByKey[document.key]);
    if (fields) Object.assign(storedFields, fields);
    else corruptKeys.push(document.key);
  }
  for (const key of corruptKeys) {
    await storage.multiSet([[`${key}:backup:${getTimestamp()}`, textsByKey[key]]]);
  }
  return { storedFields, corruptKeys };
}

/**
 * Loads `documents` into the store, then writes each one when its fields change. zustand's persist
 * middleware does not fit: it rewrites all state on every update, even before loading has finished.
 *
 * @param {StoredDocument[]} documents
 */
export function createStorageSlice(store, { storage, getTimestamp }, documents) {
  let savedState = {};
  let writeQueue = Promise.resolve(true);

  async function writeChangedDocuments() {
    const state = store.getState();
    if (state.storageStatus !== 'ready') return false;
    const entries = listChangedDocuments(documents, state, savedState).map((document) => [
      document.key,
      serializeDocument(document, state),
    ]);
    if (entries.length === 0) return true;
    try {
      await storage.multiSet(entries);
      savedState = state;
      return true;
    } catch (writeError) {
      store.setState({ writeFailure: { cause: writeError } });
      return false;
    }
  }

  /** Resolves to true once the current state is in storage, or to false if it could not be. */
  function saveState() {
    writeQueue = writeQueue.then(writeChangedDocuments);
    return writeQueue;
  }

  async function loadState() {
    if (['loading', 'ready'].includes(store.getState().storageStatus)) return;
    store.setState({ storageStatus: 'loading' });
    try {
      const { storedFields, corruptKeys } = await readDocuments(storage, documents, getTimestamp);
      savedState = storedFields;
      store.setState({ ...storedFields, corruptKeys, storageStatus: 'ready' });
    } catch {
      store.setState({ storageStatus: 'failed' });
      return;
    }
    store.subscribe((state, previousState) => {
      if (listChangedDocuments(documents, state, previousState).length > 0) saveState();
    });
    await saveState();
  }

  return {
    /** @type {'idle' | 'loading' | 'ready' | 'failed'} */
    storageStatus: 'idle',
    corruptKeys: [],
    // A new object for each failed write.
    writeFailure: null,
    loadState,
    saveState,
    clearCorruptKeys: () => store.setState({ corruptKeys: [] }),
  };
}
