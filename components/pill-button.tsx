import type { ComponentProps, ReactElement } from 'react';
import styled from 'styled-components/native';

import { type ColorName, getRadius, getSize, getSpacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

/** The touch target is taller than the visible pill. */
const TouchTarget = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  min-width: ${getSize('touchTarget')};
  max-width: 100%;
  justify-content: center;
`;

const Pill = styled.View<{ $fillColor?: ColorName }>`
  min-height: 34px;
  padding: ${getSpacing('xs')} ${getSpacing('md')};
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${getSpacing('xs')};
  border-radius: ${getRadius('pill')};
  border: 1px solid ${({ theme, $fillColor }) => theme.colors[$fillColor ?? 'border']};
  background-color: ${({ theme, $fillColor }) => theme.colors[$fillColor ?? 'surface']};
`;

interface PillButtonProps extends Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'isRepeatable'
> {
  /** Without a `label`, pass `aria-label`. */
  label?: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  /** Defaults to the label's colour. */
  iconColor?: ColorName;
  isFilled?: boolean;
  fillColor?: ColorName;
}

export function PillButton({
  label,
  onPress,
  icon,
  color = 'text',
  iconColor,
  isFilled = false,
  fillColor = 'primary',
  ...touchableProps
}: PillButtonProps): ReactElement {
  const foreground = isFilled ? 'onPrimary' : color;
  return (
    <TouchTarget aria-label={label} onPress={() => void onPress()} {...touchableProps}>
      <Pill $fillColor={isFilled ? fillColor : undefined}>
        {icon && <Icon name={icon} size={17} color={iconColor ?? foreground} />}
        {label ? (
          <AppText variant="label" color={foreground}>
            {label}
          </AppText>
        ) : null}
      </Pill>
    </TouchTarget>
  );
}
