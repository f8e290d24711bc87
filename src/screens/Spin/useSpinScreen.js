import { useCallback, useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useWheelMotion } from '../../components/wheel/useWheelMotion';
import { playSuccessHaptic, playTickHaptic } from '../../services/haptics';
import { selectCurrentWheel } from '../../store/selectors';
import { useAppActions, useAppSelector, useAppStore } from '../../store/StoreContext';

/** Connects the store's spin to the wheel's motion, the haptics and the screen reader. */
export function useSpinScreen() {
  const store = useAppStore();
  const wheel = useAppSelector(selectCurrentWheel);
  const spin = useAppSelector((state) => state.spin);
  const { commitSpin, startSpin } = useAppActions();

  const handleTick = useCallback(() => {
    if (store.getState().settings.haptics) playTickHaptic();
  }, [store]);

  const motion = useWheelMotion({
    optionCount: wheel.options.length,
    plan: spin.plan,
    restDegrees: spin.restDegrees,
    onLand: commitSpin,
    onTick: handleTick,
  });

  useEffect(() => {
    if (!spin.record || AppState.currentState === 'background') return;
    if (store.getState().settings.haptics) playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`The wheel landed on ${spin.record.optionLabel}`);
  }, [spin.record, store]);

  function spinWheel() {
    startSpin({ startDegrees: motion.rotationDegrees.get() });
  }

  return { wheel, spin, motion, spinWheel };
}
