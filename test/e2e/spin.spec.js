import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { formatHex } from '../../src/domain/color';
import { buildList, buildWheel } from '../support/builders';
import { DIFFICULT_LABELS } from '../support/difficultLabels';
import { dragFinger, getCenter, launchApp, openTab, spinWheel } from './support/app';

/** Reads the pixel between the pointer's tip and the label, at 0.845 of the wheel's radius. */
async function readPixelUnderPointer(page) {
  const { x, y, width } = await page.getByTestId('spin-wheel').boundingBox();
  const clip = { x: x + width / 2, y: y + (width / 2) * 0.155, width: 1, height: 1 };
  const [r, g, b] = PNG.sync.read(await page.screenshot({ clip })).data;
  return formatHex({ r, g, b });
}

async function flickCounterclockwise(page) {
  const { x, y } = await getCenter(page.getByTestId('spin-wheel'));
  await dragFinger(page, { x: x + 120, y: y - 100 }, { deltaX: -160 });
  await page.getByTestId('reveal-card').waitFor();
}

for (const [gestureName, performSpin] of [
  ['a tap', spinWheel],
  ['a counterclockwise flick', flickCounterclockwise],
]) {
  test(`acceptance check 2: after ${gestureName}, the pointer, card and History agree`, async ({
    page,
  }) => {
    await launchApp(page);

    await performSpin(page);
    await page.getByTestId('confetti').waitFor({ state: 'detached' });

    const pixelHex = await readPixelUnderPointer(page);
    const label = await page.getByTestId('reveal-label').textContent();
    await expect(page.getByTestId('reveal-card')).toContainText(pixelHex);
    await openTab(page, 'History');
    await expect(page.getByTestId('history-entry')).toContainText(label);
    const swatchColor = await page
      .getByTestId('history-swatch')
      .evaluate((swatch) => getComputedStyle(swatch).backgroundColor);
    expect(formatHex(swatchColor)).toBe(pixelHex);
  });
}

test('the background blends to the result color over 600 ms', async ({ page }) => {
  await launchApp(page);
  await page.getByTestId('screen-tint').evaluate((tint) => {
    tint.ontransitionend = ({ propertyName, elapsedTime }) => {
      tint.dataset.transition = `${propertyName} ${elapsedTime}s`;
    };
  });

  await spinWheel(page);

  await expect(page.getByTestId('screen-tint')).toHaveAttribute(
    'data-transition',
    'background-color 0.6s',
  );
});

const LABEL_SETS = [
  ...buildList(3, (index) => DIFFICULT_LABELS.slice(2 * index, 2 * index + 2)),
  [...DIFFICULT_LABELS, ...DIFFICULT_LABELS],
];

for (const labels of LABEL_SETS) {
  test(`${labels.length} labels from ${labels[0]} render inside their boxes`, async ({ page }) => {
    const wheel = buildWheel('Labels', labels);
    await launchApp(page, {
      storedData: { wheels: [wheel], settings: { currentWheelId: wheel.id } },
    });

    const overflows = await page.getByTestId('wheel-label').evaluateAll((boxes) =>
      boxes.flatMap((box) =>
        [...box.children].map((line) => {
          line.style.width = 'max-content';
          return line.offsetWidth - box.offsetWidth;
        }),
      ),
    );

    expect(overflows.length).toBeGreaterThanOrEqual(labels.length);
    expect(Math.max(...overflows)).toBeLessThanOrEqual(0);
  });
}

test('acceptance check 12: dark mode applies without a reload', async ({ page }) => {
  await launchApp(page);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByTestId('screen-tint')).toHaveCSS('background-color', 'rgb(35, 29, 65)');
});
