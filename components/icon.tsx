import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';

import { type ColorName, getRadius, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const Tile = styled.View<{ $tone: Tone }>`
  width: 42px;
  height: 42px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('control')};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

/** Icons are decorative: the control around one carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  return (
    <Tile $tone={tone}>
      <Icon name={icon} color={tone} />
    </Tile>
  );
}
