// Positions are in points relative to the wheel's center, with y pointing down.
import { CLOCKWISE, COUNTERCLOCKWISE, normalizeDegrees } from './spin';

const DEGREES_PER_RADIAN = 180 / Math.PI;
const MIN_FLICK_DEGREES_PER_SECOND = 200;
// Nearer to the center than this, a tiny movement is a large angle.
const DEAD_ZONE_RADIUS = 20;

/** Returns the rotation, in [-180, 180), of a touch that moved by the change to (x, y). */
export function getDragDegrees({ x, y, changeX, changeY }) {
  'worklet';
  if (Math.hypot(x, y) < DEAD_ZONE_RADIUS) return 0;
  const radians = Math.atan2(y, x) - Math.atan2(y - changeY, x - changeX);
  return normalizeDegrees(radians * DEGREES_PER_RADIAN + 180) - 180;
}

/** Returns the direction of a release at (x, y), or null if it is too slow to be a flick. */
export function getFlickDirection({ x, y, velocityX, velocityY }) {
  'worklet';
  const radius = Math.hypot(x, y);
  if (radius < DEAD_ZONE_RADIUS) return null;
  const degreesPerSecond = ((x * velocityY - y * velocityX) / radius ** 2) * DEGREES_PER_RADIAN;
  if (Math.abs(degreesPerSecond) < MIN_FLICK_DEGREES_PER_SECOND) return null;
  return degreesPerSecond > 0 ? CLOCKWISE : COUNTERCLOCKWISE;
}
