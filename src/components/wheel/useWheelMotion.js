import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getIndexAtPointer } from '../../domain/spin';

// The spin is the app's function, not decoration: it also runs under reduce motion.
const reduceMotion = ReduceMotion.Never;
const SPIN_EASING = Easing.out(Easing.cubic);
const DEFLECTION_DEGREES = 24;
const DEFLECTION_TIMING = { duration: 40, easing: Easing.out(Easing.quad), reduceMotion };
const RETURN_SPRING = { mass: 1, stiffness: 700, damping: 30, reduceMotion };
const MIN_TICK_INTERVAL_MS = 50;

/**
 * Moves a wheel on the UI thread. It runs `plan` and then calls `onLand(plan.id)`; without a plan
 * it rests at `restDegrees`. `onTick` is called as pegs pass the pointer. A new `onLand` restarts
 * the animation, so it must be stable.
 */
export function useWheelMotion({ optionCount, plan, restDegrees, onLand, onTick }) {
  const rotationDegrees = useSharedValue(restDegrees);
  const pointerDegrees = useSharedValue(0);
  /** What moves the wheel: 'none', 'drag' or 'spin'. */
  const driver = useSharedValue('none');
  const lastTickMs = useSharedValue(-Infinity);

  useEffect(() => {
    if (!plan) {
      driver.set('none');
      // Assigning a value cancels the animation of a spin that was committed early.
      rotationDegrees.set(restDegrees);
      return;
    }
    const { id, finalDegrees, durationMs } = plan;
    const timing = { duration: durationMs, easing: SPIN_EASING, reduceMotion };
    driver.set('spin');
    rotationDegrees.set(
      withTiming(finalDegrees, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(onLand, id);
      }),
    );
  }, [plan, restDegrees, onLand, driver, rotationDegrees]);

  useAnimatedReaction(
    () => rotationDegrees.get(),
    (degrees, previousDegrees) => {
      if (previousDegrees === null || driver.get() === 'none') return;
      const previousIndex = getIndexAtPointer(previousDegrees, optionCount);
      if (getIndexAtPointer(degrees, optionCount) === previousIndex) return;
      const nowMs = performance.now();
      if (nowMs - lastTickMs.get() < MIN_TICK_INTERVAL_MS) return;
      lastTickMs.set(nowMs);

      // A clockwise peg pushes the tip to the right, which turns the pointer counterclockwise.
      const deflection = -Math.sign(degrees - previousDegrees) * DEFLECTION_DEGREES;
      pointerDegrees.set(
        withSequence(
          reduceMotion,
          withTiming(deflection, DEFLECTION_TIMING),
          withSpring(0, RETURN_SPRING),
        ),
      );
      scheduleOnRN(onTick);
    },
  );

  return { rotationDegrees, pointerDegrees, driver };
}
