// A particle's state is a closed-form function of elapsed time, so every frame rate shows the same
// motion. The write* functions run for each particle on each frame and must not allocate.
import { colord } from 'colord';

import { sampleInteger, sampleNumber } from '../../domain/random';

export const PARTICLE_COUNT = 160;
export const CONFETTI_END_MS = 2600;

// The sprite sheet has a row for each shape, and a column for each step from face-on to edge-on.
export const SHAPE_COUNT = 3;
export const TUMBLE_FRAME_COUNT = 12;
export const SPRITE_SIZE = 56;

const CONFETTI_START_MS = 60;
const MAX_LAUNCH_DELAY_MS = 90;
const GROW_DURATION_MS = 90;
const FADE_DURATION_MS = 550;
const RESULT_COLOR_SHARE = 0.4;
const MAX_LAUNCH_RADIANS = 1.7;
const UPWARD_STRETCH = 1.9;
const EDGE_ON_BRIGHTNESS = 0.8;

/** `center` and `radius` describe the wheel, in points. Distances scale with `radius`. */
export function createParticles({ center, radius, resultHex, wheelColors, random }) {
  return Array.from({ length: PARTICLE_COUNT }, (_, index) => {
    // The result color takes the last indexes, which are drawn on top.
    const hasResultColor = index >= PARTICLE_COUNT * (1 - RESULT_COLOR_SHARE);
    const colorHex = hasResultColor ? resultHex : wheelColors[index % wheelColors.length];
    const { r, g, b } = colord(colorHex).toRgb();
    const launchRadians = sampleNumber(random, -MAX_LAUNCH_RADIANS, MAX_LAUNCH_RADIANS);
    // The square root spreads particles evenly over the area of the burst.
    const launchDistance = radius * (0.25 + 0.95 * Math.sqrt(random()));
    // Larger particles read as nearer, so they also fall faster.
    const depthScale = sampleNumber(random, 0.7, 1.3);
    return {
      red: r / 255,
      green: g / 255,
      blue: b / 255,
      shapeIndex: sampleInteger(random, 0, SHAPE_COUNT - 1),
      scale: (depthScale * (10 + radius * 0.045)) / SPRITE_SIZE,
      startMs: CONFETTI_START_MS + sampleNumber(random, 0, MAX_LAUNCH_DELAY_MS),
      endMs: CONFETTI_END_MS - sampleNumber(random, 0, 450),
      originX: center.x,
      originY: center.y,
      launchX: Math.sin(launchRadians) * launchDistance,
      launchY: -Math.cos(launchRadians) * launchDistance * UPWARD_STRETCH,
      dragPerSecond: sampleNumber(random, 5, 7),
      fallPerSecond: radius * depthScale * sampleNumber(random, 0.7, 1.1),
      swayDistance: radius * sampleNumber(random, 0.03, 0.09),
      swayRadiansPerSecond: sampleNumber(random, 3, 6),
      spinRadiansPerSecond: sampleNumber(random, -6, 6),
      tumbleRadiansPerSecond: sampleNumber(random, 4, 10),
      phaseRadians: sampleNumber(random, 0, 2 * Math.PI),
    };
  });
}

function clampToUnit(value) {
  'worklet';
  return Math.min(1, Math.max(0, value));
}

/** Returns 0 while the particle faces the viewer and 1 while it is edge-on. */
function getTumbleAmount(particle, elapsedMs) {
  'worklet';
  const radians = particle.phaseRadians + (particle.tumbleRadiansPerSecond * elapsedMs) / 1000;
  return 1 - Math.abs(Math.cos(radians));
}

/** Writes position, rotation and scale into the SkRSXform `transform`. */
export function writeParticleTransform(transform, particle, elapsedMs) {
  'worklet';
  const ageMs = Math.max(0, elapsedMs - particle.startMs);
  const seconds = ageMs / 1000;
  // Linear drag: the launch velocity decays while the fall approaches terminal velocity.
  const launchProgress = 1 - Math.exp(-particle.dragPerSecond * seconds);
  const fall = particle.fallPerSecond * (seconds - launchProgress / particle.dragPerSecond);
  const sway =
    particle.swayDistance *
    Math.sin(particle.phaseRadians + particle.swayRadiansPerSecond * seconds);
  const x = particle.originX + (particle.launchX + sway) * launchProgress;
  const y = particle.originY + particle.launchY * launchProgress + fall;

  const radians = particle.phaseRadians + particle.spinRadiansPerSecond * seconds;
  const scale = particle.scale * clampToUnit(ageMs / GROW_DURATION_MS);
  const scaledCos = scale * Math.cos(radians);
  const scaledSin = scale * Math.sin(radians);
  // An RSXform rotates about the sprite's corner; the offsets move the pivot to its center.
  transform.set(
    scaledCos,
    scaledSin,
    x - ((scaledCos - scaledSin) * SPRITE_SIZE) / 2,
    y - ((scaledSin + scaledCos) * SPRITE_SIZE) / 2,
  );
}

/** Writes the particle's cell of the sprite sheet into the SkRect `rect`. */
export function writeParticleSprite(rect, particle, elapsedMs) {
  'worklet';
  const column = Math.round(getTumbleAmount(particle, elapsedMs) * (TUMBLE_FRAME_COUNT - 1));
  rect.setXYWH(column * SPRITE_SIZE, particle.shapeIndex * SPRITE_SIZE, SPRITE_SIZE, SPRITE_SIZE);
}

/** Writes red, green, blue and alpha, each from 0 to 1, into the SkColor `color`. */
export function writeParticleColor(color, particle, elapsedMs) {
  'worklet';
  const brightness = 1 - (1 - EDGE_ON_BRIGHTNESS) * getTumbleAmount(particle, elapsedMs);
  color[0] = particle.red * brightness;
  color[1] = particle.green * brightness;
  color[2] = particle.blue * brightness;
  color[3] = clampToUnit((particle.endMs - elapsedMs) / FADE_DURATION_MS);
}
