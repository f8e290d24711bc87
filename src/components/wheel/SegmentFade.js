import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CenteredCanvas } from './CenteredCanvas';
import { drawFadeMask } from './drawWheel';
import { getSegmentDegrees } from '../../domain/spin';
import { useTheme } from '../../theme/ThemeProvider';

const MASK_OPACITY = 0.6;
const FADE_TIMING = { duration: 250, reduceMotion: ReduceMotion.Never };

/** Fades every segment except `resultIndex` (null for none). The mask is rotated, not redrawn. */
export function SegmentFade({ size, optionCount, resultIndex }) {
  const { isDark } = useTheme();
  const opacity = useSharedValue(0);
  const maskDegrees = useSharedValue(0);
  const color = isDark ? '#1C1F27' : '#FFFFFF';
  const drawMask = useCallback(
    (canvas) => drawFadeMask(canvas, { radius: size / 2, optionCount, color }),
    [size, optionCount, color],
  );

  useEffect(() => {
    const hasResult = resultIndex !== null;
    if (hasResult) maskDegrees.set(resultIndex * getSegmentDegrees(optionCount));
    opacity.set(withTiming(hasResult ? MASK_OPACITY : 0, FADE_TIMING));
  }, [resultIndex, optionCount, maskDegrees, opacity]);

  const maskStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ rotate: `${maskDegrees.get()}deg` }],
  }));

  return (
    <Animated.View testID="segment-fade" style={[StyleSheet.absoluteFill, maskStyle]}>
      <CenteredCanvas size={size} draw={drawMask} />
    </Animated.View>
  );
}
