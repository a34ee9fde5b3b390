import { type ReactElement, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { Caption } from '@/components/app-text';
import { Column } from '@/components/layout';
import { useUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-now';
import { listThreadReplies, type Reply, useResponseIndex } from '@/hooks/use-responses';
import { formatRelativeDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

import { ReplyBubble } from './reply-bubble';
import { ReplyEditor } from './reply-editor';

interface ReplyThreadProps {
  targetIds: string[];
  highlightedId: string | undefined;
  onReplyLayout: (replyId: string, event: LayoutChangeEvent) => void;
}

/** The replies on `targetIds`, oldest first. A thread that began today needs no day heading. */
export function ReplyThread({
  targetIds,
  highlightedId,
  onReplyLayout,
}: ReplyThreadProps): ReactElement {
  const { timeZone } = useUser();
  const today = useToday();
  const replies = listThreadReplies(useResponseIndex('comments'), targetIds);
  const dates = replies.map(({ createdAt }) => getLocalDate(createdAt, timeZone));
  const [editedReply, setEditedReply] = useState<Reply | null>(null);

  return (
    <>
      {replies.map((reply, index) => {
        const date = dates[index] ?? today;
        const isHighlighted = reply.id === highlightedId;
        return (
          // A row that becomes highlighted remounts, so that it reports its layout.
          <Column
            key={`${reply.id}/${isHighlighted}`}
            onLayout={(event) => onReplyLayout(reply.id, event)}
          >
            {date !== (dates[index - 1] ?? today) && (
              <Caption isCentered>{formatRelativeDate(date, today)}</Caption>
            )}
            <ReplyBubble reply={reply} isHighlighted={isHighlighted} onEdit={setEditedReply} />
          </Column>
        );
      })}
      {editedReply && <ReplyEditor reply={editedReply} onClose={() => setEditedReply(null)} />}
    </>
  );
}
