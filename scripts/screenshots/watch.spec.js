import { test } from '@playwright/test';

import { LONGEST_CONTENTS } from './variants';
import { LUCKY_COLOR_CONTENT } from '../../src/domain/wheel';
import { launchApp, pressButton, seedStorage } from '../../test/e2e/support/app';
import { buildWheelFrom } from '../../test/support/builders';

const WATCH_VARIANTS = [
  { name: 'round', content: LUCKY_COLOR_CONTENT, isRound: true, isSmall: false },
  { name: 'small-round', content: LONGEST_CONTENTS[0], isRound: true, isSmall: true },
  { name: 'small-square', content: LONGEST_CONTENTS[1], isRound: false, isSmall: true },
];

test.use({ viewport: { width: 1100, height: 700 } });

for (const { name, content, isRound, isSmall } of WATCH_VARIANTS) {
  test(`Watch, ${name}`, async ({ page }) => {
    const setSwitch = (label, isOn) => page.getByRole('switch', { name: label }).setChecked(isOn);
    async function captureWatch(stateName) {
      await page.waitForTimeout(1000);
      const path = `screenshots/watch/${name}-${stateName}.png`;
      await page.getByTestId('watch-case').screenshot({ path });
    }

    const wheel = buildWheelFrom(content);
    await launchApp(page, {
      storedData: { wheels: [wheel], settings: { currentWheelId: wheel.id } },
    });
    await setSwitch('Round screen', isRound);
    await setSwitch('Small screen', isSmall);
    await captureWatch('wheel');

    await setSwitch('Reachable', false);
    await pressButton(page, 'Turn the crown');
    await page.getByTestId('watch-result').waitFor();
    await captureWatch('result');
    await setSwitch('Paired', false);
    await captureWatch('unpaired');
    await setSwitch('Paired', true);
    await captureWatch('waiting');
  });
}

for (const [stateName, storedText] of [
  ['damaged', '{'],
  ['read-failed', '{"version":999,"state":{}}'],
]) {
  test(`Watch, storage ${stateName}`, async ({ page }) => {
    await seedStorage(page, { 'huespin-watch:outbox': storedText });
    await launchApp(page);
    await page.getByRole('switch', { name: 'Small screen' }).check();
    const path = `screenshots/watch/storage-${stateName}.png`;
    await page.getByTestId('watch-case').screenshot({ path });
  });
}
