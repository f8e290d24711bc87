import { defineScene } from './variants';
import { getField, openTab, pressButton, swipeRow } from '../../test/e2e/support/app';

defineScene('My Wheels', async ({ page, contents, launchScene, captureScreen }) => {
  await launchScene();
  await openTab(page, 'My Wheels');
  await captureScreen('wheels');
  await swipeRow(page, page.getByTestId('wheel-row').nth(1));
  await captureScreen('wheels-swiped');
  await pressButton(page, 'Delete');
  await captureScreen('wheels-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, `Menu for ${contents[0].name}`);
  await captureScreen('wheels-menu');
  await pressButton(page, 'Duplicate');
  await captureScreen('wheels-duplicated');
});

defineScene('Wheel Editor', async ({ page, contents, launchScene, captureScreen }) => {
  await launchScene();
  await openTab(page, 'My Wheels');
  await pressButton(page, 'New wheel');
  await captureScreen('editor-new');
  await pressButton(page, 'Save');
  await captureScreen('editor-errors');
  await pressButton(page, 'Back');

  await page.getByTestId('wheel-row').nth(1).click();
  await captureScreen('editor');
  await getField(page, 'Option 3').fill(contents[0].options[0].label);
  await page.waitForTimeout(600);
  await swipeRow(page, page.getByTestId('option-row').nth(1));
  await captureScreen('editor-warning');
  await pressButton(page, 'Color of option 1');
  await captureScreen('editor-picker');
  await getField(page, 'Hex color').fill('#FF88');
  await captureScreen('editor-picker-error');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await captureScreen('editor-discard');
});
