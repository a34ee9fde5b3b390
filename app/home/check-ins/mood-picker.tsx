import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, ErrorText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { getSpacing } from '@/constants/theme';

import { listMoods } from './moods';

const MoodTile = styled(TouchableCard)`
  flex: 1;
  align-items: center;
  gap: ${getSpacing('xs')};
  padding: ${getSpacing('md')} 0;
  border-color: ${({ theme, $tone }) => theme.colors[$tone ?? 'border']};
`;

interface MoodPickerProps {
  value: number;
  errorMessage?: string;
  onChange: (value: number) => void;
}

export function MoodPicker({ value, errorMessage, onChange }: MoodPickerProps): ReactElement {
  return (
    <Column $gap="xs">
      <Row $gap="xs" role="radiogroup" aria-label={t`Mood`}>
        {listMoods().map((mood) => {
          const isSelected = mood.value === value;
          return (
            <MoodTile
              key={mood.value}
              $tone={isSelected ? 'primary' : undefined}
              role="radio"
              aria-label={mood.label}
              aria-checked={isSelected}
              onPress={() => onChange(mood.value)}
            >
              <Icon name={mood.icon} size={28} color={isSelected ? 'primary' : 'text'} />
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.25}
              >
                {mood.label}
              </AppText>
            </MoodTile>
          );
        })}
      </Row>
      <ErrorText message={errorMessage} />
    </Column>
  );
}
