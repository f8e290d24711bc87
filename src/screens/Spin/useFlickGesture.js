import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { getDragDegrees, getFlickDirection } from '../../domain/flick';
import { useAppActions } from '../../store/StoreContext';

/** The wheel follows the finger. A flick sets only the direction of a spin, never its result. */
export function useFlickGesture({ rotationDegrees, driver }, radius) {
  const { restWheel, startSpin } = useAppActions();
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('wheel-flick')
        .minDistance(4)
        .onStart(() => {
          if (driver.get() === 'spin') return;
          driver.set('drag');
          // The pointer is about to leave the result, so the reveal card closes.
          scheduleOnRN(restWheel);
        })
        .onChange(({ x, y, changeX, changeY }) => {
          if (driver.get() !== 'drag') return;
          const dragDegrees = getDragDegrees({ x: x - radius, y: y - radius, changeX, changeY });
          rotationDegrees.set(rotationDegrees.get() + dragDegrees);
        })
        .onEnd(({ x, y, velocityX, velocityY }, isReleased) => {
          if (driver.get() !== 'drag') return;
          driver.set('none');
          const release = { x: x - radius, y: y - radius, velocityX, velocityY };
          const direction = isReleased ? getFlickDirection(release) : null;
          if (direction === null) scheduleOnRN(restWheel, rotationDegrees.get());
          else scheduleOnRN(startSpin, { startDegrees: rotationDegrees.get(), direction });
        }),
    [driver, radius, restWheel, rotationDegrees, startSpin],
  );
}
