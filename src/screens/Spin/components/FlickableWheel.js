import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SpinningWheel } from '../../../components/wheel/SpinningWheel';
import { useFlickGesture } from '../useFlickGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Spin' }];

export function FlickableWheel({ wheel, spin, size, motion, onSpin }) {
  const flickGesture = useFlickGesture(motion, size / 2);
  const labels = wheel.options.map((option) => option.label).join(', ');
  return (
    <GestureDetector gesture={flickGesture}>
      <View
        testID="spin-wheel"
        accessible
        role="img"
        aria-label={`${wheel.name} wheel: ${labels}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onSpin}
      >
        <SpinningWheel
          options={wheel.options}
          size={size}
          restDegrees={spin.restDegrees}
          isResultShown={spin.phase === 'revealing'}
          motion={motion}
        />
      </View>
    </GestureDetector>
  );
}
