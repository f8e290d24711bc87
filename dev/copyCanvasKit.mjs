// The browser preview runs Skia as WebAssembly, which Expo serves from dev/public.
import { copyFileSync } from 'node:fs';

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  copyFileSync(
    new URL(`../node_modules/canvaskit-wasm/bin/full/${fileName}`, import.meta.url),
    new URL(`public/${fileName}`, import.meta.url),
  );
}
