import { Skia } from '@shopify/react-native-skia';

import {
  createParticles,
  writeParticleColor,
  writeParticleSprite,
  writeParticleTransform,
} from '../../src/components/effects/confettiParticles';
import { getSpriteSheet } from '../../src/components/effects/confettiSprites';
import { buildList } from '../support/builders';
import { createSeededRandom } from '../support/environment';

const particles = createParticles({
  center: { x: 200, y: 400 },
  radius: 170,
  resultHex: '#FF8800',
  wheelColors: ['#111111', '#222222'],
  random: createSeededRandom(3),
});

function getTransform(particle, elapsedMs) {
  const transform = Skia.RSXform(1, 0, 0, 0);
  writeParticleTransform(transform, particle, elapsedMs);
  return transform;
}

function getSprite(particle, elapsedMs) {
  const rect = Skia.XYWHRect(0, 0, 0, 0);
  writeParticleSprite(rect, particle, elapsedMs);
  return rect;
}

function getAlpha(particle, elapsedMs) {
  const color = Skia.Color('black');
  writeParticleColor(color, particle, elapsedMs);
  return color[3];
}

function getMeanY(elapsedMs) {
  return particles.reduce((sum, particle) => sum + getTransform(particle, elapsedMs).ty, 0) / 160;
}

it('gives 64 of 160 particles the result color', () => {
  expect(particles).toHaveLength(160);
  expect(particles.filter(({ red }) => red === 1)).toHaveLength(64);
});

it('uses three shapes', () => {
  expect(new Set(particles.map((particle) => getSprite(particle, 0).y)).size).toBe(3);
});

it('shows nothing before 60 ms', () => {
  expect(particles.filter((particle) => getTransform(particle, 59).scos !== 0)).toEqual([]);
});

it('bursts upward', () => {
  expect(getMeanY(500)).toBeLessThan(300);
});

it('falls below its origin', () => {
  expect(getMeanY(2400)).toBeGreaterThan(450);
});

it.each([
  [1000, 1],
  [2600, 0],
])('at %d ms has alpha %d', (elapsedMs, expectedAlpha) => {
  const alphas = particles.map((particle) => getAlpha(particle, elapsedMs));

  expect(new Set(alphas)).toEqual(new Set([expectedAlpha]));
});

it('tumbles across exactly the width of the sprite sheet', () => {
  const sprites = buildList(160, (frameIndex) => getSprite(particles[0], frameIndex * 16));

  expect(Math.min(...sprites.map(({ x }) => x))).toBe(0);
  expect(Math.max(...sprites.map(({ x, width }) => x + width))).toBe(getSpriteSheet().width());
});
