import { memo, useDeferredValue } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import { getThumbnailUri, isThumbnailCached } from './thumbnailCache';
import { listOptionColors } from '../../domain/wheel';

export const WheelThumbnail = memo(function WheelThumbnail({ options, size }) {
  const colors = listOptionColors(options);
  const pixelSize = PixelRatio.getPixelSizeForLayoutSize(size);
  const style = { width: size, height: size };
  // Drawing takes milliseconds, so it waits for a later render, which touches can interrupt.
  const isReady = useDeferredValue(true, isThumbnailCached(colors, pixelSize));
  if (!isReady) return <View style={style} />;
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      fadeDuration={0}
      source={{ uri: getThumbnailUri(colors, pixelSize) }}
      style={style}
    />
  );
});
