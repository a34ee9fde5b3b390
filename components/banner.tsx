import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { getRadius, getSize, getSpacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { FlexColumn, Row } from './layout';
import { PillButton } from './pill-button';

/** With larger text, a button beside the message would leave no room for a long word. */
const MAX_INLINE_FONT_SCALE = 1.3;

const Container = styled(Row)<{ $tone: Tone }>`
  min-height: ${getSize('touchTarget')};
  padding: ${getSpacing('xs')} ${getSpacing('md')};
  border-radius: ${getRadius('control')};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const actionButton = action && <PillButton {...action} color={tone} />;
  return (
    <Container $tone={tone} $gap="sm">
      <Icon name={icon} color={tone} />
      <FlexColumn $gap="none">
        <AppText variant="label" color={tone}>
          {message}
        </AppText>
        {isStacked && <Row>{actionButton}</Row>}
      </FlexColumn>
      {!isStacked && actionButton}
      {onDismiss && (
        <PillButton aria-label={t`Dismiss`} icon="close" color={tone} onPress={onDismiss} />
      )}
    </Container>
  );
}
