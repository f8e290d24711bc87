import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createMarketClient } from '../../src/services/marketClient';
import { buildContent, buildWheel } from '../support/builders';
import { getField, launchApp, openTab, pressButton } from './support/app';
import { MARKET_PORT } from './support/ports';

async function searchMarket(page, query) {
  await launchApp(page, { market: MARKET_PORT });
  await openTab(page, 'Market');
  await getField(page, 'Search wheels').fill(query);
  await page.keyboard.press('Enter');
}

test('acceptance check 10: publish and import between two devices', async ({ page, browser }) => {
  const wheels = [buildWheel('Café night', ['Pizza 🍕', '寿司'])];
  await launchApp(page, { market: MARKET_PORT, storedData: { wheels } });
  await openTab(page, 'My Wheels');
  await pressButton(page, 'Menu for Café night');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish');
  await page.getByText('Published to the Market').waitFor();

  const secondPage = await (await browser.newContext()).newPage();
  await searchMarket(secondPage, 'cafe');
  await pressButton(secondPage, /^Café night, /);
  await pressButton(secondPage, 'Add to my wheels');

  await expect(secondPage.getByText('2 options · Added 1 time')).toBeVisible();
  const storedText = await secondPage.evaluate(() => localStorage['huespin:wheels']);
  expect(JSON.parse(storedText).state.wheels[1].options).toMatchObject([
    { label: 'Pizza 🍕', colorHex: '#FF6B6B' },
    { label: '寿司', colorHex: '#FF9F43' },
  ]);
});

test('acceptance check 9: offline market shows the connection banner', async ({ page }) => {
  await launchApp(page, { market: MARKET_PORT });
  await page.context().setOffline(true);

  await openTab(page, 'Market');

  await expect(page.getByText('Market needs a connection')).toBeVisible();
});

test('at most 60 cards are mounted after 25 pages', async ({ page }) => {
  const client = createMarketClient(`http://127.0.0.1:${MARKET_PORT}`);
  for (let index = 0; index < 500; index += 1) {
    await client.publishWheel(randomUUID(), buildContent(`Paged ${index}`), 'key');
  }
  await searchMarket(page, 'paged');

  await expect(async () => {
    await page.getByTestId('market-list').evaluate((list) => (list.scrollTop += 1500));
    expect(await page.getByText('Paged 0', { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [30] });

  expect(await page.getByTestId('market-card').count()).toBeLessThanOrEqual(60);
});
