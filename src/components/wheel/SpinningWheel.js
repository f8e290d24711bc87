import { View } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import { Pointer } from './Pointer';
import { SegmentFade } from './SegmentFade';
import { Wheel } from './Wheel';
import { getIndexAtPointer } from '../../domain/spin';

/** The pointer extends above the wheel by this fraction of the wheel's size. */
export const POINTER_OVERHANG = 0.05;

/** A wheel and its pointer, moved by the `motion` that useWheelMotion returns. */
export function SpinningWheel({ options, size, restDegrees, isResultShown, motion }) {
  const { rotationDegrees, pointerDegrees } = motion;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDegrees.get()}deg` }],
  }));
  const resultIndex = isResultShown ? getIndexAtPointer(restDegrees, options.length) : null;
  return (
    <View style={{ width: size, height: size }}>
      <Wheel options={options} size={size} restDegrees={restDegrees} rotationStyle={rotationStyle}>
        <SegmentFade size={size} optionCount={options.length} resultIndex={resultIndex} />
      </Wheel>
      <Pointer wheelSize={size} deflectionDegrees={pointerDegrees} />
    </View>
  );
}
