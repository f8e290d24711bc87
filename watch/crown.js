import { CLOCKWISE, COUNTERCLOCKWISE } from '../src/domain/spin';

/**
 * @typedef {object} Crown
 * @property {(listener: (delta: number) => void) => () => void} subscribeToRotation `delta` is
 *   positive clockwise, and 1 for a detent of a rotating bezel. Returns the unsubscribe function.
 */

const MIN_TURN_DELTA = 1;
const MAX_TURN_PAUSE_MS = 400;

/** @returns {Crown} */
export function createWearOsCrown(wearLinkModule) {
  return {
    subscribeToRotation(listener) {
      const subscription = wearLinkModule.addListener('onRotate', ({ delta }) => listener(delta));
      wearLinkModule.captureRotaryInput();
      return () => subscription.remove();
    },
  };
}

/** Returns a rotation listener that calls `onTurn(direction)` once deltas sum to MIN_TURN_DELTA. */
export function createTurnDetector(onTurn) {
  let totalDelta = 0;
  let lastEventMs = 0;
  return (delta) => {
    if (Date.now() - lastEventMs > MAX_TURN_PAUSE_MS) totalDelta = 0;
    lastEventMs = Date.now();
    totalDelta += delta;
    if (Math.abs(totalDelta) < MIN_TURN_DELTA) return;
    onTurn(totalDelta > 0 ? CLOCKWISE : COUNTERCLOCKWISE);
    totalDelta = 0;
  };
}
