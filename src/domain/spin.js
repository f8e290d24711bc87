// Angles are in degrees, clockwise. At rotation 0, segment 0 is centered under the pointer at the
// top, and the other segments follow clockwise.
import { sampleInteger, sampleNumber } from './random';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from './wheel';

export const CLOCKWISE = 1;
export const COUNTERCLOCKWISE = -1;

const MIN_TURN_COUNT = 4;
const MAX_TURN_COUNT = 6;
const MAX_JITTER_SEGMENTS = 0.35;
const MIN_DURATION_MS = 3500;
const MAX_DURATION_MS = 4500;

/** Maps any angle to [0, 360). */
export function normalizeDegrees(degrees) {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

export function getSegmentDegrees(optionCount) {
  'worklet';
  return 360 / optionCount;
}

/** Returns the index, in [0, optionCount), of the segment under the pointer. */
export function getIndexAtPointer(rotationDegrees, optionCount) {
  'worklet';
  const segmentOffset = normalizeDegrees(-rotationDegrees) / getSegmentDegrees(optionCount);
  return Math.round(segmentOffset) % optionCount;
}

/**
 * Chooses a target uniformly and returns the motion that lands on it. The target is not returned:
 * callers derive the result from `finalDegrees`, so the landing and the record cannot disagree.
 */
export function planSpin({ optionCount, startDegrees, direction, random }) {
  if (optionCount < MIN_OPTION_COUNT || optionCount > MAX_OPTION_COUNT) {
    throw new RangeError(
      `optionCount must be between ${MIN_OPTION_COUNT} and ${MAX_OPTION_COUNT}, got ${optionCount}`,
    );
  }
  const targetIndex = sampleInteger(random, 0, optionCount - 1);
  const turnCount = sampleInteger(random, MIN_TURN_COUNT, MAX_TURN_COUNT);
  const jitterSegments = sampleNumber(random, -MAX_JITTER_SEGMENTS, MAX_JITTER_SEGMENTS);
  const durationMs = sampleNumber(random, MIN_DURATION_MS, MAX_DURATION_MS);

  // The offset includes the jitter and is never negative, so every spin makes its full turns.
  const landingDegrees = -(targetIndex + jitterSegments) * getSegmentDegrees(optionCount);
  const offsetDegrees = normalizeDegrees(direction * (landingDegrees - startDegrees));
  const finalDegrees = startDegrees + direction * (360 * turnCount + offsetDegrees);
  return { finalDegrees, durationMs };
}

export function createSpinRecord({ id, wheel, finalDegrees, source, spunAt }) {
  const option = wheel.options[getIndexAtPointer(finalDegrees, wheel.options.length)];
  return {
    id,
    wheelId: wheel.id,
    wheelName: wheel.name,
    optionLabel: option.label,
    colorHex: option.colorHex,
    source,
    spunAt,
  };
}
