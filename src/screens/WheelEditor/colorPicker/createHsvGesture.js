import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Returns a gesture that edits the shared value `hsv` and calls `onSelect` with it on release.
 * `getChanges` is a worklet that maps a touch's x and y to the components that it sets.
 */
export function createHsvGesture({ testId, hsv, getChanges, onSelect }) {
  const applyTouch = ({ x, y }) => {
    'worklet';
    hsv.set({ ...hsv.get(), ...getChanges(x, y) });
  };
  return Gesture.Pan()
    .withTestId(testId)
    .minDistance(0)
    .onBegin(applyTouch)
    .onUpdate(applyTouch)
    .onFinalize(() => scheduleOnRN(onSelect, hsv.get()));
}
