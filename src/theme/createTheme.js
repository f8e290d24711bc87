import { applyOpacity, blendColors, getContrastRatio, getTextColorOn } from '../domain/color';

export const WHITE = '#FFFFFF';

const TINT_OPACITY = 0.2;
const MIN_FILL_CONTRAST = 1.3;

const SHARED_COLORS = {
  danger: '#D12F2F',
  onDanger: WHITE,
  backdrop: 'rgba(10, 11, 16, 0.5)',
};

function createLightColors(accentHex) {
  const base = '#F5F6F9';
  return {
    base,
    background: blendColors(base, accentHex, TINT_OPACITY),
    surface: WHITE,
    fill: '#EFF1F5',
    border: '#E4E6EC',
    text: '#1C1F27',
    secondaryText: '#4A5160',
    placeholderText: '#6B7280',
    error: '#D12F2F',
    warning: '#9A5B00',
    shadow: 'rgba(28, 31, 39, 0.14)',
  };
}

function createDarkColors(accentHex) {
  const base = '#0E1015';
  const background = blendColors(base, accentHex, TINT_OPACITY);
  return {
    base,
    background,
    surface: blendColors(background, WHITE, 0.08),
    fill: blendColors(background, WHITE, 0.16),
    border: blendColors(background, WHITE, 0.15),
    text: '#F4F5F8',
    secondaryText: '#D5D9E1',
    placeholderText: '#BEC3CE',
    error: '#FFB4AB',
    warning: '#FFD08A',
    shadow: 'rgba(0, 0, 0, 0.35)',
  };
}

export function areColorsClose(firstHex, secondHex) {
  return getContrastRatio(firstHex, secondHex) < MIN_FILL_CONTRAST;
}

/** Returns a border color for `fillHex`: visible only if the fill is close to `backdropHex`. */
export function getOutlineColor(fillHex, backdropHex) {
  if (!areColorsClose(fillHex, backdropHex)) return fillHex;
  return blendColors(backdropHex, getTextColorOn(backdropHex), 0.3);
}

export function createTheme(isDark, accentHex) {
  const colors = isDark ? createDarkColors(accentHex) : createLightColors(accentHex);
  return {
    isDark,
    colors: {
      ...SHARED_COLORS,
      ...colors,
      accent: accentHex,
      onAccent: getTextColorOn(accentHex),
      accentOutline: getOutlineColor(accentHex, colors.surface),
      accentShadow: applyOpacity(accentHex, isDark ? 0.28 : 0.38),
    },
  };
}
