import { parseWatchMessage } from '../domain/watchMessage';

/**
 * Sends and receives typed messages over `watchLink`.
 *
 * @param {import('./watchLink').WatchLink} watchLink
 */
export function createMessageChannel(watchLink, { getTimestamp }) {
  return {
    subscribeToReachability: watchLink.subscribeToReachability,

    sendMessage(type, payload) {
      watchLink.sendMessage(JSON.stringify({ type, payload, sentAt: getTimestamp() }));
    },

    /** Ignores an invalid message, and one whose type is not in `handlersByType`. */
    subscribeToMessages(handlersByType) {
      return watchLink.subscribeToMessages((text) => {
        const message = parseWatchMessage(text);
        if (message) handlersByType[message.type]?.(message);
      });
    },
  };
}
