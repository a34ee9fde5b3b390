import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/icon-button';
import { Row, Spacer } from '@/components/layout';
import { Overlay } from '@/components/overlay';
import { useToast } from '@/components/toast';
import { buildTheme, getColor, getSpacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSharePhoto } from '@/hooks/use-photos';
import { useServices } from '@/hooks/use-services';

import { Photo } from './photo';
import { PhotoPager } from './photo-pager';
import { toggleScale, ZoomableView } from './zoomable-view';

const Container = styled.View`
  flex: 1;
  background-color: ${getColor('background')};
`;

const Toolbar = styled(Row)`
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
`;

function SharePhotoButton({ photoKey }: { photoKey: string }): ReactElement {
  const sharePhoto = useSharePhoto(photoKey);
  const showToast = useToast();

  const { runAction, isPending } = useAsyncAction(sharePhoto, (errorMessage) =>
    showToast(t`Couldn't share this photo. ${errorMessage}`),
  );
  return (
    <IconButton
      icon="share-outline"
      label={t`Share photo`}
      isDisabled={isPending}
      onPress={runAction}
    />
  );
}

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex: number;
  onClose: () => void;
}

function ViewerContent({ photoKeys, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [scale, setScale] = useState(1);
  const currentKey = photoKeys[currentIndex];

  function handleIndexChange(index: number): void {
    setCurrentIndex(index);
    setScale(1);
  }

  return (
    <Container
      role="dialog"
      aria-label={t`Photo`}
      aria-modal
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <Toolbar $gap="sm">
        <IconButton icon="close" label={t`Close`} onPress={onClose} />
        <Spacer />
        <IconButton
          icon={scale > 1 ? 'contract-outline' : 'expand-outline'}
          label={scale > 1 ? t`Zoom out` : t`Zoom in`}
          onPress={() => setScale(toggleScale)}
        />
        {currentKey ? <SharePhotoButton photoKey={currentKey} /> : null}
      </Toolbar>
      <PhotoPager
        photoKeys={photoKeys}
        initialIndex={initialIndex}
        isScrollEnabled={scale === 1}
        onIndexChange={handleIndexChange}
        renderPhoto={(photoKey, index, pageSize) => (
          <ZoomableView
            size={pageSize}
            scale={index === currentIndex ? scale : 1}
            onScaleChange={setScale}
          >
            <Photo photoKey={photoKey} size="full" contentFit="contain" />
          </ZoomableView>
        )}
      />
    </Container>
  );
}

/** Full screen, and dark in both colour schemes. */
export function PhotoViewer({ onClose, ...contentProps }: PhotoViewerProps): ReactElement {
  const paletteId = useStore(useServices().preferences.state, (state) => state.paletteId);
  const [isVisible, setIsVisible] = useState(true);
  const hideViewer = (): void => setIsVisible(false);
  return (
    <Overlay
      isVisible={isVisible}
      placement="center"
      onRequestClose={hideViewer}
      onHidden={onClose}
    >
      <ThemeProvider theme={buildTheme(paletteId, 'dark')}>
        <ViewerContent {...contentProps} onClose={hideViewer} />
      </ThemeProvider>
    </Overlay>
  );
}
