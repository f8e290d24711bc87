import { defineScene } from './variants';
import { openTab, pressButton, seedStorage, swipeRow } from '../../test/e2e/support/app';

defineScene('Spin', async ({ page, launchScene, captureScreen }) => {
  await launchScene();
  await captureScreen('spin');
  await pressButton(page, /switch wheel$/);
  await captureScreen('spin-switcher');
  await page.getByLabel('Dismiss').click({ position: { x: 5, y: 5 } });
  await page.getByTestId('spin-button').click();
  await pressButton(page, /switch wheel$/);
  await captureScreen('spin-running');
  await page.getByTestId('reveal-card').waitFor();
  await captureScreen('spin-confetti');
  await page.getByTestId('confetti').waitFor({ state: 'detached' });
  await captureScreen('spin-result');
});

defineScene('History and Settings', async ({ page, launchScene, captureScreen }) => {
  await launchScene();
  await openTab(page, 'History');
  await captureScreen('history');
  await swipeRow(page, page.getByTestId('history-entry').nth(1));
  await captureScreen('history-swiped');
  await pressButton(page, 'Delete');
  await captureScreen('history-undo');
  await pressButton(page, 'Clear all');
  await captureScreen('history-clear');
  await pressButton(page, 'Clear all');
  await captureScreen('history-empty');
  await openTab(page, 'Settings');
  await captureScreen('settings');
  await pressButton(page, /^About data/);
  await captureScreen('settings-about');
});

defineScene('Damaged data and a failed write', async ({ page, captureScreen }) => {
  await seedStorage(page, { 'huespin:history': '{' });
  await page.goto('/');
  await page.getByText('Some data couldn’t be read').waitFor();
  await captureScreen('storage-damaged');
  await pressButton(page, 'Continue');
  await openTab(page, 'My Wheels');
  await captureScreen('wheels-first');
  await pressButton(page, 'New wheel');
  await pressButton(page, 'Color of option 1');
  await captureScreen('editor-picker-first');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await captureScreen('storage-write-failed');
});

defineScene('A failed read', async ({ page, captureScreen }) => {
  await seedStorage(page, { 'huespin:history': '{"version":999,"state":{}}' });
  await page.goto('/');
  await page.getByText('Couldn’t open your wheels').waitFor();
  await captureScreen('storage-read-failed');
});

defineScene('A render error', async ({ page, launchScene, captureScreen }) => {
  await launchScene();
  await page.evaluate(() => {
    Intl.DateTimeFormat = undefined;
  });
  await openTab(page, 'History');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('render-error');
});
