// The browser preview needs Skia as WebAssembly, and Android's system font so that text has a
// phone's width. Expo serves both from dev/public.
import { copyFileSync } from 'node:fs';
import { basename } from 'node:path';

const PACKAGE_FILE_PATHS = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  '@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2',
];

for (const filePath of PACKAGE_FILE_PATHS) {
  copyFileSync(
    new URL(`../node_modules/${filePath}`, import.meta.url),
    new URL(`public/${basename(filePath)}`, import.meta.url),
  );
}
