import { Skia } from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';

import { drawThumbnail } from './drawWheel';

export const thumbnailCache = new QuickLRU({ maxSize: 120 });

function renderThumbnailUri(colors, pixelSize) {
  const surface = Skia.Surface.Make(pixelSize, pixelSize);
  const canvas = surface.getCanvas();
  const radius = pixelSize / 2;
  canvas.clear(Skia.Color('transparent'));
  canvas.translate(radius, radius);
  drawThumbnail(canvas, { radius, colors });
  const image = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  surface.dispose();
  return uri;
}

/** Returns a PNG data URI. Lists show images because each Skia Canvas owns a native surface. */
export function getThumbnailUri(colors, pixelSize) {
  const key = `${pixelSize}${colors.join('')}`;
  if (!thumbnailCache.has(key)) thumbnailCache.set(key, renderThumbnailUri(colors, pixelSize));
  return thumbnailCache.get(key);
}
