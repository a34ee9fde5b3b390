import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { QuoteText } from '@/components/quote-text';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSize, getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { formatTime } from '@/utils/date-format';

import { ThreadButton } from '../thread-button';

export type Gratitude = LocalRecord<'gratitudes'>;

const Bubble = styled(Card)`
  gap: 0;
  padding-bottom: ${getSpacing('sm')};
`;

const ViewerCard = styled(Bubble)`
  padding-top: ${getSpacing('sm')};
  margin-left: ${getSpacing('xl')};
  border-bottom-right-radius: ${getSpacing('xs')};
`;

const PartnerCard = styled(Bubble)`
  margin-right: ${getSpacing('xl')};
  border-bottom-left-radius: ${getSpacing('xs')};
`;

const EditButton = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${getSpacing('sm')};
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
  const navigation = useNavigation();
  const NoteCard = author.isViewer ? ViewerCard : PartnerCard;
  return (
    <NoteCard $tone={author.tone}>
      {author.isViewer ? (
        <EditButton accessibilityHint={t`Edits this note`} onPress={() => onEdit(note)}>
          <AppText>{note.text}</AppText>
          <Icon name="pencil" size={16} color="primary" />
        </EditButton>
      ) : (
        <QuoteText text={note.text} serifVariant="serifSmall" />
      )}
      <Row $gap="sm">
        <Avatar person={author} size={24} />
        <AppText variant="label" color={author.tone} numberOfLines={1}>
          {author.label}
        </AppText>
        <Caption style={{ flexGrow: 1, flexShrink: 0 }}>
          {formatTime(note.createdAt, viewer.timeZone)}
        </Caption>
        <ThreadButton
          target={{ targetCollection: 'gratitudes', targetId: note.id }}
          onPress={() => navigation.navigate('Gratitude', { gratitudeId: note.id })}
        />
      </Row>
      <SyncBadge status={note.syncStatus} />
    </NoteCard>
  );
});
