import { t } from '@lingui/core/macro';
import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { Column } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { getSpacing } from '@/constants/theme';

import { Photo } from './photo';
import { PhotoFrame } from './photo-frame';

const TILE_SIZE = 128;

const RemoveArea = styled.View`
  position: absolute;
  top: 0;
  right: ${getSpacing('xs')};
`;

interface PhotoStripProps {
  /** The first is the cover. */
  photoKeys: string[];
  onChange: (photoKeys: string[]) => void;
}

/** The chosen photos of an editor, each with buttons that remove it and make it the cover. */
export function PhotoStrip({ photoKeys, onChange }: PhotoStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const omitKey = (photoKey: string): string[] => photoKeys.filter((key) => key !== photoKey);

  function setCover(photoKey: string): void {
    onChange([photoKey, ...omitKey(photoKey)]);
    scrollViewRef.current?.scrollTo({ x: 0 });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: useTheme().spacing.sm }}
    >
      {photoKeys.map((photoKey, index) => {
        const photoNumber = index + 1;
        return (
          <Column key={photoKey} $gap="none">
            <PhotoFrame $size={TILE_SIZE}>
              <Photo photoKey={photoKey} size="thumbnail" />
              <RemoveArea>
                <PillButton
                  icon="close"
                  aria-label={t`Remove photo ${photoNumber}`}
                  onPress={() => onChange(omitKey(photoKey))}
                />
              </RemoveArea>
            </PhotoFrame>
            {photoKeys.length > 1 && (
              <PillButton
                role="radio"
                aria-checked={index === 0}
                aria-label={t`Use photo ${photoNumber} as the cover`}
                label={index === 0 ? t({ message: 'Cover', context: 'photo' }) : t`Make cover`}
                isFilled={index === 0}
                onPress={() => setCover(photoKey)}
              />
            )}
          </Column>
        );
      })}
    </ScrollView>
  );
}
