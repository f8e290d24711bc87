import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { isLabelFlipped } from '../../domain/labelLayout';
import { listOptionColors } from '../../domain/wheel';
import { HUB_RADIUS } from '../../domain/wheelGeometry';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import { LeftToRightView } from '../LeftToRightView';
import { TintedFill } from '../TintedFill';
import { CenteredCanvas } from './CenteredCanvas';
import { drawWheelFace } from './drawWheel';
import { WheelLabel } from './WheelLabel';

/**
 * A wheel with its bezel, labels and hub. Labels are oriented for `restDegrees`. `rotationStyle`
 * is an optional animated style for the face, and `children` rotate with the face.
 */
export function Wheel({ options, size, restDegrees = 0, rotationStyle, children }) {
  const { colors } = useTheme();
  const radius = size / 2;
  const hubSize = size * HUB_RADIUS;
  // A string dependency: editing a label creates new options but must not redraw the face.
  const joinedColors = listOptionColors(options).join(',');
  const drawFace = useCallback(
    (canvas) => drawWheelFace(canvas, { radius, colors: joinedColors.split(',') }),
    [radius, joinedColors],
  );

  return (
    <LeftToRightView aria-hidden style={[styles.wheel, { width: size, height: size }]}>
      <TintedFill
        color={colors.surface}
        style={[styles.circle, { boxShadow: `0 ${size / 24}px ${size / 10}px ${colors.shadow}` }]}
      />
      <Animated.View testID="wheel-face" style={[StyleSheet.absoluteFill, rotationStyle]}>
        <CenteredCanvas size={size} draw={drawFace} />
        {options.map(({ label, colorHex }, index) => (
          <WheelLabel
            key={index}
            label={label}
            colorHex={colorHex}
            index={index}
            optionCount={options.length}
            radius={radius}
            isFlipped={isLabelFlipped(index, options.length, restDegrees)}
          />
        ))}
        {children}
      </Animated.View>
      <View style={{ width: hubSize, height: hubSize }}>
        <TintedFill color={colors.surface} style={[styles.circle, styles.hubShadow]} />
        <TintedFill
          color={colors.accent}
          style={[
            styles.circle,
            styles.hubDot,
            { margin: hubSize * 0.29, borderColor: colors.accentOutline },
          ]}
        />
      </View>
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  wheel: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  circle: { borderRadius: RADII.pill },
  hubShadow: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)' },
  hubDot: { borderWidth: 1 },
});
