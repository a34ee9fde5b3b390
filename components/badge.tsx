import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { getRadius, getSpacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

const Container = styled(Row)<{ $tone: Tone }>`
  align-self: flex-start;
  flex-shrink: 1;
  padding: 3px ${getSpacing('sm')};
  border-radius: ${getRadius('pill')};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

export function Badge({
  label,
  tone = 'primary',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <Container $tone={tone} $gap="xs">
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="label" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </Container>
  );
}
