import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Keeps the system's reduce-motion setting in `store`. */
export function useReduceMotionSync(store) {
  useEffect(() => {
    const { setReduceMotion } = store.getState();
    AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => subscription.remove();
  }, [store]);
}
