import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoPreview } from '@/hooks/use-photo-previews';

/** Decoding takes time for each pixel, and more pixels would show no more detail. */
const DECODED_EDGE_PIXELS = 32;

interface PhotoPlaceholderProps {
  preview: PhotoPreview;
  contentFit?: ImageContentFit;
}

/** Fills its parent with a blur of the photo, in the photo's proportions. It needs no network. */
export function PhotoPlaceholder({ preview, contentFit }: PhotoPlaceholderProps): ReactElement {
  const { blurhash, width, height } = preview;
  // Rounding down keeps the placeholder from showing beside a photo that is not cropped.
  const scaleEdge = (pixels: number): number =>
    Math.max(1, Math.floor((pixels * DECODED_EDGE_PIXELS) / Math.max(width, height)));
  return (
    <Image
      testID="placeholder-image"
      source={{ blurhash, width: scaleEdge(width), height: scaleEdge(height) }}
      contentFit={contentFit}
      cachePolicy="memory"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
