import { Circle, RadialGradient } from '@shopify/react-native-skia';
import { clamp, interpolate, useDerivedValue } from 'react-native-reanimated';

import { applyOpacity } from '../../domain/color';

const RING_DURATION_MS = 680;
const GLOW_KEYFRAMES_MS = [0, 160, 900];
// Lengths are fractions of the wheel's radius. Later rings travel less, so they stay apart.
const RINGS = [
  { delayMs: 0, distance: 0.72 },
  { delayMs: 110, distance: 0.5 },
  { delayMs: 220, distance: 0.28 },
];
const START_STROKE_WIDTH = 0.075;
const GLOW_RADIUS = 1.5;

function Ring({ elapsedMs, delayMs, distance, center, radius, colorHex }) {
  const progress = useDerivedValue(() =>
    clamp((elapsedMs.get() - delayMs) / RING_DURATION_MS, 0, 1),
  );
  const strokeWidth = useDerivedValue(() => 1 + radius * START_STROKE_WIDTH * (1 - progress.get()));
  const opacity = useDerivedValue(() => 0.9 * (1 - progress.get()));
  // At progress 0 the ring is hidden behind the bezel.
  const ringRadius = useDerivedValue(() => {
    const easedProgress = 1 - (1 - progress.get()) ** 2;
    return radius * (1 - START_STROKE_WIDTH + (START_STROKE_WIDTH + distance) * easedProgress);
  });
  return (
    <Circle
      c={center}
      r={ringRadius}
      color={colorHex}
      opacity={opacity}
      style="stroke"
      strokeWidth={strokeWidth}
    />
  );
}

function Glow({ elapsedMs, center, radius, colorHex }) {
  const opacity = useDerivedValue(() =>
    interpolate(elapsedMs.get(), GLOW_KEYFRAMES_MS, [0, 0.45, 0], 'clamp'),
  );
  return (
    <Circle c={center} r={radius * GLOW_RADIUS} opacity={opacity}>
      <RadialGradient
        c={center}
        r={radius * GLOW_RADIUS}
        colors={[colorHex, applyOpacity(colorHex, 0)]}
        positions={[0.6, 1]}
      />
    </Circle>
  );
}

export function RingBurst(burstProps) {
  return (
    <>
      <Glow {...burstProps} />
      {RINGS.map((ring) => (
        <Ring key={ring.delayMs} {...ring} {...burstProps} />
      ))}
    </>
  );
}
