import { t } from '@lingui/core/macro';
import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { Row } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { PhotoPager } from '@/components/photos/photo-pager';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Touchable } from '@/components/touchable';
import { getColor, getRadius, getSpacing } from '@/constants/theme';

import { useAspectRatio } from './use-aspect-ratio';

/** A photo outside this range, such as a panorama, is shown whole with margins. */
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 2;

const PhotoButton = styled(Touchable)`
  flex: 1;
`;

const Dots = styled(Row)`
  position: absolute;
  bottom: ${getSpacing('md')};
  align-self: center;
  padding: ${getSpacing('xs')} ${getSpacing('sm')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('photoScrim')};
`;

const Dot = styled.View<{ $isCurrent: boolean }>`
  width: 7px;
  height: 7px;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('onPhoto')};
  opacity: ${({ $isCurrent }) => ($isCurrent ? 1 : 0.45)};
`;

interface MemoryGalleryProps {
  photoKeys: string[];
  initialIndex: number;
}

/** As wide as the screen, and as tall as the current photo needs. A tap opens the viewer. */
export function MemoryGallery({ photoKeys, initialIndex }: MemoryGalleryProps): ReactElement {
  const { colors, motionDurationMs } = useTheme();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const lastIndex = photoKeys.length - 1;
  const currentIndex = Math.min(scrolledIndex, lastIndex);
  const photoAspectRatio = useAspectRatio(photoKeys[currentIndex] ?? '');
  const aspectRatio = clamp(photoAspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const frameStyle = useAnimatedStyle(() => ({
    aspectRatio: withTiming(aspectRatio, { duration: motionDurationMs }),
  }));

  function renderPhoto(photoKey: string, index: number): ReactElement {
    const photoNumber = index + 1;
    return (
      <PhotoButton aria-label={t`View photo ${photoNumber}`} onPress={() => setIsViewerOpen(true)}>
        <Photo photoKey={photoKey} size="medium" contentFit="contain" />
      </PhotoButton>
    );
  }

  return (
    <Animated.View style={[{ backgroundColor: colors.primaryTint }, frameStyle]}>
      <PhotoPager
        photoKeys={photoKeys}
        initialIndex={Math.min(initialIndex, lastIndex)}
        hasControls={false}
        renderPhoto={renderPhoto}
        onIndexChange={setScrolledIndex}
      />
      {photoKeys.length > 1 && (
        <Dots $gap="xs" pointerEvents="none">
          {photoKeys.map((photoKey, index) => (
            <Dot key={photoKey} $isCurrent={index === currentIndex} />
          ))}
        </Dots>
      )}
      {isViewerOpen && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={currentIndex}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </Animated.View>
  );
}
