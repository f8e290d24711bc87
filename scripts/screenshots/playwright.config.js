const { defineConfig } = require('@playwright/test');

const testConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...testConfig,
  testDir: '.',
  timeout: 300_000,
  use: { ...testConfig.use, deviceScaleFactor: 2, actionTimeout: 30_000 },
  // Market responses are intercepted, so only the preview's server is needed.
  webServer: testConfig.webServer[0],
});
