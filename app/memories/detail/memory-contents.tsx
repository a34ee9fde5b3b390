import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { AppText, Caption, getTitleVariant } from '@/components/app-text';
import { formatAttribution } from '@/components/attribution';
import { TintGradient } from '@/components/card';
import { Icon } from '@/components/icon';
import { CenteredColumn, Column } from '@/components/layout';
import { QuoteText } from '@/components/quote-text';
import { getSpacing } from '@/constants/theme';
import { type Person, usePeople } from '@/hooks/use-couple';

import { formatDateCaption, getMemoryPin, type Memory } from '../memory';
import { MapPreview, MapSheet } from '../place-map';
import { Hero } from './hero-layout';
import { MemoryGallery } from './memory-gallery';

const TitleArea = styled(CenteredColumn)`
  min-height: 280px;
  padding: 64px ${getSpacing('xl')} 48px;
  justify-content: center;
`;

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
function MemoryNote({ memory }: { memory: Memory }): ReactElement | null {
  const { note, photoKeys, isCapsule } = memory;
  if (!note) return null;
  const isMainContent = isCapsule || photoKeys.length === 0;
  return isMainContent ? <QuoteText text={note} /> : <AppText selectable>{note}</AppText>;
}

function formatCapsuleAuthor({ isViewer, displayName: partnerName }: Person): string {
  return isViewer ? t`From you` : t`From ${partnerName}`;
}

function MemoryHeading({ memory, isLarge }: { memory: Memory; isLarge?: boolean }): ReactElement {
  const author = usePeople().getPerson(memory.authorId);
  const attribution = memory.isCapsule ? formatCapsuleAuthor(author) : formatAttribution(author);
  const details = [formatDateCaption(memory, 'full'), memory.placeName, attribution];
  return (
    <Column $gap="xs">
      <AppText
        variant={isLarge ? getTitleVariant(memory.title) : 'serif'}
        role="heading"
        isCentered={isLarge}
        selectable
      >
        {memory.title}
      </AppText>
      <Caption isCentered={isLarge} selectable>
        {details.filter(Boolean).join(' · ')}
      </Caption>
    </Column>
  );
}

/** Takes the place of the photos in a memory that has none. */
function TitleHero({ memory }: { memory: Memory }): ReactElement {
  const { spacing } = useTheme();
  return (
    <Hero style={{ paddingTop: useSafeAreaInsets().top, marginBottom: spacing.sm }}>
      <TintGradient />
      <TitleArea $gap="sm">
        <Icon name={memory.isCapsule ? 'mail-open' : 'leaf'} size={28} color="primary" />
        <MemoryHeading memory={memory} isLarge />
      </TitleArea>
    </Hero>
  );
}

interface MemoryContentsProps {
  memory: Memory;
  /** The photo to show first. */
  photoIndex: number;
}

/** A memory, or the inside of a capsule. It must be the first child of a `HeroLayout`'s body. */
export function MemoryContents({ memory, photoIndex }: MemoryContentsProps): ReactElement {
  return (
    <>
      {memory.photoKeys.length > 0 ? (
        <>
          <Hero>
            <MemoryGallery photoKeys={memory.photoKeys} initialIndex={photoIndex} />
          </Hero>
          <MemoryHeading memory={memory} />
        </>
      ) : (
        <TitleHero memory={memory} />
      )}
      <MemoryNote memory={memory} />
      <MemoryMap memory={memory} />
    </>
  );
}
