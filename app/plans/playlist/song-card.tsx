import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { formatAttribution } from '@/components/attribution';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { useAdapters } from '@/hooks/use-services';
import type { LocalRecord } from '@/services/outbox/pending-records';

import { CardActions } from '../card-parts';
import { LinkButton } from '../link-button';
import { SongArtwork } from './song-artwork';

export type Song = LocalRecord<'songs'>;

const EditButton = styled(Touchable)`
  gap: ${getSpacing('md')};
`;

export const SongCard = memo(function SongCard({
  song,
  onEdit,
}: {
  song: Song;
  onEdit: (song: Song) => void;
}): ReactElement {
  const { system } = useAdapters();
  const author = usePeople().getPerson(song.addedBy);
  return (
    <Card>
      <EditButton accessibilityHint={t`Edits this song`} onPress={() => onEdit(song)}>
        <Row>
          <SongArtwork tone={author.tone} />
          <FlexColumn $gap="none">
            <AppText variant="bodyStrong">{song.title}</AppText>
            <Caption>{song.artist}</Caption>
            <AppText variant="label" color={author.tone}>
              {formatAttribution(author)}
            </AppText>
          </FlexColumn>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
        {song.note ? <AppText>{song.note}</AppText> : null}
        <SyncBadge status={song.syncStatus} />
      </EditButton>
      {song.link ? (
        <CardActions>
          <LinkButton
            text={song.link}
            label={t`Listen`}
            icon="play"
            onOpen={(url) => system.openUrl(url)}
          />
        </CardActions>
      ) : null}
    </Card>
  );
});
