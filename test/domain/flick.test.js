import { getDragDegrees, getFlickDirection } from '../../src/domain/flick';

describe('getDragDegrees', () => {
  it.each([
    ['from the top to the right', { x: 100, y: 0, changeX: 100, changeY: 100 }, 90],
    ['from the top to the left', { x: -100, y: 0, changeX: -100, changeY: 100 }, -90],
    ['up across the ±180° seam', { x: -100, y: -100, changeX: 0, changeY: -200 }, 90],
    ['straight outward', { x: 100, y: 0, changeX: 50, changeY: 0 }, 0],
    ['through the hub', { x: 2, y: 1, changeX: 4, changeY: 0 }, 0],
  ])('measures a drag %s', (_caseName, touch, expectedDegrees) => {
    expect(getDragDegrees(touch)).toBeCloseTo(expectedDegrees);
  });
});

describe('getFlickDirection', () => {
  it.each([
    ['rightward at the top', { x: 0, y: -100, velocityX: 900, velocityY: 0 }, 1],
    ['rightward at the bottom', { x: 0, y: 100, velocityX: 900, velocityY: 0 }, -1],
    ['downward on the left', { x: -100, y: 0, velocityX: 0, velocityY: 900 }, -1],
    ['that is slow', { x: 0, y: -100, velocityX: 100, velocityY: 0 }, null],
    ['straight outward', { x: 100, y: 0, velocityX: 2000, velocityY: 0 }, null],
    ['at the center', { x: 0, y: 0, velocityX: 900, velocityY: 0 }, null],
  ])('classifies a release %s', (_caseName, release, expectedDirection) => {
    expect(getFlickDirection(release)).toBe(expectedDirection);
  });
});
