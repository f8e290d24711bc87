const which = require('which');

/** Playwright options for the installed Chromium: CHROMIUM_PATH, or `chromium` on PATH. */
exports.launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // Skia needs WebGL, which a machine without a GPU provides only in software.
  args: ['--enable-unsafe-swiftshader'],
};
