import { selectCurrentWheel } from './selectors';
import { getWheelRevision } from '../domain/watchMessage';

/** Runs the phone's side of docs/watch.md on a loaded `store`. Returns a function that stops it. */
export function syncWithWatch(store, channel) {
  const selectRevision = (state) => getWheelRevision(selectCurrentWheel(state));

  function sendCurrentWheel() {
    channel.sendMessage('currentWheel', selectCurrentWheel(store.getState()));
  }

  function handleWheelRequest({ payload }) {
    if (payload.revision !== selectRevision(store.getState())) sendCurrentWheel();
  }

  async function handleSpinResult({ payload: record }) {
    const { receiveWatchRecord, saveState } = store.getState();
    receiveWatchRecord(record);
    // The watch discards an acknowledged result, so the record must be in storage first.
    if (await saveState()) channel.sendMessage('resultAck', { recordId: record.id });
  }

  const unsubscribeFunctions = [
    channel.subscribeToMessages({ wheelRequest: handleWheelRequest, spinResult: handleSpinResult }),
    channel.subscribeToReachability((isReachable) => {
      if (isReachable) sendCurrentWheel();
    }),
    store.subscribe((state, previousState) => {
      if (selectRevision(state) !== selectRevision(previousState)) sendCurrentWheel();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
