import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSize, getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import type { LocalRecord } from '@/services/outbox/pending-records';

export type Reply = LocalRecord<'comments'>;

const ReplyRow = styled(Row)<{ $isViewer: boolean }>`
  flex-direction: ${({ $isViewer }) => ($isViewer ? 'row-reverse' : 'row')};
`;

const Bubble = styled(Card)`
  flex-shrink: 1;
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
`;

const EditButton = styled(Touchable)`
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  align-items: flex-end;
  justify-content: center;
`;

export function ReplyBubble({ reply, onEdit }: { reply: Reply; onEdit: () => void }): ReactElement {
  const author = usePeople().getPerson(reply.authorId);
  return (
    <ReplyRow $gap="sm" $isViewer={author.isViewer}>
      <Avatar person={author} />
      <Bubble>
        <AppText selectable>{reply.text}</AppText>
        <SyncBadge status={reply.syncStatus} />
      </Bubble>
      {author.isViewer && (
        <EditButton aria-label={t`Edit reply`} onPress={onEdit}>
          <Icon name="pencil" size={16} color="textMuted" />
        </EditButton>
      )}
    </ReplyRow>
  );
}
