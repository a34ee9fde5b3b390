import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { type ColorName, getSize, getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import type { Reply } from '@/hooks/use-responses';
import { formatTime } from '@/utils/date-format';

const ReplyRow = styled(Row)<{ $isViewer: boolean }>`
  flex-direction: ${({ $isViewer }) => ($isViewer ? 'row-reverse' : 'row')};
  align-items: flex-end;
`;

const Bubble = styled(Card)<{ $borderColor: ColorName }>`
  flex-shrink: 1;
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
`;

const EditButton = styled(Touchable)`
  min-width: ${getSize('touchTarget')};
  min-height: ${getSize('touchTarget')};
  align-items: flex-end;
  justify-content: flex-end;
`;

interface ReplyBubbleProps {
  reply: Reply;
  isHighlighted: boolean;
  onEdit: (reply: Reply) => void;
}

export const ReplyBubble = memo(function ReplyBubble({
  reply,
  isHighlighted,
  onEdit,
}: ReplyBubbleProps): ReactElement {
  const { viewer, getPerson } = usePeople();
  const author = getPerson(reply.authorId);
  const time = (
    <Caption maxFontSizeMultiplier={1.2} style={{ flexShrink: 0 }}>
      {formatTime(reply.createdAt, viewer.timeZone)}
    </Caption>
  );
  return (
    <ReplyRow $gap="sm" $isViewer={author.isViewer}>
      <Avatar person={author} />
      <Bubble $tone={author.tone} $borderColor={isHighlighted ? author.tone : 'border'}>
        <AppText selectable>{reply.text}</AppText>
        <SyncBadge status={reply.syncStatus} />
      </Bubble>
      {author.isViewer ? (
        <EditButton aria-label={t`Edit reply`} onPress={() => onEdit(reply)}>
          <Icon name="pencil" size={14} color="textMuted" />
          {time}
        </EditButton>
      ) : (
        time
      )}
    </ReplyRow>
  );
});
