import { Atlas, useColorBuffer, useRectBuffer, useRSXformBuffer } from '@shopify/react-native-skia';
import { useState } from 'react';

import {
  createParticles,
  PARTICLE_COUNT,
  writeParticleColor,
  writeParticleSprite,
  writeParticleTransform,
} from './confettiParticles';
import { getSpriteSheet } from './confettiSprites';

/** Every particle in one Atlas draw. The three buffers are rewritten in place on the UI thread. */
export function Confetti({ elapsedMs, center, radius, resultHex, wheelColors }) {
  const [particles] = useState(() =>
    createParticles({ center, radius, resultHex, wheelColors, random: Math.random }),
  );
  const transforms = useRSXformBuffer(PARTICLE_COUNT, (transform, index) => {
    'worklet';
    writeParticleTransform(transform, particles[index], elapsedMs.get());
  });
  const sprites = useRectBuffer(PARTICLE_COUNT, (rect, index) => {
    'worklet';
    writeParticleSprite(rect, particles[index], elapsedMs.get());
  });
  const colors = useColorBuffer(PARTICLE_COUNT, (color, index) => {
    'worklet';
    writeParticleColor(color, particles[index], elapsedMs.get());
  });
  return (
    <Atlas
      image={getSpriteSheet()}
      sprites={sprites}
      transforms={transforms}
      colors={colors}
      colorBlendMode="modulate"
    />
  );
}
