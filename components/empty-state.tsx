import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { getSpacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { IconHalo } from './icon-halo';
import { CenteredColumn } from './layout';

/** Breaks a message into lines of similar length, rather than before its last word. */
const MAX_MESSAGE_WIDTH = 240;

const Container = styled(CenteredColumn)`
  flex-grow: 1;
  justify-content: center;
  padding: ${getSpacing('xl')};
`;

interface EmptyStateProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Shown below the action, such as `Starters`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Container $gap="lg">
      <IconHalo icon={icon} tone={tone} />
      <AppText color="textMuted" isCentered style={{ maxWidth: MAX_MESSAGE_WIDTH }}>
        {message}
      </AppText>
      {action && <Button {...action} variant="tinted" />}
      {children}
    </Container>
  );
}

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t`Loading`}
      color={useTheme().colors.primary}
    />
  );
}

export function LoadingState(): ReactElement {
  return (
    <Container>
      <Spinner />
    </Container>
  );
}
