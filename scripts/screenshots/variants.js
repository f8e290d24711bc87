// Each scene is captured once for each variant, into screenshots/<variant>/.
import { test } from '@playwright/test';

import sampleWheels from '../../dev/sampleWheels.json';
import { launchApp } from '../../test/e2e/support/app';
import { buildContent, buildRecord, buildWheelFrom } from '../../test/support/builders';
import { DIFFICULT_LABELS } from '../../test/support/difficultLabels';

const SETTLE_MS = 600;
const RECORD_INTERVAL_MS = 5 * 61 * 60 * 1000;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export const LONGEST_CONTENTS = [
  buildContent('W'.repeat(40), Array(12).fill('W'.repeat(24))),
  buildContent('Where should we go on our summer holiday', DIFFICULT_LABELS),
  buildContent('今日の晩ご飯は何に'.repeat(4), DIFFICULT_LABELS.slice(3, 5)),
].map((content) => ({ ...content, addCount: 1_234_567 }));

const VARIANTS = ['light', 'dark'].flatMap((colorScheme) => [
  ...Object.entries(VIEWPORTS).map(([sizeName, viewport]) => ({
    name: `${sizeName}-${colorScheme}`,
    browserOptions: { colorScheme, viewport },
    contents: sampleWheels,
    themeColorHex: '#7950F2',
  })),
  ...Object.entries({ white: '#FFFFFF', black: '#000000', yellow: '#FFFF00' }).map(
    ([accentName, themeColorHex]) => ({
      name: `longest-${accentName}-${colorScheme}`,
      browserOptions: { colorScheme, viewport: VIEWPORTS.small },
      contents: LONGEST_CONTENTS,
      themeColorHex,
    }),
  ),
]);

function buildStoredData({ contents, themeColorHex }) {
  const wheels = contents.slice(0, 4).map(buildWheelFrom);
  wheels[0].publishedMarketId = wheels[0].id;
  wheels[2].sourceMarketId = wheels[2].id;
  const history = [...wheels, ...wheels].map(({ name, options }, index) =>
    buildRecord({
      wheelName: name,
      optionLabel: options[index % options.length].label,
      colorHex: options[index % options.length].colorHex,
      source: index === 1 ? 'watch' : 'phone',
      spunAt: new Date(Date.now() - index * RECORD_INTERVAL_MS).toISOString(),
    }),
  );
  const settings = { themeColorHex, recentColors: ['#FF8800', '#2A9D8F', '#FFFFFF', '#000000'] };
  if (contents === LONGEST_CONTENTS) settings.currentWheelId = wheels[0].id;
  return { wheels, history, settings };
}

/** Defines a test for each variant. `runScene` calls `launchScene`, then `captureScreen` per state. */
export function defineScene(title, runScene) {
  for (const variant of VARIANTS) {
    test.describe(variant.name, () => {
      test.use(variant.browserOptions);
      test(title, ({ page }) => {
        const storedData = buildStoredData(variant);
        return runScene({
          page,
          contents: variant.contents,
          launchScene: (options) => launchApp(page, { storedData, ...options }),
          async captureScreen(stateName) {
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: `screenshots/${variant.name}/${stateName}.png` });
          },
        });
      });
    });
  }
}
