import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { TintGradient, TouchableCard } from '@/components/card';
import { Photo } from '@/components/photos/photo';
import { UploadStatus } from '@/components/photos/upload-status';
import { SyncBadge } from '@/components/sync-badge';
import { getRadius, getSpacing } from '@/constants/theme';
import type { LocalRecord } from '@/services/outbox/pending-records';

export type VisionCard = LocalRecord<'visionCards'>;

const TILE_HEIGHT = 244;
/** A longer caption, or a longer word, does not fit a tile in the serif. */
const MAX_SERIF_LENGTH = 48;
const MAX_SERIF_WORD_LENGTH = 9;

const Tile = styled(TouchableCard)`
  padding: ${getSpacing('sm')};
  gap: ${getSpacing('xs')};
  overflow: hidden;
`;

const PhotoArea = styled.View`
  flex: 1;
  overflow: hidden;
  border-radius: ${getRadius('control')};
`;

const UploadStatusArea = styled.View`
  padding: 0 ${getSpacing('sm')};
`;

const CaptionArea = styled.View`
  padding: ${getSpacing('xs')};
`;

const CenteredCaptionArea = styled(CaptionArea)`
  flex: 1;
  justify-content: center;
`;

function StandaloneCaption({ caption }: { caption: string }): ReactElement {
  const fitsSerif =
    caption.length <= MAX_SERIF_LENGTH &&
    caption.split(/\s/).every((word) => word.length <= MAX_SERIF_WORD_LENGTH);
  return (
    <CenteredCaptionArea>
      <AppText
        variant={fitsSerif ? 'serif' : 'bodyStrong'}
        numberOfLines={fitsSerif ? 6 : 8}
        isCentered
      >
        {caption}
      </AppText>
    </CenteredCaptionArea>
  );
}

interface VisionTileProps {
  card: VisionCard;
  onPress: (card: VisionCard) => void;
}

export const VisionTile = memo(function VisionTile({
  card,
  onPress,
}: VisionTileProps): ReactElement {
  const { imageKey, caption, syncStatus } = card;
  // A fixed height keeps the two tiles of a row level. It grows with the system's text size.
  const height = TILE_HEIGHT * Math.max(useWindowDimensions().fontScale, 1);
  return (
    <Tile
      aria-label={caption ? undefined : t`Photo without a caption`}
      accessibilityHint={t`Opens this card`}
      style={{ height }}
      onPress={() => onPress(card)}
    >
      {imageKey ? (
        <>
          <PhotoArea>
            <Photo photoKey={imageKey} size="thumbnail" />
          </PhotoArea>
          {caption !== '' && (
            <CaptionArea>
              <AppText variant="bodyStrong" numberOfLines={3}>
                {caption}
              </AppText>
            </CaptionArea>
          )}
        </>
      ) : (
        <>
          <TintGradient />
          <StandaloneCaption caption={caption} />
        </>
      )}
      <SyncBadge status={syncStatus} />
      <UploadStatusArea>
        <UploadStatus recordId={card.id} />
      </UploadStatusArea>
    </Tile>
  );
});
