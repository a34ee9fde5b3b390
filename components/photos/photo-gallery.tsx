import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/touchable';
import { getColor, getRadius } from '@/constants/theme';

import { Photo } from './photo';
import { PhotoPager } from './photo-pager';
import { PhotoViewer } from './photo-viewer';

const Frame = styled.View`
  aspect-ratio: 1.15;
  overflow: hidden;
  border-radius: ${getRadius('card')};
  background-color: ${getColor('primaryTint')};
`;

const PhotoButton = styled(Touchable)`
  flex: 1;
`;

/** A pager whose photos open in the full-screen viewer. */
export function PhotoGallery({ photoKeys }: { photoKeys: string[] }): ReactElement {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <Frame>
      <PhotoPager
        photoKeys={photoKeys}
        renderPhoto={(photoKey, index) => {
          const photoNumber = index + 1;
          return (
            <PhotoButton
              aria-label={t`View photo ${photoNumber}`}
              onPress={() => setViewedIndex(index)}
            >
              <Photo photoKey={photoKey} size="medium" />
            </PhotoButton>
          );
        }}
      />
      {viewedIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={Math.min(viewedIndex, photoKeys.length - 1)}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Frame>
  );
}
