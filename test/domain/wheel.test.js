import { normalizeText } from '../../src/domain/text';
import { appendCopySuffix } from '../../src/domain/wheel';
import { getLabelError, getNameError, isValidWheelContent } from '../../src/domain/wheelValidation';
import { buildContent, buildLabels } from '../support/builders';

describe('normalizeText', () => {
  it.each([
    ['outer spaces', '\u3000 Tea\u00A0\uFEFF', 'Tea'],
    ['decomposed accents', 'Cafe\u0301', 'Caf\u00E9'],
    ['tabs and line breaks', 'Green\ttea\r\nlatte\u2028', 'Green tea latte'],
    ['control characters', 'Te\u0000a\u001B', 'Tea'],
    ['a lone surrogate', 'Tea\uD83C', 'Tea'],
    ['an emoji sequence', '👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'],
  ])('handles %s', (_caseName, input, expectedText) => {
    expect(normalizeText(input)).toBe(expectedText);
  });
});

describe('getLabelError', () => {
  it.each(['A', '🍕'.repeat(24), 'e\u0301'.repeat(24), ` ${'W'.repeat(24)} `])(
    'accepts %j',
    (label) => {
      expect(getLabelError(label)).toBeNull();
    },
  );

  it.each(['', '   ', '\u200B\u200D\u2060', ' \u3164\n'])('treats %j as blank', (label) => {
    expect(getLabelError(label)).toBe('Enter a label');
  });

  it('rejects 25 code points', () => {
    expect(getLabelError('🍕'.repeat(25))).toBe('Too long: 25 of 24 characters');
  });
});

describe('getNameError', () => {
  it.each([
    [40, null],
    [41, 'Too long: 41 of 40 characters'],
  ])('for %d code points is %j', (length, expectedError) => {
    expect(getNameError('🍕'.repeat(length))).toBe(expectedError);
  });
});

describe('isValidWheelContent', () => {
  it.each([
    [1, false],
    [2, true],
    [12, true],
    [13, false],
  ])('with %d options is %s', (optionCount, expected) => {
    expect(isValidWheelContent(buildContent('Name', buildLabels(optionCount)))).toBe(expected);
  });

  it('rejects a color that is not #RRGGBB', () => {
    const content = buildContent();
    content.options[0].colorHex = 'red';

    expect(isValidWheelContent(content)).toBe(false);
  });
});

describe('appendCopySuffix', () => {
  it.each([
    ['a short name', 'Dinner', 'Dinner (copy)'],
    ['a 40-character name', 'W'.repeat(40), `${'W'.repeat(33)} (copy)`],
    ['an emoji sequence at the cut', `${'W'.repeat(30)}👨‍👩‍👧‍👦`, `${'W'.repeat(30)} (copy)`],
    ['a space at the cut', `${'W'.repeat(32)} tonight`, `${'W'.repeat(32)} (copy)`],
  ])('handles %s', (_caseName, name, expectedName) => {
    expect(appendCopySuffix(name)).toBe(expectedName);
  });
});
