import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onEnter` each time the app enters `targetState`: 'active' or 'background'. */
export function useAppStateEffect(targetState, onEnter) {
  const handleEnter = useEffectEvent(onEnter);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === targetState) handleEnter();
    });
    return () => subscription.remove();
  }, [targetState]);
}
