import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { getSpacing } from '@/constants/theme';

import { PillButton } from './pill-button';
import type { ChoiceProps } from './segmented-control';

const ChipRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${getSpacing('sm')};
`;

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup">
      {options.map((option) => (
        <PillButton
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          isFilled={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
