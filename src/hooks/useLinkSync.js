import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createMessageChannel } from '../services/messageChannel';

/**
 * Runs `startSync(store, channel)` once `store` has loaded, unless `watchLink` is null. An earlier
 * message gets no response, so its sender repeats it.
 */
export function useLinkSync(startSync, { store, watchLink, environment }) {
  const isLoaded = useStore(store, (state) => state.storageStatus === 'ready');
  useEffect(() => {
    if (!isLoaded || !watchLink) return undefined;
    return startSync(store, createMessageChannel(watchLink, environment));
  }, [environment, isLoaded, startSync, store, watchLink]);
}
