import * as fc from 'fast-check';

import {
  addRecentColor,
  blendColors,
  formatHex,
  getContrastRatio,
  getTextColorOn,
  parseHexInput,
  pickNextOptionColor,
} from '../../src/domain/color';
import { createTheme, getOutlineColor } from '../../src/theme/createTheme';
import { buildList } from '../support/builders';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const colorArbitrary = fc
  .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
  .map(([r, g, b]) => formatHex({ r, g, b }));

describe('parseHexInput', () => {
  it.each(['ff8800', ' #Ff8800 ', '#FF8800', '#ff8800\r\n', '＃ＦＦ８８００'])(
    'reads %j',
    (input) => {
      expect(parseHexInput(input)).toBe('#FF8800');
    },
  );

  it.each(['', '#F80', '#FF880', '#FF8800AA', '##FF8800', 'GG8800', 'orange'])(
    'rejects %j',
    (input) => {
      expect(parseHexInput(input)).toBeNull();
    },
  );
});

describe('getTextColorOn', () => {
  it.each([
    ['#FF8800', '#000000'],
    ['#777777', '#000000'],
    ['#767676', '#FFFFFF'],
    ['#7950F2', '#FFFFFF'],
  ])('on %s is %s', (backgroundHex, expectedHex) => {
    expect(getTextColorOn(backgroundHex)).toBe(expectedHex);
  });

  it('has a contrast of at least 4.48 on any color', () => {
    fc.assert(
      fc.property(colorArbitrary, (colorHex) => {
        expect(getContrastRatio(colorHex, getTextColorOn(colorHex))).toBeGreaterThan(4.48);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('blendColors', () => {
  it('composites in sRGB', () => {
    expect(blendColors('#000000', '#FF8800', 0.2)).toBe('#331B00');
  });
});

describe('addRecentColor', () => {
  it('moves a repeated color to the front', () => {
    expect(addRecentColor(['#111111', '#222222'], '#222222')).toEqual(['#222222', '#111111']);
  });

  it('drops the oldest color at 11', () => {
    const recentColors = addRecentColor(
      buildList(10, (index) => `#00000${index}`),
      '#FF8800',
    );

    expect(recentColors).toHaveLength(10);
    expect(recentColors).not.toContain('#000009');
  });
});

describe('pickNextOptionColor', () => {
  it('gives 12 options 12 different colors', () => {
    const colors = [];

    while (colors.length < 12) colors.push(pickNextOptionColor(colors));

    expect(new Set(colors).size).toBe(12);
  });

  it('skips Coral beside a similar red', () => {
    expect(pickNextOptionColor(['#000000', '#FF6070'])).toBe('#FFD43B');
  });
});

describe.each([
  ['light', false],
  ['dark', true],
])('the %s theme', (_schemeName, isDark) => {
  it.each([
    ['secondaryText', 'background'],
    ['secondaryText', 'fill'],
    ['placeholderText', 'surface'],
    ['error', 'surface'],
    ['warning', 'surface'],
  ])('keeps %s on %s at 4.5:1 under any accent', (textName, backdropName) => {
    fc.assert(
      fc.property(colorArbitrary, (accentHex) => {
        const { colors } = createTheme(isDark, accentHex);
        expect(getContrastRatio(colors[textName], colors[backdropName])).toBeGreaterThan(4.5);
      }),
      { ...PROPERTY_OPTIONS, examples: [['#FFFFFF'], ['#000000']] },
    );
  });
});

describe('getOutlineColor', () => {
  it.each([
    ['#FFFFFF', '#FFFFFF', '#B3B3B3'],
    ['#7950F2', '#FFFFFF', '#7950F2'],
  ])('for %s on %s is %s', (fillHex, backdropHex, expectedHex) => {
    expect(getOutlineColor(fillHex, backdropHex)).toBe(expectedHex);
  });
});
