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

function getCacheKey(colors, pixelSize) {
  return `${pixelSize}${colors.join('')}`;
}

export function isThumbnailCached(colors, pixelSize) {
  return thumbnailCache.has(getCacheKey(colors, pixelSize));
}

/** Returns a PNG data URI. Lists show images because each Skia Canvas owns a native surface. */
export function getThumbnailUri(colors, pixelSize) {
  const key = getCacheKey(colors, pixelSize);
  if (!thumbnailCache.has(key)) thumbnailCache.set(key, renderThumbnailUri(colors, pixelSize));
  return thumbnailCache.get(key);
}
