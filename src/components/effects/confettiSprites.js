import { Skia } from '@shopify/react-native-skia';

import { SHAPE_COUNT, SPRITE_SIZE, TUMBLE_FRAME_COUNT } from './confettiParticles';
import { createPaint } from '../wheel/drawWheel';

const EDGE_ON_SCALE = 0.2;

// Rounded rectangles, in sprite pixels: a paper square, a disc and a streamer.
const SHAPES = [
  { width: 34, height: 28, cornerRadius: 5 },
  { width: 28, height: 28, cornerRadius: 14 },
  { width: 15, height: 52, cornerRadius: 7.5 },
];

let cachedSpriteSheet = null;

function renderSpriteSheet() {
  const surface = Skia.Surface.Make(TUMBLE_FRAME_COUNT * SPRITE_SIZE, SHAPE_COUNT * SPRITE_SIZE);
  const canvas = surface.getCanvas();
  const paint = createPaint('#FFFFFF');
  canvas.clear(Skia.Color('transparent'));
  SHAPES.forEach(({ width, height, cornerRadius }, row) => {
    const bounds = Skia.XYWHRect(-width / 2, -height / 2, width, height);
    for (let column = 0; column < TUMBLE_FRAME_COUNT; column += 1) {
      const tumbleAmount = column / (TUMBLE_FRAME_COUNT - 1);
      canvas.save();
      canvas.translate((column + 0.5) * SPRITE_SIZE, (row + 0.5) * SPRITE_SIZE);
      canvas.scale(1, 1 - (1 - EDGE_ON_SCALE) * tumbleAmount);
      canvas.drawRRect(Skia.RRectXY(bounds, cornerRadius, cornerRadius), paint);
      canvas.restore();
    }
  });
  return surface.makeImageSnapshot();
}

/** Returns white sprites. An Atlas scales uniformly, so each step of a tumble is its own sprite. */
export function getSpriteSheet() {
  cachedSpriteSheet ??= renderSpriteSheet();
  return cachedSpriteSheet;
}
