import { isLabelFlipped, layOutLabel, LINE_HEIGHT_EM } from '../../src/domain/labelLayout';
import { HUB_RADIUS, LABEL_OUTER_RADIUS } from '../../src/domain/wheelGeometry';
import { DIFFICULT_LABELS } from '../support/difficultLabels';

describe.each([2, 12])('with %d options', (optionCount) => {
  it.each(DIFFICULT_LABELS)('the text box of %s clears the hub', (label) => {
    const { width } = layOutLabel(label, optionCount);

    expect(LABEL_OUTER_RADIUS - width).toBeGreaterThan(HUB_RADIUS);
  });

  it.each(DIFFICULT_LABELS)('the text box of %s clears the separators', (label) => {
    const { lines, fontSize, width } = layOutLabel(label, optionCount);

    const halfHeight = (lines.length * fontSize * LINE_HEIGHT_EM) / 2;
    expect(Math.atan2(halfHeight, LABEL_OUTER_RADIUS - width)).toBeLessThan(Math.PI / optionCount);
  });
});

describe('layOutLabel', () => {
  it.each([
    ['Poke bowl', ['Poke bowl']],
    ['Documentary', ['Documentary']],
    ['Leftovers from Sunday', ['Leftovers', 'from Sunday']],
    ['W'.repeat(24), ['W'.repeat(12), 'W'.repeat(12)]],
    ['👍🏽'.repeat(12), ['👍🏽'.repeat(6), '👍🏽'.repeat(6)]],
    ['', ['']],
  ])('breaks %j into %j', (label, expectedLines) => {
    expect(layOutLabel(label, 12).lines).toEqual(expectedLines);
  });
});

describe('isLabelFlipped', () => {
  it.each([
    [1, 0, false],
    [3, 0, true],
    [1, 180, true],
    [0, -10, true],
  ])('for index %d of 4 resting at %d° is %s', (index, restDegrees, expected) => {
    expect(isLabelFlipped(index, 4, restDegrees)).toBe(expected);
  });
});
