import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { convertHsvToColor } from './convertHsvToColor';
import { createHsvGesture } from './createHsvGesture';
import { PickerThumb, THUMB_SIZE } from './PickerThumb';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/tokens';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACTION_STEPS = { increment: 10, decrement: -10 };

export function BrightnessSlider({ hsv, colorHex, onSelect }) {
  const travelWidth = useSharedValue(1);

  const gesture = createHsvGesture({
    testId: 'brightness-drag',
    hsv,
    onSelect,
    getChanges: (x) => {
      'worklet';
      return { v: clamp((100 * (x - THUMB_SIZE / 2)) / travelWidth.get(), 0, 100) };
    },
  });
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: convertHsvToColor({ ...hsv.get(), v: 100 }),
  }));
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: (hsv.get().v / 100) * travelWidth.get() }],
  }));

  function handleAction({ nativeEvent }) {
    onSelect({
      ...hsv.get(),
      v: clamp(hsv.get().v + ACTION_STEPS[nativeEvent.actionName], 0, 100),
    });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Brightness"
        aria-valuetext={`${colord(colorHex).toHsv().v}%`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        onLayout={({ nativeEvent }) => travelWidth.set(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <Animated.View style={[styles.track, trackStyle]}>
          <LinearGradient
            colors={['#000000', '#00000000']}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <PickerThumb hsv={hsv} positionStyle={thumbPosition} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center', marginBottom: 6 },
  track: { height: 20, borderRadius: RADII.pill, overflow: 'hidden' },
});
