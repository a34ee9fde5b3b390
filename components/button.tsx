import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { type ColorName, getRadius, getSize, getSpacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type ButtonVariant = 'filled' | 'tinted' | 'text' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  text: { foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerText: { foreground: 'danger' },
};

const Container = styled(Touchable)<{ $background?: ColorName }>`
  min-height: ${getSize('control')};
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${getSpacing('sm')};
  border-radius: ${getRadius('control')};
  background-color: ${({ theme, $background }) => ($background ? theme.colors[$background] : 'transparent')};
`;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Container
      $background={background}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
    >
      {isBusy && <ActivityIndicator color={theme.colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} isCentered>
        {label}
      </AppText>
    </Container>
  );
}
