import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Row } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { Touchable } from '@/components/touchable';
import { getColor, getRadius } from '@/constants/theme';
import { usePhotoPreview } from '@/hooks/use-photo-previews';

import type { MemoryPhoto } from './year-rows';

/** A taller photo would fill the screen. */
const MIN_ASPECT_RATIO = 3 / 4;

const Frame = styled.View`
  overflow: hidden;
  border-radius: ${getRadius('control')};
  background-color: ${getColor('primaryTint')};
`;

/** Fills its parent's width, as a square thumbnail or in the photo's own proportions. */
export function FramedPhoto({
  photoKey,
  isSquare,
}: {
  photoKey: string;
  isSquare?: boolean;
}): ReactElement {
  const preview = usePhotoPreview(photoKey);
  const aspectRatio =
    preview && !isSquare ? Math.max(preview.width / preview.height, MIN_ASPECT_RATIO) : 1;
  return (
    <Frame style={{ aspectRatio }}>
      <Photo photoKey={photoKey} size={isSquare ? 'thumbnail' : 'medium'} />
    </Frame>
  );
}

export function PhotoRow({ photos }: { photos: MemoryPhoto[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row $gap="sm">
      {photos.map(({ memory: { id, title }, photoKey, photoIndex }) => {
        const photoNumber = photoIndex + 1;
        return (
          <Touchable
            key={photoKey}
            aria-label={t`${title}, photo ${photoNumber}`}
            style={{ flex: 1 }}
            onPress={() => navigation.navigate('Memory', { memoryId: id, photoIndex })}
          >
            <FramedPhoto photoKey={photoKey} isSquare={photos.length > 1} />
          </Touchable>
        );
      })}
    </Row>
  );
}
