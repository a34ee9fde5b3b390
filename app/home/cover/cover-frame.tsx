import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';

import { TintGradient } from '@/components/card';
import { Photo } from '@/components/photos/photo';
import { getRadius, getSpacing, type Theme } from '@/constants/theme';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { Confetti } from './confetti';

const Frame = styled.View<{ $isCelebrating: boolean }>`
  min-height: 168px;
  padding-top: ${({ theme, $isCelebrating }) => ($isCelebrating ? theme.sizes.touchTarget : 0)}px;
  justify-content: flex-end;
  overflow: hidden;
  border-radius: ${getRadius('card')};
`;

const Content = styled.View`
  gap: ${getSpacing('xs')};
  padding: ${getSpacing('md')} ${getSpacing('lg')};
`;

/** It fades in above the content, and grows with it. */
const ScrimArea = styled.View`
  position: absolute;
  top: -32px;
  right: 0;
  bottom: 0;
  left: 0;
`;

const Corner = styled.View`
  position: absolute;
  top: ${getSpacing('xs')};
  right: ${getSpacing('sm')};
`;

/** Makes any text or pill readable over a photo. */
const getPhotoTheme = memoizeWeakly((theme: Theme): Theme => {
  const { onPhoto, photoScrim } = theme.colors;
  const foregrounds = { text: onPhoto, textMuted: onPhoto, primary: onPhoto, accent: onPhoto };
  return {
    ...theme,
    colors: { ...theme.colors, ...foregrounds, surface: photoScrim, border: 'transparent' },
  };
});

interface CoverFrameProps {
  /** Without a photo, the cover is the gradient of both partners' tints. */
  photoKey: string | null;
  isCelebrating: boolean;
  cornerButton: ReactElement;
  children: ReactNode;
}

export function CoverFrame({
  photoKey,
  isCelebrating,
  cornerButton,
  children,
}: CoverFrameProps): ReactElement {
  const theme = useTheme();
  return (
    <Frame $isCelebrating={isCelebrating}>
      <TintGradient />
      {photoKey ? <Photo photoKey={photoKey} size="medium" hasPlaceholder={false} /> : null}
      <ThemeProvider theme={photoKey ? getPhotoTheme(theme) : theme}>
        {isCelebrating && <Confetti />}
        <Content>
          {photoKey ? (
            <ScrimArea>
              <LinearGradient
                colors={['transparent', theme.colors.photoScrim]}
                locations={[0, 0.5]}
                style={StyleSheet.absoluteFill}
              />
            </ScrimArea>
          ) : null}
          {children}
        </Content>
        <Corner>{cornerButton}</Corner>
      </ThemeProvider>
    </Frame>
  );
}
