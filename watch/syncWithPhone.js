import { getWheelRevision } from '../src/domain/watchMessage';

const RETRY_INTERVAL_MS = 3000;
// A message that seems older than this means that the phone's clock was set back.
const MAX_MESSAGE_DELAY_MS = 60_000;

/** Runs the watch's side of docs/watch.md on a loaded `store`. Returns a function that stops it. */
export function syncWithPhone(store, channel) {
  let retryTimer;
  let latestWheelSentAtMs = 0;

  // One result at a time keeps the order on a link that can lose any of them.
  function sendOldestResult() {
    const [record] = store.getState().outbox;
    if (record) channel.sendMessage('spinResult', record);
  }

  function sendPendingMessages() {
    channel.sendMessage('wheelRequest', { revision: getWheelRevision(store.getState().wheel) });
    sendOldestResult();
  }

  function handleCurrentWheel({ payload: wheel, sentAt }) {
    // A delayed message must not replace a newer wheel.
    const lagMs = latestWheelSentAtMs - Date.parse(sentAt);
    if (lagMs > 0 && lagMs < MAX_MESSAGE_DELAY_MS) return;
    latestWheelSentAtMs = Date.parse(sentAt);
    store.getState().receiveWheel(wheel);
    // The phone app is running now, and Android pauses retryTimer in the background.
    sendOldestResult();
  }

  function handleReachability(isReachable) {
    clearInterval(retryTimer);
    if (!isReachable) return;
    retryTimer = setInterval(sendPendingMessages, RETRY_INTERVAL_MS);
    sendPendingMessages();
  }

  const unsubscribeFunctions = [
    channel.subscribeToMessages({
      currentWheel: handleCurrentWheel,
      resultAck: ({ payload }) => store.getState().removeFromOutbox(payload.recordId),
    }),
    channel.subscribeToReachability(handleReachability),
    store.subscribe((state, previousState) => {
      if (state.outbox[0] !== previousState.outbox[0]) sendOldestResult();
    }),
  ];
  return () => {
    clearInterval(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
