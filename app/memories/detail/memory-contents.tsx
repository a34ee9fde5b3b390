import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { formatAttribution } from '@/components/attribution';
import { Avatar } from '@/components/avatar';
import { Card, GradientCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { PhotoGallery } from '@/components/photos/photo-gallery';
import { type Person, usePeople } from '@/hooks/use-couple';
import { formatDate } from '@/utils/date-format';

import { getMemoryPin, type Memory } from '../memory';
import { MapPreview, MapSheet } from '../place-map';

function MemoryPlace({ memory }: { memory: Memory }): ReactElement {
  const [isMapOpen, setIsMapOpen] = useState(false);
  const pin = getMemoryPin(memory);
  return (
    <>
      {memory.placeName ? (
        <Row $gap="sm">
          <Icon name="location" color="accent" />
          <AppText variant="bodyStrong">{memory.placeName}</AppText>
        </Row>
      ) : null}
      {pin && <MapPreview pin={pin} label={t`Open map`} onPress={() => setIsMapOpen(true)} />}
      {pin && isMapOpen && (
        <MapSheet
          title={memory.placeName ?? memory.title}
          pin={pin}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </>
  );
}

function formatCapsuleAuthor({ isViewer, displayName: partnerName }: Person): string {
  return isViewer ? t`From you` : t`From ${partnerName}`;
}

/** A memory, or the inside of a capsule. */
export function MemoryContents({ memory }: { memory: Memory }): ReactElement {
  const author = usePeople().getPerson(memory.authorId);
  const attribution = memory.isCapsule ? formatCapsuleAuthor(author) : formatAttribution(author);
  const NoteCard = memory.isCapsule ? GradientCard : Card;
  return (
    <Animated.View entering={FadeIn.duration(useTheme().motionDurationMs)}>
      <Column>
        {memory.photoKeys.length > 0 && <PhotoGallery photoKeys={memory.photoKeys} />}
        <AppText variant="serif" role="heading" selectable>
          {memory.title}
        </AppText>
        <Row $gap="sm">
          <Avatar person={author} />
          <Caption>
            {formatDate(memory.happenedOn)} · {attribution}
          </Caption>
        </Row>
        {memory.note ? (
          <NoteCard>
            <AppText selectable>{memory.note}</AppText>
          </NoteCard>
        ) : null}
        <MemoryPlace memory={memory} />
      </Column>
    </Animated.View>
  );
}
