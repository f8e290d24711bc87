/**
 * One end of the channel between the phone and the watch. It may lose, repeat or delay any message.
 * Each subscribe function returns its unsubscribe function.
 *
 * @typedef {object} WatchLink
 * @property {(text: string) => void} sendMessage
 * @property {(listener: (text: string) => void) => () => void} subscribeToMessages
 * @property {(listener: (isReachable: boolean) => void) => () => void} subscribeToReachability
 *   Reports the current state at once, and then each change. The other device can be reachable
 *   while its app is closed.
 */

const CAPABILITIES_BY_ROLE = {
  phone: { local: 'huespin_phone', peer: 'huespin_watch' },
  watch: { local: 'huespin_watch', peer: 'huespin_phone' },
};

/**
 * @param wearLinkModule The native module of modules/wear-link.
 * @param {'phone' | 'watch'} role
 * @returns {WatchLink}
 */
export function createWearOsLink(wearLinkModule, role) {
  let peerNodeIds = [];

  function subscribeToEvent(eventName, listener) {
    const subscription = wearLinkModule.addListener(eventName, listener);
    return () => subscription.remove();
  }

  subscribeToEvent('onPeersChange', ({ nodeIds }) => {
    peerNodeIds = nodeIds;
  });
  const { local, peer } = CAPABILITIES_BY_ROLE[role];
  wearLinkModule.startLink(local, peer);

  return {
    sendMessage(text) {
      for (const nodeId of peerNodeIds) wearLinkModule.sendMessage(nodeId, text);
    },

    subscribeToMessages(listener) {
      return subscribeToEvent('onMessage', ({ text }) => listener(text));
    },

    subscribeToReachability(listener) {
      listener(peerNodeIds.length > 0);
      return subscribeToEvent('onPeersChange', ({ nodeIds }) => listener(nodeIds.length > 0));
    },
  };
}
