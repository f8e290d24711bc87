import { useCallback, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useWheelMotion } from './useWheelMotion';
import { playSuccessHaptic, playTickHaptic } from '../../services/haptics';
import { useAppActions, useAppSelector } from '../../store/StoreContext';

/** Connects the store's spin to the wheel's motion, the haptics and the screen reader. */
export function useStoreSpin(wheel, { hasHaptics }) {
  const spin = useAppSelector((state) => state.spin);
  const { commitSpin, startSpin } = useAppActions();

  const handleTick = useCallback(() => {
    if (hasHaptics) playTickHaptic();
  }, [hasHaptics]);

  const motion = useWheelMotion({
    optionCount: wheel.options.length,
    plan: spin.plan,
    restDegrees: spin.restDegrees,
    onLand: commitSpin,
    onTick: handleTick,
  });

  const announceResult = useEffectEvent((record) => {
    if (hasHaptics) playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`The wheel landed on ${record.optionLabel}`);
  });
  useEffect(() => {
    if (spin.record && AppState.currentState !== 'background') announceResult(spin.record);
  }, [spin.record]);

  function spinWheel() {
    startSpin({ startDegrees: motion.rotationDegrees.get() });
  }

  return { spin, motion, spinWheel };
}
