import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { getRadius, type Tone } from '@/constants/theme';
import type { Person } from '@/hooks/use-couple';

import { AppText } from './app-text';

const Circle = styled.View<{ $size: number; $tone: Tone }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${getRadius('pill')};
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

export function Avatar({ person, size = 30 }: { person: Person; size?: number }): ReactElement {
  const [initial] = Array.from(person.displayName.toUpperCase());
  return (
    <Circle $size={size} $tone={person.tone} accessible role="img" aria-label={person.displayName}>
      <AppText variant={size > 40 ? 'title' : 'label'} color="onPrimary" allowFontScaling={false}>
        {initial}
      </AppText>
    </Circle>
  );
}
