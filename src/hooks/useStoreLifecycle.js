import { useEffect } from 'react';

import { useAppStateEffect } from './useAppStateEffect';

/** Loads the phone's or the watch's `store`, and saves it when the app enters the background. */
export function useStoreLifecycle(store) {
  useEffect(() => {
    store.getState().loadState();
  }, [store]);

  // The system may end a background app without notice. iOS's 'inactive' is only an interruption.
  useAppStateEffect('background', () => {
    const { spin, commitSpin, saveState } = store.getState();
    if (spin.plan) commitSpin(spin.plan.id);
    saveState();
  });
}
