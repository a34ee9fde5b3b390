import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card, TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Spacer } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { formatTime } from '@/utils/date-format';

export type Gratitude = LocalRecord<'gratitudes'>;

const ViewerCard = styled(TouchableCard)`
  margin-left: ${getSpacing('xl')};
  border-bottom-right-radius: ${getSpacing('xs')};
`;

const PartnerCard = styled(Card)`
  margin-right: ${getSpacing('xl')};
  border-bottom-left-radius: ${getSpacing('xs')};
`;

interface GratitudeNoteProps {
  note: Gratitude;
  onEdit: (note: Gratitude) => void;
}

export const GratitudeNote = memo(function GratitudeNote({
  note,
  onEdit,
}: GratitudeNoteProps): ReactElement {
  const { viewer, getPerson } = usePeople();
  const author = getPerson(note.authorId);
  const content = (
    <>
      <AppText>{note.text}</AppText>
      <Row $gap="sm">
        <Avatar person={author} size={24} />
        <AppText variant="label" color={author.tone} numberOfLines={1}>
          {author.label}
        </AppText>
        <Caption>{formatTime(note.createdAt, viewer.timeZone)}</Caption>
        <Spacer />
        {author.isViewer && <Icon name="pencil" size={16} color="primary" />}
      </Row>
      <SyncBadge status={note.syncStatus} />
    </>
  );

  if (!author.isViewer) return <PartnerCard $tone={author.tone}>{content}</PartnerCard>;
  return (
    <ViewerCard
      $tone={author.tone}
      accessibilityHint={t`Edits this note`}
      onPress={() => onEdit(note)}
    >
      {content}
    </ViewerCard>
  );
});
