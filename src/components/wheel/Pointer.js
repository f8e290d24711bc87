import { PaintStyle, Skia, StrokeJoin } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CenteredCanvas } from './CenteredCanvas';
import { createPaint } from './drawWheel';
import { POINTER_TIP_RADIUS } from '../../domain/wheelGeometry';
import { useTheme } from '../../theme/ThemeProvider';

// A rounded triangle around its pivot at the origin. One path unit is 1% of the wheel's radius.
const POINTER_PATH =
  'M-5.6 -5H5.6Q9.8 -5 8.1 -1.1L1.7 13.4Q0 16 -1.7 13.4L-8.1 -1.1Q-9.8 -5 -5.6 -5Z';
const OUTLINE_WIDTH = 3.2;
const PIVOT_TO_TIP = 16.3;
const CANVAS_SIZE = 36;

export function Pointer({ wheelSize, deflectionDegrees }) {
  const { colors, isDark } = useTheme();
  const unit = wheelSize / 200;
  const outlineColor = isDark ? colors.base : colors.surface;

  const drawPointer = useCallback(
    (canvas) => {
      const path = Skia.Path.MakeFromSVGString(POINTER_PATH);
      const outlinePaint = createPaint(outlineColor);
      outlinePaint.setStyle(PaintStyle.Stroke);
      outlinePaint.setStrokeWidth(OUTLINE_WIDTH);
      outlinePaint.setStrokeJoin(StrokeJoin.Round);
      canvas.scale(unit, unit);
      canvas.drawPath(path, outlinePaint);
      canvas.drawPath(path, createPaint(colors.text));
    },
    [unit, outlineColor, colors.text],
  );

  const deflectionStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${deflectionDegrees.get()}deg` }],
  }));
  const tipY = ((1 - POINTER_TIP_RADIUS) * wheelSize) / 2;
  const top = tipY - (PIVOT_TO_TIP + CANVAS_SIZE / 2) * unit;

  return (
    <Animated.View testID="wheel-pointer" style={[styles.pointer, { top }, deflectionStyle]}>
      <CenteredCanvas size={Math.round(CANVAS_SIZE * unit)} draw={drawPointer} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pointer: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
