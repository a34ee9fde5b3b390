import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { TAB_ROLE } from '@/constants/accessibility';
import { getColor, getRadius, getSize, getSpacing } from '@/constants/theme';

import { AppText } from './app-text';
import { formatNoticeLabel, NoticeDot } from './notice-dot';
import { Touchable } from './touchable';

const Track = styled.View`
  flex-direction: row;
  border: 1px solid ${getColor('border')};
  border-radius: ${getRadius('control')};
  background-color: ${getColor('surface')};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  min-height: ${getSize('touchTarget')};
  padding: ${getSpacing('xs')};
  justify-content: center;
  border: 3px solid ${getColor('surface')};
  border-radius: ${getRadius('control')};
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'surface']};
`;

export interface ChoiceProps<Value extends string> {
  options: readonly { value: Value; label: string; hasNotice?: boolean }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  radioGroupLabel,
}: ChoiceProps<Value> & {
  /** Makes it a radio group, for segments that set a value rather than switch views. */
  radioGroupLabel?: string;
}): ReactElement {
  return (
    <Track role={radioGroupLabel ? 'radiogroup' : 'tablist'} aria-label={radioGroupLabel}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            {...(radioGroupLabel
              ? { role: 'radio', 'aria-checked': isSelected }
              : { role: TAB_ROLE, 'aria-selected': isSelected })}
            aria-label={formatNoticeLabel(option.label, option.hasNotice)}
            $isSelected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {option.label}
            </AppText>
            {option.hasNotice && <NoticeDot style={{ top: 0, right: 0 }} />}
          </Segment>
        );
      })}
    </Track>
  );
}
