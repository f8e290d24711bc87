// Reads and drags the wheel on the Spin screen.
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime } from './app';

export function getAnimatedStyleByTestId(testId) {
  return getAnimatedStyle(screen.getByTestId(testId, { includeHiddenElements: true }));
}

export function getRotationDegrees(testId = 'wheel-face') {
  return parseFloat(getAnimatedStyleByTestId(testId).transform[0].rotate);
}

/** Drags from the top of the wheel a quarter turn clockwise, and releases at `velocityY`. */
export async function dragWheel(velocityY) {
  const start = { x: 150, y: 50, translationX: 0, translationY: 0 };
  const end = { x: 250, y: 150, translationX: 100, translationY: 100, velocityX: 0, velocityY };
  act(() => {
    fireGestureHandler(getByGestureTestId('wheel-flick'), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      end,
      { ...end, state: State.END },
    ]);
  });
  await advanceTime(0);
}
