const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./test/e2e/support/chromium');
const { MARKET_PORT, PREVIEW_PORT } = require('./test/e2e/support/ports');

const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  // Software WebGL is slow on a small CI machine.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
  },
  webServer: [
    {
      command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      cwd: __dirname,
    },
    {
      command: `poetry -C server run python ../dev/run_test_server.py --port ${MARKET_PORT} --cors-origin ${PREVIEW_URL}`,
      url: `http://127.0.0.1:${MARKET_PORT}/health`,
      cwd: __dirname,
      // The server drops its database on this signal.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
  ],
});
