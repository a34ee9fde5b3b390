import { t } from '@lingui/core/macro';
import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/touchable';
import { getColor, getRadius } from '@/constants/theme';
import { usePhotoPreview } from '@/hooks/use-photo-previews';

import { Photo } from './photo';
import { PhotoViewer } from './photo-viewer';

/** A queued photo has no known size. */
const DEFAULT_ASPECT_RATIO = 4 / 3;
/** A screenshot or a panorama is cropped to this range, and shown whole in the viewer. */
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 3;

const Frame = styled(Touchable)`
  overflow: hidden;
  border-radius: ${getRadius('control')};
  background-color: ${getColor('border')};
`;

/** One photo at its parent's width and in its own proportions. It opens in the viewer. */
export function SinglePhoto({ photoKey }: { photoKey: string }): ReactElement {
  const preview = usePhotoPreview(photoKey);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const aspectRatio = preview
    ? clamp(preview.width / preview.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)
    : DEFAULT_ASPECT_RATIO;
  return (
    <>
      <Frame
        aria-label={t`View photo`}
        style={{ aspectRatio }}
        onPress={() => setIsViewerOpen(true)}
      >
        <Photo photoKey={photoKey} size="medium" />
      </Frame>
      {isViewerOpen && (
        <PhotoViewer
          photoKeys={[photoKey]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
