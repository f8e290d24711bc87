import { Canvas } from '@shopify/react-native-skia';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Confetti } from './Confetti';
import { CONFETTI_END_MS } from './confettiParticles';
import { RingBurst } from './RingBurst';

export const CONFETTI_Z_INDEX = 1;

// The Effects setting has already accounted for reduce motion.
const CLOCK_TIMING = {
  duration: CONFETTI_END_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/**
 * Plays the ring burst and confetti once, then calls `onEnd(celebration.id)`. Render it before the
 * wheel, as its sibling: the rings pass behind the wheel and the confetti in front.
 */
export const Celebration = memo(function Celebration({
  celebration,
  centerX,
  centerY,
  radius,
  onEnd,
}) {
  const { id, resultHex, wheelColors } = celebration;
  const elapsedMs = useSharedValue(0);
  const sharedProps = { elapsedMs, center: { x: centerX, y: centerY }, radius };

  useEffect(() => {
    elapsedMs.set(
      withTiming(CONFETTI_END_MS, CLOCK_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onEnd, id);
      }),
    );
  }, [elapsedMs, id, onEnd]);

  return (
    <>
      <View testID="ring-burst" style={styles.layer}>
        <Canvas style={styles.canvas}>
          <RingBurst {...sharedProps} colorHex={resultHex} />
        </Canvas>
      </View>
      <View testID="confetti" style={[styles.layer, styles.aboveWheel]}>
        <Canvas style={styles.canvas}>
          <Confetti {...sharedProps} resultHex={resultHex} wheelColors={wheelColors} />
        </Canvas>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  aboveWheel: { zIndex: CONFETTI_Z_INDEX },
  canvas: { flex: 1 },
});
