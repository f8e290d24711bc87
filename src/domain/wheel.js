import { QUICK_COLORS } from './color';
import { normalizeText, truncateText } from './text';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 12;
export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 24;
export const MAX_WHEEL_COUNT = 100;

const COPY_SUFFIX = ' (copy)';

export const LUCKY_COLOR_CONTENT = {
  name: 'Lucky Color',
  options: ['Coral', 'Tangerine', 'Sunshine', 'Mint', 'Lagoon', 'Cobalt', 'Violet', 'Rose'].map(
    (label) => ({ label, colorHex: QUICK_COLORS[label] }),
  ),
};

/** Returns the normalized name and options of a wheel, a draft or a market wheel. */
export function getWheelContent({ name, options }) {
  return {
    name: normalizeText(name),
    options: options.map(({ label, colorHex }) => ({
      label: normalizeText(label),
      colorHex: colorHex.toUpperCase(),
    })),
  };
}

export function hasSameContent(first, second) {
  return JSON.stringify(getWheelContent(first)) === JSON.stringify(getWheelContent(second));
}

export function listOptionColors(options) {
  return options.map((option) => option.colorHex);
}

export function replaceWheelContent(wheel, content, { createId, getTimestamp }) {
  const { name, options } = getWheelContent(content);
  return {
    ...wheel,
    name,
    options: options.map((option, order) => ({ id: createId(), ...option, order })),
    updatedAt: getTimestamp(),
  };
}

export function createWheel(content, environment) {
  const metadata = {
    id: environment.createId(),
    isBuiltIn: false,
    sourceMarketId: null,
    publishedMarketId: null,
    publishedUpdatedAt: null,
    createdAt: environment.getTimestamp(),
  };
  return replaceWheelContent(metadata, content, environment);
}

export function createBuiltInWheel(environment) {
  return { ...createWheel(LUCKY_COLOR_CONTENT, environment), isBuiltIn: true };
}

export function appendCopySuffix(name) {
  return truncateText(name, MAX_NAME_LENGTH - COPY_SUFFIX.length).trimEnd() + COPY_SUFFIX;
}

/** Returns `name`, with the copy suffix if one of `wheels` has it already, ignoring case. */
export function getImportName(name, wheels) {
  const isTaken = wheels.some((wheel) => wheel.name.toLowerCase() === name.toLowerCase());
  return isTaken ? appendCopySuffix(name) : name;
}
