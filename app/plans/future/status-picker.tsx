import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { type ColorName, getRadius, getSize, getSpacing } from '@/constants/theme';

import { GROUP_STYLES, PLAN_STATUSES, type PlanStatus, STATUS_LABELS } from './plan-status';

const Container = styled(Row)`
  padding: ${getSpacing('xs')} ${getSpacing('md')};
`;

const Option = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  min-height: ${getSize('touchTarget')};
  justify-content: center;
`;

const Pill = styled(Row)<{ $background: ColorName }>`
  padding: ${getSpacing('sm')} ${getSpacing('xs')};
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

interface StatusPickerProps {
  label: string;
  value: PlanStatus;
  onChange: (status: PlanStatus) => void;
}

export function StatusPicker({ label, value, onChange }: StatusPickerProps): ReactElement {
  return (
    <Container $gap="none" role="radiogroup" aria-label={label}>
      {PLAN_STATUSES.map((status) => {
        const { icon, tone } = GROUP_STYLES[status];
        const statusLabel = i18n._(STATUS_LABELS[status]);
        const isSelected = status === value;
        const color = isSelected ? tone : 'textMuted';
        return (
          <Option
            key={status}
            role="radio"
            aria-label={statusLabel}
            aria-checked={isSelected}
            onPress={() => void onChange(status)}
          >
            <Pill $gap="xs" $background={isSelected ? `${tone}Tint` : 'surface'}>
              <Icon name={icon} size={16} color={color} />
              <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
                {statusLabel}
              </AppText>
            </Pill>
          </Option>
        );
      })}
    </Container>
  );
}
