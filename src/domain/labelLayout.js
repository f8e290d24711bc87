// Fits a radial label into its segment. Lengths are fractions of the wheel's outer radius.
import { getSegmentDegrees, normalizeDegrees } from './spin';
import { listGraphemes } from './text';
import { HUB_RADIUS, LABEL_OUTER_RADIUS } from './wheelGeometry';

export const LINE_HEIGHT_EM = 1.2;

const MAX_FONT_SIZE = 0.108;
const WORD_WRAP_FONT_SIZE = 0.082;
const GRAPHEME_WRAP_FONT_SIZE = 0.058;
const HUB_CLEARANCE = 0.035;
const SEPARATOR_CLEARANCE = 0.012;

// Upper estimates for the bold system fonts. Native text cannot be measured before it renders.
const GLYPH_WIDTHS_EM = [
  [/[\uD83C-\uD83E\u2190-\u2BFF]|\uFE0F/, 1.35], // Emoji and symbols
  [/^[ijlI.,:;'’!| ]/, 0.3],
  [/^[frt()-]/, 0.43],
  [/^[mwæœ%]/, 0.92],
  [/^[MWÆŒ@]/, 1.02],
  [/^[a-z?]/, 0.6],
  [/^[\u0020-\u024F]/, 0.73], // Other Latin: capitals, digits, punctuation
  [/^[\u0370-\u06FF]/, 0.8], // Greek, Cyrillic, Hebrew, Arabic
];
const FULL_WIDTH_EM = 1.05;

function estimateGraphemeWidthEm(grapheme) {
  const decomposed = grapheme.normalize('NFD');
  return GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(decomposed))?.[1] ?? FULL_WIDTH_EM;
}

export function estimateWidthEm(text) {
  return listGraphemes(text).reduce((sum, grapheme) => sum + estimateGraphemeWidthEm(grapheme), 0);
}

/** Returns the largest font size, and its text box width, that clears the hub and separators. */
function fitLines(lines, optionCount) {
  const widthEm = Math.max(...lines.map(estimateWidthEm));
  const halfSegmentRadians = Math.PI / optionCount;
  // The segment narrows toward the center, so a taller text box must end farther out.
  const taperEm = (lines.length * LINE_HEIGHT_EM) / 2 / Math.tan(halfSegmentRadians);
  const lengthToHub = LABEL_OUTER_RADIUS - HUB_RADIUS - HUB_CLEARANCE;
  const lengthToApex = LABEL_OUTER_RADIUS - SEPARATOR_CLEARANCE / Math.sin(halfSegmentRadians);
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    lengthToHub / widthEm,
    lengthToApex / (widthEm + taperEm),
  );
  return { lines, fontSize, width: Math.min(lengthToHub, lengthToApex - taperEm * fontSize) };
}

/** Joins `tokens` (at least two) into the two lines of most equal width. */
function balanceLines(tokens, separator) {
  const widthsEm = tokens.map((token) => estimateWidthEm(token + separator));
  const halfWidthEm = widthsEm.reduce((sum, widthEm) => sum + widthEm) / 2;
  let breakIndex = 1;
  let firstLineEm = widthsEm[0];
  while (firstLineEm + widthsEm[breakIndex] / 2 < halfWidthEm) {
    firstLineEm += widthsEm[breakIndex];
    breakIndex += 1;
  }
  return [tokens.slice(0, breakIndex), tokens.slice(breakIndex)].map((lineTokens) =>
    lineTokens.join(separator).trim(),
  );
}

/** Shrinks `label` on one line, then wraps it between words, and inside a word only if it must. */
export function layOutLabel(label, optionCount) {
  const wrapSteps = [
    { tokens: label.split(' '), separator: ' ', belowFontSize: WORD_WRAP_FONT_SIZE },
    { tokens: listGraphemes(label), separator: '', belowFontSize: GRAPHEME_WRAP_FONT_SIZE },
  ];
  let layout = fitLines([label], optionCount);
  for (const { tokens, separator, belowFontSize } of wrapSteps) {
    if (layout.fontSize >= belowFontSize || tokens.length < 2) continue;
    const wrappedLayout = fitLines(balanceLines(tokens, separator), optionCount);
    if (wrappedLayout.fontSize > layout.fontSize) layout = wrappedLayout;
  }
  return layout;
}

/** A label that rests on the wheel's left half must read inward to stay upright. */
export function isLabelFlipped(index, optionCount, restDegrees) {
  return normalizeDegrees(index * getSegmentDegrees(optionCount) + restDegrees) > 180;
}
