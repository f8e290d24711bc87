import { expect, test } from '@playwright/test';

import { buildHistory } from '../support/builders';
import { launchApp, openTab, pressButton, swipeRow } from './support/app';

test('acceptance check 8: swipe delete persists after a relaunch', async ({ page }) => {
  await launchApp(page, { storedData: { history: buildHistory(3) } });
  await openTab(page, 'History');

  await swipeRow(page, page.getByTestId('history-entry').nth(1));
  await pressButton(page, 'Delete');
  await page.reload();
  await openTab(page, 'History');

  await expect(page.getByTestId('history-entry')).toHaveText([/Result 1/, /Result 3/]);
});
