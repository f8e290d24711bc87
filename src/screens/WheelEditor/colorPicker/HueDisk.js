import { Canvas, Circle, RadialGradient, SweepGradient } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { createHsvGesture } from './createHsvGesture';
import { PickerThumb } from './PickerThumb';
import { normalizeDegrees } from '../../../domain/spin';

const HUE_STOPS = ['#FF0000', '#FFFF00', '#00FF00', '#00FFFF', '#0000FF', '#FF00FF', '#FF0000'];
const ACCESSIBILITY_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'saturate', label: 'More vivid' },
  { name: 'desaturate', label: 'More pale' },
];
const ACTION_STEPS = {
  increment: { hueStep: 15 },
  decrement: { hueStep: -15 },
  saturate: { saturationStep: 10 },
  desaturate: { saturationStep: -10 },
};

const DiskGradient = memo(function DiskGradient({ radius }) {
  const center = { x: radius, y: radius };
  return (
    <Canvas style={{ width: 2 * radius, height: 2 * radius, pointerEvents: 'none' }}>
      <Circle c={center} r={radius} origin={center} transform={[{ rotate: -Math.PI / 2 }]}>
        <SweepGradient c={center} colors={HUE_STOPS} />
      </Circle>
      <Circle c={center} r={radius}>
        <RadialGradient c={center} r={radius} colors={['#FFFFFF', '#FFFFFF00']} />
      </Circle>
    </Canvas>
  );
});

/** Hue runs clockwise from red at the top, and saturation grows outward. */
export function HueDisk({ radius, hsv, colorHex, onSelect }) {
  const gesture = createHsvGesture({
    testId: 'hue-drag',
    hsv,
    onSelect,
    getChanges: (x, y) => {
      'worklet';
      return {
        h: normalizeDegrees((Math.atan2(x - radius, radius - y) * 180) / Math.PI),
        s: Math.min(100, (100 * Math.hypot(x - radius, y - radius)) / radius),
        // At brightness 0 every point of the disk would be black.
        v: hsv.get().v || 100,
      };
    },
  });

  const thumbPosition = useAnimatedStyle(() => {
    const radians = (hsv.get().h * Math.PI) / 180;
    const distance = (hsv.get().s / 100) * radius;
    return {
      transform: [
        { translateX: distance * Math.sin(radians) },
        { translateY: -distance * Math.cos(radians) },
      ],
    };
  });

  function handleAction({ nativeEvent }) {
    const { hueStep = 0, saturationStep = 0 } = ACTION_STEPS[nativeEvent.actionName];
    const { h, s, v } = hsv.get();
    onSelect({ h: normalizeDegrees(h + hueStep), s: clamp(s + saturationStep, 0, 100), v });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Hue and saturation"
        aria-valuetext={colorHex}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        style={styles.disk}
      >
        <DiskGradient radius={radius} />
        <PickerThumb hsv={hsv} positionStyle={thumbPosition} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disk: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 15,
    marginBottom: 8,
  },
});
