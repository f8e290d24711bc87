import { colord } from 'colord';

export const DEFAULT_ACCENT_HEX = '#7950F2';
const MAX_RECENT_COLOR_COUNT = 10;

export const QUICK_COLORS = {
  Coral: '#FF6B6B',
  Tangerine: '#FF9F43',
  Sunshine: '#FFD43B',
  Lime: '#A9E34B',
  Mint: '#4CD7A0',
  Lagoon: '#2CC4DB',
  Sky: '#74B9FF',
  Cobalt: '#3B63E8',
  Violet: '#7950F2',
  Rose: '#F783B8',
  Cocoa: '#9A6542',
  Slate: '#495266',
};

// Every quick color once, ordered so that consecutive entries look different.
const NEW_OPTION_COLORS = [
  'Coral',
  'Sunshine',
  'Mint',
  'Cobalt',
  'Tangerine',
  'Lagoon',
  'Violet',
  'Lime',
  'Rose',
  'Sky',
  'Cocoa',
  'Slate',
].map((name) => QUICK_COLORS[name]);

const MIN_NEIGHBOR_RGB_DISTANCE = 100;
// The relative luminance at which CIE L* is 50, that is, perceived luminance 0.5.
const MIDDLE_GRAY_LUMINANCE = ((50 + 16) / 116) ** 3;

/** Formats any colord input as uppercase `#RRGGBB`. */
export function formatHex(color) {
  return colord(color).toHex().toUpperCase();
}

/** Returns `#RRGGBB` for six hex digits with optional `#` and surrounding spaces, else null. */
export function parseHexInput(input) {
  // NFKC maps the full-width characters of CJK keyboards to ASCII.
  const match = /^#?([0-9a-f]{6})$/i.exec(input.normalize('NFKC').trim());
  return match ? `#${match[1].toUpperCase()}` : null;
}

/** Composites `overlayHex` at `opacity` (0 to 1) over the opaque `baseHex`. */
export function blendColors(baseHex, overlayHex, opacity) {
  const base = colord(baseHex).toRgb();
  const overlay = colord(overlayHex).toRgb();
  const blendChannel = (channel) => base[channel] + (overlay[channel] - base[channel]) * opacity;
  return formatHex({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') });
}

export function applyOpacity(colorHex, opacity) {
  return colord(colorHex).alpha(opacity).toRgbString();
}

function linearizeChannel(channel) {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

// colord rounds its luminance to two decimals, which is too coarse for a threshold.
function getRelativeLuminance(colorHex) {
  const { r, g, b } = colord(colorHex).toRgb();
  return 0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstHex, secondHex) {
  const first = getRelativeLuminance(firstHex) + 0.05;
  const second = getRelativeLuminance(secondHex) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

export function getTextColorOn(backgroundHex) {
  return getRelativeLuminance(backgroundHex) > MIDDLE_GRAY_LUMINANCE ? '#000000' : '#FFFFFF';
}

export function addRecentColor(recentColors, colorHex) {
  return [...new Set([colorHex, ...recentColors])].slice(0, MAX_RECENT_COLOR_COUNT);
}

function getRgbDistance(firstHex, secondHex) {
  const first = colord(firstHex).toRgb();
  const second = colord(secondHex).toRgb();
  return Math.hypot(first.r - second.r, first.g - second.g, first.b - second.b);
}

/**
 * Picks an unused quick color for an option appended after `usedColors` (at most 11). On the wheel
 * that option lies between the last and the first, so it should be unlike both.
 */
export function pickNextOptionColor(usedColors) {
  const neighborColors = [...usedColors.slice(0, 1), ...usedColors.slice(-1)];
  const scoreColor = (colorHex) =>
    Math.min(
      MIN_NEIGHBOR_RGB_DISTANCE,
      ...neighborColors.map((neighborHex) => getRgbDistance(colorHex, neighborHex)),
    );
  const unusedColors = NEW_OPTION_COLORS.filter((colorHex) => !usedColors.includes(colorHex));
  const bestScore = Math.max(...unusedColors.map(scoreColor));
  return unusedColors.find((colorHex) => scoreColor(colorHex) === bestScore);
}
