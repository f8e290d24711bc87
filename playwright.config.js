const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./test/e2e/support/chromium');
const { PREVIEW_PORT } = require('./test/e2e/support/ports');

module.exports = defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  // Software WebGL is slow on a small CI machine.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
  },
  webServer: [
    {
      command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
    },
  ],
});
