import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';

/** A square canvas with its origin at the center. It redraws only when `draw` or `size` changes. */
export const CenteredCanvas = memo(function CenteredCanvas({ size, draw }) {
  const picture = createPicture(
    (canvas) => {
      canvas.translate(size / 2, size / 2);
      draw(canvas);
    },
    { width: size, height: size },
  );
  return (
    <Canvas style={{ width: size, height: size }}>
      <Picture picture={picture} />
    </Canvas>
  );
});
