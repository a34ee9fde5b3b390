import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { TintGradient } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { getColor, getRadius, getSpacing } from '@/constants/theme';
import { formatDate } from '@/utils/date-format';

import { formatPhotoCount, type Memory } from '../memory';
import { NOTE_LINE_COUNT } from './rows';

const Frame = styled.View`
  flex: 1;
  padding: 0 ${getSpacing('xl')};
  align-items: center;
  justify-content: center;
  background-color: ${getColor('primaryTint')};
`;

const CountBadge = styled(Row)`
  position: absolute;
  top: ${getSpacing('md')};
  right: ${getSpacing('md')};
  padding: ${getSpacing('xs')} ${getSpacing('sm')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('photoScrim')};
`;

/** Fills the card above its title with the first photo, or else the note, or else the date. */
export function MemoryCover({
  memory: { photoKeys, note, happenedOn },
}: {
  memory: Memory;
}): ReactElement {
  const [coverKey] = photoKeys;
  if (coverKey) {
    return (
      <Frame>
        <Photo photoKey={coverKey} size="medium" />
        {photoKeys.length > 1 && (
          <CountBadge $gap="xs" role="img" aria-label={formatPhotoCount(photoKeys.length)}>
            <Icon name="images" size={14} color="onPhoto" />
            <AppText variant="label" color="onPhoto">
              {photoKeys.length}
            </AppText>
          </CountBadge>
        )}
      </Frame>
    );
  }
  return (
    <Frame>
      <TintGradient />
      {note ? (
        <AppText variant="serif" numberOfLines={NOTE_LINE_COUNT} isCentered>
          {note}
        </AppText>
      ) : (
        <>
          <Icon name="leaf" size={24} color="primary" />
          <AppText variant="display" numberOfLines={1} aria-hidden>
            {formatDate(happenedOn, 'dayMonth')}
          </AppText>
        </>
      )}
    </Frame>
  );
}
