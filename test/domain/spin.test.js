import * as fc from 'fast-check';

import {
  CLOCKWISE,
  COUNTERCLOCKWISE,
  getIndexAtPointer,
  normalizeDegrees,
  planSpin,
} from '../../src/domain/spin';
import { buildList } from '../support/builders';
import { createSeededRandom } from '../support/environment';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const sampleArbitrary = fc.oneof(
  fc.double({ min: 0, max: 1 - 1e-12, noNaN: true }),
  fc.nat(9999).map((value) => value / 10000),
);
const spinArbitrary = fc.integer({ min: 2, max: 12 }).chain((optionCount) =>
  fc.record({
    optionCount: fc.constant(optionCount),
    targetIndex: fc.nat(optionCount - 1),
    startDegrees: fc.integer({ min: -1e8, max: 1e8 }).map((value) => value / 1000),
    direction: fc.constantFrom(CLOCKWISE, COUNTERCLOCKWISE),
    otherSamples: fc.array(sampleArbitrary, { minLength: 3, maxLength: 3 }),
  }),
);

/** `otherSamples` are the random values for the turn count, the jitter and the duration. */
function planSpinTo({ targetIndex, otherSamples = [0, 0.5, 0], ...spin }) {
  const samples = [(targetIndex + 0.5) / spin.optionCount, ...otherSamples];
  return planSpin({
    startDegrees: 0,
    direction: CLOCKWISE,
    ...spin,
    random: () => samples.shift(),
  });
}

function assertForEverySpin(assertPlan) {
  fc.assert(
    fc.property(spinArbitrary, (spin) => assertPlan(planSpinTo(spin), spin)),
    PROPERTY_OPTIONS,
  );
}

describe('getIndexAtPointer', () => {
  it.each([
    [0, 8, 0],
    [22, 8, 0],
    [-22, 8, 0],
    [-23, 8, 1],
    [23, 8, 7],
    [180, 2, 1],
    [120, 3, 2],
    [3600 - 90, 4, 1],
  ])('at %d° with %d options is %d', (rotationDegrees, optionCount, expectedIndex) => {
    expect(getIndexAtPointer(rotationDegrees, optionCount)).toBe(expectedIndex);
  });
});

describe('planSpin', () => {
  it('lands on the target for 2–12 options, any start angle and both directions', () => {
    assertForEverySpin(({ finalDegrees }, { optionCount, targetIndex }) => {
      expect(getIndexAtPointer(finalDegrees, optionCount)).toBe(targetIndex);
    });
  });

  it('lands at least 0.15 segment from a boundary', () => {
    assertForEverySpin(({ finalDegrees }, { optionCount }) => {
      const segmentOffset = (normalizeDegrees(finalDegrees) * optionCount) / 360;
      const boundaryDistance = 0.5 - Math.abs(segmentOffset - Math.round(segmentOffset));
      expect(boundaryDistance).toBeGreaterThan(0.15 - 1e-9);
    });
  });

  it('makes 4 to 6 full turns in the requested direction', () => {
    assertForEverySpin(({ finalDegrees }, { startDegrees, direction }) => {
      const turns = (direction * (finalDegrees - startDegrees)) / 360;
      expect(turns).toBeGreaterThan(4 - 1e-9);
      expect(turns).toBeLessThan(7 + 1e-9);
    });
  });

  it('lasts 3.5 to 4.5 seconds', () => {
    assertForEverySpin(({ durationMs }) => {
      expect(durationMs).toBeGreaterThanOrEqual(3500);
      expect(durationMs).toBeLessThanOrEqual(4500);
    });
  });

  it.each([
    ['target index 0', { optionCount: 8, targetIndex: 0 }, 1440],
    ['an odd option count', { optionCount: 5, targetIndex: 2 }, 1656],
    ['a counterclockwise spin', { optionCount: 4, targetIndex: 1, direction: -1 }, -1530],
  ])('ends at the exact angle for %s', (_caseName, spin, expectedDegrees) => {
    expect(planSpinTo(spin).finalDegrees).toBe(expectedDegrees);
  });

  // The limits are the chi-squared critical values at p = 0.01.
  it.each([
    [2, 6.63],
    [7, 16.81],
    [12, 24.72],
  ])('chooses uniformly among %d options', (optionCount, chiSquaredLimit) => {
    const random = createSeededRandom(7);
    const counts = buildList(optionCount, () => 0);

    for (let spinIndex = 0; spinIndex < 2000 * optionCount; spinIndex += 1) {
      const plan = planSpin({ optionCount, startDegrees: 17, direction: CLOCKWISE, random });
      counts[getIndexAtPointer(plan.finalDegrees, optionCount)] += 1;
    }

    const chiSquared = counts.reduce((sum, count) => sum + (count - 2000) ** 2 / 2000, 0);
    expect(chiSquared).toBeLessThan(chiSquaredLimit);
  });

  it.each([1, 13])('rejects %d options', (optionCount) => {
    expect(() => planSpinTo({ optionCount, targetIndex: 0 })).toThrow(
      `optionCount must be between 2 and 12, got ${optionCount}`,
    );
  });
});
