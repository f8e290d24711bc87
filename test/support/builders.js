// Test data for Jest, the Chromium tests, the screenshots and the benchmarks.
import { randomUUID } from 'node:crypto';

import { DEFAULT_ACCENT_HEX, QUICK_COLORS } from '../../src/domain/color';
import { createBuiltInWheel, createWheel } from '../../src/domain/wheel';

const environment = {
  createId: () => randomUUID(),
  getTimestamp: () => '2027-01-01T12:00:00.000Z',
};

export function buildList(length, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

export function buildLabels(count) {
  return buildList(count, (index) => `Label ${index + 1}`);
}

export function buildContent(name = 'Dinner', labels = ['Pizza', 'Sushi', 'Tacos']) {
  const colors = Object.values(QUICK_COLORS);
  return {
    name,
    options: labels.map((label, index) => ({ label, colorHex: colors[index % colors.length] })),
  };
}

export function buildWheelFrom(content) {
  return createWheel(content, environment);
}

export function buildWheel(name, labels, overrides) {
  return { ...buildWheelFrom(buildContent(name, labels)), ...overrides };
}

/** Returns wheels of 12 options. No two have the same colors, so none shares a thumbnail. */
export function buildDistinctWheels(count) {
  return buildList(count, (index) => {
    const wheel = buildWheel(`Wheel ${index + 1}`, buildLabels(12));
    wheel.options[0].colorHex = `#${String(index).padStart(6, '0')}`;
    return wheel;
  });
}

export function buildRecord(overrides) {
  return {
    id: randomUUID(),
    wheelId: randomUUID(),
    wheelName: 'Lucky Color',
    optionLabel: 'Mint',
    colorHex: '#4CD7A0',
    source: 'phone',
    spunAt: '2027-01-08T14:00:00.000Z',
    ...overrides,
  };
}

/** Returns records one minute apart, from "Result 1" (the newest) to "Result <count>". */
export function buildHistory(count) {
  return buildList(count, (index) =>
    buildRecord({
      optionLabel: `Result ${index + 1}`,
      spunAt: new Date(Date.UTC(2027, 0, 7, 14, -index)).toISOString(),
    }),
  );
}

/** Returns the storage content of an install that has the built-in wheel and then `wheels`. */
export function buildStoredTexts({ wheels = [], history = [], settings = {} } = {}) {
  const builtInWheel = createBuiltInWheel(environment);
  const serialize = (state) => JSON.stringify({ version: 1, state });
  return {
    'huespin:wheels': serialize({ wheels: [builtInWheel, ...wheels] }),
    'huespin:history': serialize({ history, receivedWatchIds: [] }),
    'huespin:settings': serialize({
      settings: {
        currentWheelId: builtInWheel.id,
        themeSync: true,
        effects: null,
        haptics: true,
        recentColors: [],
        themeColorHex: DEFAULT_ACCENT_HEX,
        publisherId: randomUUID(),
        ...settings,
      },
    }),
  };
}
