import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppStateEffect } from './useAppStateEffect';

/** Loads `store`, and passes it the system events that it depends on. */
export function useStoreLifecycle(store) {
  useEffect(() => {
    const { loadState, setReduceMotion } = store.getState();
    loadState();
    AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => subscription.remove();
  }, [store]);

  // The system may end a background app without notice. iOS's 'inactive' is only an interruption.
  useAppStateEffect('background', () => {
    const { spin, commitSpin, saveState } = store.getState();
    if (spin.plan) commitSpin(spin.plan.id);
    saveState();
  });
}
