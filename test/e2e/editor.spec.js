import { expect, test } from '@playwright/test';

import { buildWheel } from '../support/builders';
import {
  dragFinger,
  getButton,
  getCenter,
  getField,
  launchApp,
  openTab,
  pressButton,
  swipeRow,
} from './support/app';

async function openEditor(page) {
  const wheel = buildWheel('Letters', ['A', 'B', 'C']);
  await launchApp(page, {
    storedData: { wheels: [wheel], settings: { currentWheelId: wheel.id } },
  });
  await openTab(page, 'My Wheels');
  await pressButton(page, /^Letters, /);
}

test('acceptance check 5: reorder by dragging C to the top', async ({ page }) => {
  await openEditor(page);

  const handleCenter = await getCenter(getButton(page, 'Reorder option 3'));
  await dragFinger(page, handleCenter, { deltaY: -140, holdMs: 300 });
  await expect(getField(page, 'Option 1')).toHaveValue('C');
  await pressButton(page, 'Save');
  await openTab(page, 'Spin');

  await expect(page.getByTestId('wheel-label')).toHaveText(['C', 'A', 'B']);
});

test('a swipe reveals the button that removes an option', async ({ page }) => {
  await openEditor(page);

  await swipeRow(page, page.getByTestId('option-row').nth(1));
  await pressButton(page, 'Remove');

  await expect(page.getByTestId('draft-preview').getByTestId('wheel-label')).toHaveText(['A', 'C']);
});

test('a wheel of six options is typed without leaving the keyboard', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'My Wheels');
  await pressButton(page, 'New wheel');
  await expect(getField(page, 'Wheel name')).toBeFocused();

  await page.keyboard.type('Dinner\nPizza\nSushi\nTacos\nCurry\nSalad\nPasta');
  await pressButton(page, 'Save');
  await pressButton(page, 'Spin it');

  await expect(page.getByTestId('spin-wheel')).toHaveAccessibleName(
    'Dinner wheel: Pizza, Sushi, Tacos, Curry, Salad, Pasta',
  );
});
