import { splitGraphemes } from 'unicode-segmenter/grapheme';

const TABS_AND_LINE_BREAKS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;
const CONTROLS_AND_LONE_SURROGATES = /[\p{Cc}\p{Cs}]/gu;
const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** Replaces each run of tabs and line breaks with one space. Safe to apply while the user types. */
export function convertToSingleLine(text) {
  return text.replace(TABS_AND_LINE_BREAKS, ' ');
}

/** Returns the stored form of user input: one line, no control characters, NFC, trimmed. */
export function normalizeText(text) {
  return convertToSingleLine(text)
    .replace(CONTROLS_AND_LONE_SURROGATES, '')
    .normalize('NFC')
    .trim();
}

/** The server measures length in code points too; `String.length` counts UTF-16 code units. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

export function isBlank(text) {
  return INVISIBLE_TEXT.test(text);
}

export function listGraphemes(text) {
  return Array.from(splitGraphemes(text));
}

/** Returns the longest prefix of whole graphemes that has at most `maxCodePoints` code points. */
export function truncateText(text, maxCodePoints) {
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countCodePoints(prefix + grapheme) > maxCodePoints) break;
    prefix += grapheme;
  }
  return prefix;
}

/** Formats `count` with an English noun that has a regular plural: "1 wheel", "5 wheels". */
export function formatCount(count, noun) {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}
