import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { TintGradient } from '@/components/card';
import { Logo } from '@/components/logo';
import { Photo } from '@/components/photos/photo';
import { getRadius, getSpacing } from '@/constants/theme';
import { useCoupleNames } from '@/hooks/use-couple-names';

import { formatYearTitle } from './relationship-years';
import type { YearReview } from './year-review';

const SCRIM_FADE_HEIGHT = 88;
/** The part of the photo that the scrim leaves clear. */
const CLEAR_PHOTO_HEIGHT = 120;

const Frame = styled.View`
  min-height: 220px;
  justify-content: flex-end;
  overflow: hidden;
  border-radius: ${getRadius('card')};
`;

const LogoArea = styled.View`
  flex-grow: 1;
  align-items: flex-end;
  padding: ${getSpacing('lg')} ${getSpacing('lg')} 0;
`;

const TitleArea = styled.View`
  padding: 0 ${getSpacing('lg')} ${getSpacing('md')};
`;

export function YearCover({ review }: { review: YearReview }): ReactElement {
  const { photoScrim } = useTheme().colors;
  const names = useCoupleNames();
  const { coverPhotoKey, year } = review;
  const color = coverPhotoKey ? 'onPhoto' : 'text';
  return (
    <Frame>
      {coverPhotoKey ? (
        <>
          <Photo photoKey={coverPhotoKey} size="medium" />
          <LinearGradient
            colors={['transparent', photoScrim]}
            style={{ height: SCRIM_FADE_HEIGHT, marginTop: CLEAR_PHOTO_HEIGHT }}
          />
        </>
      ) : (
        <>
          <TintGradient />
          <LogoArea>
            <Logo size={88} />
          </LogoArea>
        </>
      )}
      <TitleArea style={coverPhotoKey ? { backgroundColor: photoScrim } : undefined}>
        <AppText variant="bodyStrong" color={color}>
          {names}
        </AppText>
        <AppText variant="display" color={color} role="heading">
          {formatYearTitle(year)}
        </AppText>
      </TitleArea>
    </Frame>
  );
}
