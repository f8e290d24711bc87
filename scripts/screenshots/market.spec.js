import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { defineScene } from './variants';
import { getButton, getField, openTab, pressButton } from '../../test/e2e/support/app';
import { PREVIEW_PORT } from '../../test/e2e/support/ports';
import { buildList } from '../../test/support/builders';

const MARKET_URL_PATTERN = /\/wheels/;

// The most recently added route handles a request.
function fulfillRequests(page, json, status = 200) {
  return page.route(MARKET_URL_PATTERN, (route) => route.fulfill({ json, status }));
}

function suspendRequests(page) {
  return page.route(MARKET_URL_PATTERN, () => {});
}

function buildPageItems(contents) {
  return buildList(20, (index) => ({
    ...contents[index % contents.length],
    objectId: randomUUID(),
    isOwner: index === 1,
  }));
}

defineScene('Market', async ({ page, contents, launchScene, captureScreen }) => {
  const items = buildPageItems(contents);
  const openCard = (index) => page.getByTestId('market-card').nth(index).click();
  await launchScene({ market: PREVIEW_PORT });

  await fulfillRequests(page, {}, 503);
  await openTab(page, 'Market');
  await captureScreen('market-offline');
  await fulfillRequests(page, { items, total: items.length });
  await pressButton(page, 'Retry');
  await captureScreen('market');

  await fulfillRequests(page, items[1]);
  await openCard(1);
  await captureScreen('detail-own');
  await pressButton(page, 'Unpublish');
  await captureScreen('detail-unpublish');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await fulfillRequests(page, { code: 'not_found' }, 404);
  await openCard(2);
  await captureScreen('detail-removed');
  await pressButton(page, 'Back');

  await fulfillRequests(page, {}, 503);
  await openCard(0);
  await captureScreen('detail-offline');
  await fulfillRequests(page, items[0]);
  await pressButton(page, 'Retry');
  await captureScreen('detail');
  await pressButton(page, 'Add to my wheels');
  await captureScreen('detail-added');
});

defineScene('Market lists', async ({ page, contents, launchScene, captureScreen }) => {
  await launchScene({ market: PREVIEW_PORT });
  await suspendRequests(page);
  await openTab(page, 'Market');
  await captureScreen('market-loading');

  await fulfillRequests(page, { items: buildPageItems(contents), total: 21 });
  await page.route(/skip=20/, (route) => route.abort());
  await pressButton(page, 'Most added');
  await expect(async () => {
    await page.getByTestId('market-list').evaluate((list) => (list.scrollTop += 600));
    await expect(getButton(page, 'Retry')).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  await captureScreen('market-page-failed');

  await fulfillRequests(page, { items: [], total: 0 });
  await getField(page, 'Search wheels').fill('zeppelin');
  await page.getByText('No wheels found').waitFor();
  await captureScreen('market-empty');
  await getField(page, 'Search wheels').fill('zeppelin '.repeat(12));
  await captureScreen('market-query-error');
});

defineScene('Publish', async ({ page, contents, launchScene, captureScreen }) => {
  await launchScene({ market: PREVIEW_PORT });
  await openTab(page, 'My Wheels');
  await pressButton(page, `Menu for ${contents[0].name}`);
  await pressButton(page, 'Update in Market');
  await captureScreen('publish-update');
  await pressButton(page, 'Cancel');

  await pressButton(page, `Menu for ${contents[1].name}`);
  await pressButton(page, 'Publish');
  await captureScreen('publish');
  await fulfillRequests(page, { code: 'content_rejected' }, 422);
  await pressButton(page, 'Publish');
  await captureScreen('publish-rejected');
  await suspendRequests(page);
  await pressButton(page, 'Publish');
  await captureScreen('publish-pending');
});
