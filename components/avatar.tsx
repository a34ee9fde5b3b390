import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { getRadius, type TextVariant, type Tone } from '@/constants/theme';
import type { Person } from '@/hooks/use-couple';
import { getInitial } from '@/utils/text';

import { AppText } from './app-text';
import { Icon } from './icon';
import { ServerImage } from './photos/server-photo';

const Circle = styled.View<{ $size: number; $tone: Tone }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${getRadius('pill')};
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

function getInitialVariant(size: number): TextVariant {
  if (size > 70) return 'display';
  return size > 40 ? 'title' : 'label';
}

/** Shows the initial until the photo has loaded, and if there is none. */
export function Avatar({ person, size = 30 }: { person: Person; size?: number }): ReactElement {
  const initial = getInitial(person.displayName);
  return (
    <Circle
      $size={size}
      $tone={person.tone}
      accessible
      role="img"
      aria-label={person.displayName || person.label}
    >
      {initial ? (
        <AppText variant={getInitialVariant(size)} color="onPrimary" allowFontScaling={false}>
          {initial}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="onPrimary" />
      )}
      {person.photoKey ? <ServerImage photoKey={person.photoKey} size="thumbnail" /> : null}
    </Circle>
  );
}
