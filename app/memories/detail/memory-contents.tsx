import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { formatAttribution } from '@/components/attribution';
import { GradientCard } from '@/components/card';
import { Column } from '@/components/layout';
import { type Person, usePeople } from '@/hooks/use-couple';

import { formatDateCaption, getMemoryPin, type Memory } from '../memory';
import { MapPreview, MapSheet } from '../place-map';

/** A longer note is set at body size. */
const MAX_SERIF_NOTE_LENGTH = 240;

function MemoryMap({ memory }: { memory: Memory }): ReactElement | null {
  const [isMapOpen, setIsMapOpen] = useState(false);
  const pin = getMemoryPin(memory);
  if (!pin) return null;
  return (
    <>
      <MapPreview pin={pin} label={t`Open map`} onPress={() => setIsMapOpen(true)} />
      {isMapOpen && (
        <MapSheet
          title={memory.placeName ?? memory.title}
          pin={pin}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </>
  );
}

/** In a capsule, and in a memory without photos, the note is the main content. */
function MemoryNote({
  memory: { note, isCapsule, photoKeys },
}: {
  memory: Memory;
}): ReactElement | null {
  const { spacing } = useTheme();
  if (!note) return null;
  if (!isCapsule && photoKeys.length > 0) return <AppText selectable>{note}</AppText>;
  return (
    <GradientCard style={{ padding: spacing.xl }}>
      <AppText variant={note.length > MAX_SERIF_NOTE_LENGTH ? 'body' : 'serif'} selectable>
        {note}
      </AppText>
    </GradientCard>
  );
}

function formatCapsuleAuthor({ isViewer, displayName: partnerName }: Person): string {
  return isViewer ? t`From you` : t`From ${partnerName}`;
}

/** A memory, or the inside of a capsule. */
export function MemoryContents({ memory }: { memory: Memory }): ReactElement {
  const author = usePeople().getPerson(memory.authorId);
  const attribution = memory.isCapsule ? formatCapsuleAuthor(author) : formatAttribution(author);
  const details = [formatDateCaption(memory, 'full'), memory.placeName, attribution];
  return (
    <Animated.View entering={FadeIn.duration(useTheme().motionDurationMs)}>
      <Column>
        <Column $gap="xs">
          <AppText
            variant={memory.photoKeys.length > 0 ? 'serif' : 'display'}
            role="heading"
            selectable
          >
            {memory.title}
          </AppText>
          <Caption selectable>{details.filter(Boolean).join(' · ')}</Caption>
        </Column>
        <MemoryNote memory={memory} />
        <MemoryMap memory={memory} />
      </Column>
    </Animated.View>
  );
}
