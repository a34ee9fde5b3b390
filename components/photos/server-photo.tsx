import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { type PhotoPreview, usePhotoPreview } from '@/hooks/use-photo-previews';
import { useImageSource } from '@/hooks/use-photos';
import { useServices } from '@/hooks/use-services';
import type { PhotoSize } from '@/services/api/photo-url';

import { PhotoLayer } from './photo-layer';
import { PhotoPlaceholder } from './photo-placeholder';

export interface PhotoProps {
  photoKey: string;
  size: PhotoSize;
  /** Defaults to `cover`. */
  contentFit?: 'cover' | 'contain';
  /** Defaults to true. A placeholder reads the previews of all photos, which a launch avoids. */
  hasPlaceholder?: boolean;
}

/** Fills its parent from the disk cache or the server, and shows `fallback` if both fail. */
export function ServerImage({
  photoKey,
  size,
  contentFit,
  fallback = null,
}: PhotoProps & { fallback?: ReactElement | null }): ReactElement | null {
  const { device } = useServices();
  const source = useImageSource(photoKey, size);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  useEffect(() => {
    // `device` changes on reconnect, on foreground and every minute. Each change retries.
    if (failedUri) return device.subscribe(({ isOnline }) => isOnline && setFailedUri(null));
  }, [device, failedUri]);

  if (failedUri === source.uri) return fallback;
  return (
    <Image
      testID={`${size}-image`}
      source={source}
      contentFit={contentFit}
      cachePolicy={size === 'thumbnail' ? 'memory-disk' : 'disk'}
      // A bitmap that is downscaled to its view blurs when it is zoomed.
      allowDownscaling={size !== 'full'}
      accessibilityLabel=""
      onError={() => setFailedUri(source.uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The placeholder and thumbnail lie beneath a larger size, which may be loading or unavailable. */
function LayeredPhoto({
  preview,
  ...props
}: PhotoProps & { preview?: PhotoPreview }): ReactElement {
  const mediumImage = <ServerImage {...props} size="medium" />;
  return (
    <PhotoLayer>
      {preview && <PhotoPlaceholder preview={preview} contentFit={props.contentFit} />}
      <ServerImage
        {...props}
        size="thumbnail"
        fallback={
          preview ? null : <Icon name="cloud-offline-outline" size={24} color="textMuted" />
        }
      />
      {props.size === 'medium' && mediumImage}
      {props.size === 'full' && <ServerImage {...props} fallback={mediumImage} />}
    </PhotoLayer>
  );
}

function PhotoWithPlaceholder(props: PhotoProps): ReactElement {
  return <LayeredPhoto {...props} preview={usePhotoPreview(props.photoKey)} />;
}

export function ServerPhoto({ hasPlaceholder = true, ...props }: PhotoProps): ReactElement {
  return hasPlaceholder ? <PhotoWithPlaceholder {...props} /> : <LayeredPhoto {...props} />;
}
