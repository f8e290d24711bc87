import { randomUUID } from 'node:crypto';

import { defineScene } from './variants';
import { getField, openTab, pressButton } from '../../test/e2e/support/app';
import { PREVIEW_PORT } from '../../test/e2e/support/ports';

const MARKET_URL_PATTERN = /\/wheels/;

// The most recently added route handles a request.
function answerRequests(page, json, status = 200) {
  return page.route(MARKET_URL_PATTERN, (route) => route.fulfill({ json, status }));
}

function stallRequests(page) {
  return page.route(MARKET_URL_PATTERN, () => {});
}

defineScene('Market', async ({ page, contents, launchScene, captureScreen }) => {
  const items = contents
    .slice(0, 20)
    .map((content, index) => ({ ...content, objectId: randomUUID(), isOwner: index === 1 }));
  const openCard = (index) => page.getByTestId('market-card').nth(index).click();
  await launchScene({ market: PREVIEW_PORT });

  await answerRequests(page, {}, 503);
  await openTab(page, 'Market');
  await captureScreen('market-offline');
  await answerRequests(page, { items, total: items.length });
  await pressButton(page, 'Retry');
  await captureScreen('market');

  await answerRequests(page, items[1]);
  await openCard(1);
  await captureScreen('detail-own');
  await pressButton(page, 'Unpublish');
  await captureScreen('detail-unpublish');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await answerRequests(page, { code: 'not_found' }, 404);
  await openCard(2);
  await captureScreen('detail-removed');
  await pressButton(page, 'Back');

  await answerRequests(page, {}, 503);
  await openCard(0);
  await captureScreen('detail-offline');
  await answerRequests(page, items[0]);
  await pressButton(page, 'Retry');
  await captureScreen('detail');
  await pressButton(page, 'Add to my wheels');
  await captureScreen('detail-added');
});

defineScene('Market lists', async ({ page, contents, launchScene, captureScreen }) => {
  await launchScene({ market: PREVIEW_PORT });
  await stallRequests(page);
  await openTab(page, 'Market');
  await captureScreen('market-loading');

  const items = [{ ...contents[0], objectId: randomUUID(), isOwner: false }];
  await answerRequests(page, { items, total: 2 });
  await page.route(/skip=1/, (route) => route.abort());
  await pressButton(page, 'Most added');
  await captureScreen('market-page-failed');

  await answerRequests(page, { items: [], total: 0 });
  await getField(page, 'Search wheels').fill('zeppelin');
  await page.getByText('No wheels found').waitFor();
  await captureScreen('market-empty');
});

defineScene('Publish', async ({ page, contents, launchScene, captureScreen }) => {
  await launchScene({ market: PREVIEW_PORT });
  await openTab(page, 'My Wheels');
  await pressButton(page, `Menu for ${contents[1].name}`);
  await pressButton(page, 'Publish');
  await captureScreen('publish');
  await answerRequests(page, { code: 'content_rejected' }, 422);
  await pressButton(page, 'Publish');
  await captureScreen('publish-rejected');
  await stallRequests(page);
  await pressButton(page, 'Publish');
  await captureScreen('publish-pending');
});
