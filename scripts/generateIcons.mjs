// Renders the app icons and splash images in assets/ with Chromium.
import { chromium } from '@playwright/test';

import { launchOptions } from '../test/e2e/support/chromium.js';

const IMAGE_SIZE = 1024;
const COLORS = [
  '#FF6B6B',
  '#FF9F43',
  '#FFD43B',
  '#4CD7A0',
  '#2CC4DB',
  '#3B63E8',
  '#7950F2',
  '#F783B8',
];
// The wheel has radius 100. This is the 45° sector at the top, with radius 90.
const SEGMENT_PATH = 'M0 0L-34.44 -83.15A90 90 0 0 1 34.44 -83.15Z';
const POINTER = `d="M-5.6 -5H5.6Q9.8 -5 8.1 -1.1L1.7 13.4Q0 16 -1.7 13.4L-8.1 -1.1Q-9.8 -5 -5.6 -5Z"
  transform="translate(0 -100) scale(2)" stroke-width="4.4" stroke-linejoin="round" paint-order="stroke"`;

const LIGHT = { bezel: '#FFFFFF', pointer: '#1C1F27', hub: '#7950F2', segments: COLORS };
const DARK = { bezel: '#3A3456', pointer: '#F4F5F8', hub: '#9775FA', segments: COLORS };
const MASK = { bezel: '#000', pointer: '#FFF', hub: '#FFF', segments: COLORS.map(() => '#FFF') };

function drawWheel({ bezel, pointer, hub, segments }) {
  const segmentPaths = segments.map(
    (color, index) =>
      `<path d="${SEGMENT_PATH}" transform="rotate(${index * 45})" fill="${color}" stroke="${bezel}" stroke-width="2.6"/>`,
  );
  return `<circle r="100" fill="${bezel}"/>${segmentPaths.join('')}
    <circle r="21" fill="${bezel}"/><circle r="9" fill="${hub}"/>
    <path ${POINTER} fill="${pointer}" stroke="${bezel}"/>`;
}

const MONOCHROME_WHEEL = `<mask id="wheel">${drawWheel(MASK)}</mask>
  <circle r="130" fill="#FFF" mask="url(#wheel)"/>`;
const VIOLET_BACKGROUND = 'radial-gradient(circle at 50% 20%, #4A2FB0, #22144F)';

// `extent` is half the image's width in wheel units. Android crops adaptive icons to 61%.
const IMAGES = [
  { name: 'icon', artwork: drawWheel(LIGHT), extent: 136, background: VIOLET_BACKGROUND },
  { name: 'icon-dark', artwork: drawWheel(DARK), extent: 136 },
  { name: 'adaptive-icon', artwork: drawWheel(LIGHT), extent: 196 },
  { name: 'adaptive-icon-monochrome', artwork: MONOCHROME_WHEEL, extent: 196 },
  { name: 'splash', artwork: drawWheel(LIGHT), extent: 122 },
  { name: 'splash-dark', artwork: drawWheel(DARK), extent: 122 },
];

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const { name, artwork, extent, background = 'none' } of IMAGES) {
  await page.setContent(`<body style="margin: 0; background: ${background}">
    <svg style="display: block" viewBox="${-extent} ${-extent - 4} ${2 * extent} ${2 * extent}">${artwork}</svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
