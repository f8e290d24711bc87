import { expect, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from './support/app';

// The dev entry shows the watch beside the app in a wide window.
test.use({ viewport: { width: 1100, height: 700 } });

test('acceptance check 11: a watch result shows once, with its icon', async ({ page }) => {
  await launchApp(page);
  await page.getByTestId('watch-spin').waitFor();
  await page.getByRole('switch', { name: 'Reachable' }).uncheck();
  await pressButton(page, 'Turn the crown');
  await page.getByText('1 waiting to sync').waitFor();

  await page.getByRole('switch', { name: 'Reachable' }).check();
  await page.getByText('1 waiting to sync').waitFor({ state: 'detached' });
  await openTab(page, 'History');

  const label = await page.getByTestId('watch-result-label').textContent();
  await expect(page.getByTestId('history-entry')).toHaveText([new RegExp(`^${label}`)]);
  await expect(page.getByTestId('watch-icon')).toBeVisible();
});
