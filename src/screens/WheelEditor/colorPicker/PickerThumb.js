import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { convertHsvToColor } from './convertHsvToColor';

export const THUMB_SIZE = 30;

export function PickerThumb({ hsv, positionStyle }) {
  const colorStyle = useAnimatedStyle(() => ({ backgroundColor: convertHsvToColor(hsv.get()) }));
  return <Animated.View testID="picker-thumb" style={[styles.thumb, colorStyle, positionStyle]} />;
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    boxShadow: '0 1px 5px rgba(0, 0, 0, 0.45)',
    pointerEvents: 'none',
  },
});
