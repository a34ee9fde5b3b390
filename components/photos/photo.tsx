import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Icon, IconTile } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { getSpacing } from '@/constants/theme';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useAdapters } from '@/hooks/use-services';
import { ApiError } from '@/services/api/errors';
import { isLocalPhotoKey } from '@/services/outbox/photo-keys';

import { PhotoLayer } from './photo-layer';
import { type PhotoProps, ServerPhoto } from './server-photo';

const ProgressArea = styled.View`
  position: absolute;
  right: ${getSpacing('sm')};
  bottom: ${getSpacing('sm')};
  left: ${getSpacing('sm')};
`;

function LocalPhoto({ photoKey, size, contentFit }: PhotoProps): ReactElement {
  const { fileStore } = useAdapters();
  const upload = useStore(useCoupleSession().photos.uploads, (uploads) => uploads[photoKey]);
  const { data: fileUri } = useQuery({
    queryKey: ['photo-file', photoKey],
    queryFn: () => fileStore.getFileUri(photoKey),
    // The file is deleted once its record has synced.
    gcTime: 0,
  });

  if (fileUri === null && upload?.serverKey)
    return <ServerPhoto photoKey={upload.serverKey} size={size} contentFit={contentFit} />;
  return (
    <PhotoLayer>
      {fileUri === null && <Icon name="image-outline" size={24} color="textMuted" />}
      {fileUri ? (
        <Image
          testID="local-image"
          source={fileUri}
          contentFit={contentFit}
          // A cached copy would keep a capsule's photo on the phone after it is sealed.
          cachePolicy="none"
          allowDownscaling={size !== 'full'}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {upload?.progress !== undefined && (
        <ProgressArea>
          <ProgressBar progress={upload.progress} label={t`Uploading photo`} />
        </ProgressArea>
      )}
      {upload?.error instanceof ApiError && (
        <PhotoLayer accessible role="img" aria-label={t`Couldn't upload this photo`}>
          <IconTile icon="alert-circle-outline" tone="danger" />
        </PhotoLayer>
      )}
    </PhotoLayer>
  );
}

/** Fills its parent. `photoKey` is a server key, or the local key of a queued photo. */
export function Photo(props: PhotoProps): ReactElement {
  return isLocalPhotoKey(props.photoKey) ? <LocalPhoto {...props} /> : <ServerPhoto {...props} />;
}
