import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { getRadius, getSize } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const Circle = styled(Touchable)<{ $isFilled: boolean }>`
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  border: 1px solid ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'primary' : 'border']};
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'primary' : 'surface']};
`;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled = false,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Circle
      $isFilled={isFilled}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
    >
      <Icon name={icon} size={22} color={isFilled ? 'onPrimary' : 'text'} />
    </Circle>
  );
}
