import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { IconButton, type IconButtonProps } from '@/components/icon-button';
import { SpacedRow } from '@/components/layout';
import { ScrollBody } from '@/components/scrolling';
import { getColor, getSpacing } from '@/constants/theme';

const Background = styled.View`
  flex: 1;
  background-color: ${getColor('background')};
`;

/** Cancels the padding of `ScrollBody`. */
const GalleryArea = styled.View`
  margin: -${getSpacing('xs')} -${getSpacing('lg')} 0;
`;

const TopOverlay = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
`;

const Actions = styled(SpacedRow)`
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
`;

interface GalleryLayoutProps {
  gallery: ReactNode;
  rightAction?: IconButtonProps;
  children: ReactNode;
}

/** A screen whose `gallery` reaches the top edge, beneath the status bar and the buttons. */
export function GalleryLayout({
  gallery,
  rightAction,
  children,
}: GalleryLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();
  return (
    <Background>
      <ScrollBody>
        <GalleryArea>{gallery}</GalleryArea>
        {children}
      </ScrollBody>
      <TopOverlay pointerEvents="box-none">
        {/* Keeps the status bar readable over any photo. */}
        <LinearGradient
          colors={[background, `${background}99`, `${background}00`]}
          locations={[0, 0.6, 1]}
          style={{ height: insets.top }}
        />
        <Actions pointerEvents="box-none">
          <IconButton icon="chevron-back" label={t`Back`} onPress={navigation.goBack} />
          {rightAction && <IconButton {...rightAction} />}
        </Actions>
      </TopOverlay>
    </Background>
  );
}
