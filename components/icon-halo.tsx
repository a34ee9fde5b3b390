import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { getRadius, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './icon';

const Halo = styled.View<{ $tone: Tone }>`
  padding: 9px;
  align-self: center;
  border-radius: ${getRadius('pill')};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

const Disc = styled.View<{ $tone: Tone }>`
  width: 52px;
  height: 52px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

export function IconHalo({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  return (
    <Halo $tone={tone}>
      <Disc $tone={tone}>
        <Icon name={icon} size={26} color="onPrimary" />
      </Disc>
    </Halo>
  );
}
