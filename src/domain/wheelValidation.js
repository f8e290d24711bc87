import { countCodePoints, isBlank, normalizeText } from './text';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_OPTION_COUNT, MIN_OPTION_COUNT } from './wheel';

export const COLOR_HEX_PATTERN = /^#[0-9A-F]{6}$/;

export function getLengthError(input, maxLength) {
  const length = countCodePoints(normalizeText(input));
  return length > maxLength ? `Too long: ${length} of ${maxLength} characters` : null;
}

function getTextError(input, maxLength, blankMessage) {
  return isBlank(normalizeText(input)) ? blankMessage : getLengthError(input, maxLength);
}

/** Returns the message to show beside the name field, or null if `name` is valid. */
export function getNameError(name) {
  return getTextError(name, MAX_NAME_LENGTH, 'Enter a name');
}

/** Returns the message to show beside a label field, or null if `label` is valid. */
export function getLabelError(label) {
  return getTextError(label, MAX_LABEL_LENGTH, 'Enter a label');
}

function isValidOption({ label, colorHex }) {
  return getLabelError(label) === null && COLOR_HEX_PATTERN.test(colorHex.toUpperCase());
}

export function isValidWheelContent({ name, options }) {
  return (
    getNameError(name) === null &&
    options.length >= MIN_OPTION_COUNT &&
    options.length <= MAX_OPTION_COUNT &&
    options.every(isValidOption)
  );
}

/** Reports whether another of `options` has the label of `option`, ignoring case. */
export function isDuplicateLabel(option, options) {
  const getComparisonKey = ({ label }) => normalizeText(label).toLowerCase();
  const key = getComparisonKey(option);
  return (
    !isBlank(key) &&
    options.some((other) => other.id !== option.id && getComparisonKey(other) === key)
  );
}
