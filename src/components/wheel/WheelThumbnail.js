import { memo } from 'react';
import { Image, PixelRatio } from 'react-native';

import { getThumbnailUri } from './thumbnailCache';
import { listOptionColors } from '../../domain/wheel';

export const WheelThumbnail = memo(function WheelThumbnail({ options, size }) {
  const pixelSize = PixelRatio.getPixelSizeForLayoutSize(size);
  return (
    <Image
      testID="wheel-thumbnail"
      aria-hidden
      accessibilityIgnoresInvertColors
      fadeDuration={0}
      source={{ uri: getThumbnailUri(listOptionColors(options), pixelSize) }}
      style={{ width: size, height: size }}
    />
  );
});
