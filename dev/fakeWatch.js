import { createStore } from 'zustand/vanilla';

const LATENCY_MS = 20;

function createEmitter() {
  const listeners = new Set();
  return {
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * Returns both ends of an in-memory WatchLink, and a zustand store of its `switches`.
 * `listDelaysMs` returns the delay of each delivery of a message: none loses it, two repeat it.
 */
export function createFakeLinkPair({ listDelaysMs = () => [LATENCY_MS] } = {}) {
  const switches = createStore(() => ({ isPaired: true, isReachable: true }));
  const isConnected = () => switches.getState().isPaired && switches.getState().isReachable;

  /** @returns {import('../src/services/watchLink').WatchLink} */
  function createLink(ownInbox, peerInbox) {
    return {
      sendMessage(text) {
        if (!isConnected()) return;
        for (const delayMs of listDelaysMs()) setTimeout(() => peerInbox.emitEvent(text), delayMs);
      },
      subscribeToMessages: ownInbox.subscribeToEvents,
      subscribeToReachability(listener) {
        listener(isConnected());
        return switches.subscribe(() => listener(isConnected()));
      },
    };
  }

  const phoneInbox = createEmitter();
  const watchInbox = createEmitter();
  return {
    phoneEnd: createLink(phoneInbox, watchInbox),
    watchEnd: createLink(watchInbox, phoneInbox),
    switches,
  };
}

/** Returns a Crown that `rotateCrown(delta)` turns. */
export function createFakeCrown() {
  const { emitEvent, subscribeToEvents } = createEmitter();
  return { rotateCrown: emitEvent, subscribeToRotation: subscribeToEvents };
}
