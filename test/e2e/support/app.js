// Drives the browser preview as a user does.
import { buildStoredTexts } from '../../support/builders';

/**
 * Opens the app. `storedData` is the argument of buildStoredTexts; a reload keeps later changes.
 * `market` is 'fake' or the port of a server.
 */
export async function launchApp(page, { storedData, market = 'fake' } = {}) {
  // An uncaught error in the page fails the test.
  page.on('pageerror', (error) => {
    throw error;
  });
  if (storedData) await seedStorage(page, buildStoredTexts(storedData));
  await page.goto(`/?market=${market}`);
  await page.getByTestId('spin-wheel').waitFor();
  await page.evaluate(() => document.fonts.ready);
}

export async function seedStorage(page, storedTexts) {
  await page.addInitScript((textsByKey) => {
    if (localStorage.length === 0) Object.assign(localStorage, textsByKey);
  }, storedTexts);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function spinWheel(page) {
  await page.getByTestId('spin-button').click();
  await page.getByTestId('reveal-card').waitFor();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags one finger from `start` by (deltaX, deltaY) with real touch events. */
export async function dragFinger(page, start, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdMs);
  // Explicit timestamps make the velocity independent of the machine's speed.
  const startSeconds = Date.now() / 1000;
  const sendTouch = (type, step, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: startSeconds + step / 100,
    });
  for (let step = 1; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    await sendTouch('touchMove', step, [
      { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction },
    ]);
  }
  await sendTouch('touchEnd', stepCount, []);
  await session.detach();
}

export async function swipeRow(page, row) {
  await dragFinger(page, await getCenter(row), { deltaX: -130 });
}
