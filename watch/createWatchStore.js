import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { MAX_HISTORY_LENGTH } from '../src/domain/history';
import { spinRecordSchema, wheelSchema } from '../src/domain/schemas';
import { getWheelRevision } from '../src/domain/watchMessage';
import { selectIsSpinning } from '../src/store/selectors';
import { createSpinSlice, INITIAL_SPIN } from '../src/store/spinSlice';
import { createStorageSlice } from '../src/store/storageSlice';

/** @type {import('../src/store/storageSlice').StoredDocument[]} */
const STORED_DOCUMENTS = [
  { key: 'huespin-watch:wheel', version: 1, schema: v.object({ wheel: v.nullable(wheelSchema) }) },
  {
    key: 'huespin-watch:outbox',
    version: 1,
    schema: v.object({ outbox: v.array(spinRecordSchema) }),
  },
];

/** @param {import('../src/services/deviceEnvironment').Environment} environment */
export function createWatchStore(environment) {
  return createStore((setState, getState, store) => ({
    // The phone's current wheel, or null until a phone has paired.
    wheel: null,
    // Results that the phone has not acknowledged, oldest first.
    outbox: [],

    receiveWheel(wheel) {
      const state = getState();
      if (getWheelRevision(wheel) === getWheelRevision(state.wheel)) return;
      setState({ wheel, spin: selectIsSpinning(state) ? state.spin : INITIAL_SPIN });
    },

    removeFromOutbox(recordId) {
      setState({ outbox: getState().outbox.filter(({ id }) => id !== recordId) });
    },

    ...createSpinSlice(store, environment, {
      source: 'watch',
      selectWheelToSpin: (state) => state.wheel,
      getResultChanges: ({ outbox }, record) => ({
        outbox: [...outbox, record].slice(-MAX_HISTORY_LENGTH),
      }),
    }),
    ...createStorageSlice(store, environment, STORED_DOCUMENTS),
  }));
}
