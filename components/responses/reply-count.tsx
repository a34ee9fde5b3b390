import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { type ResponseTarget, useFirstUnseenReplyId, useResponses } from '@/hooks/use-responses';

export function NewReplyBadge(): ReactElement {
  return <Badge label={t({ message: 'New reply', context: 'unread' })} tone="accent" />;
}

/** Tells on a list card that `target` has replies. */
export function ReplyCount({ target }: { target: ResponseTarget }): ReactElement | null {
  const replyCount = useResponses('comments', target).length;
  const unseenReplyId = useFirstUnseenReplyId([target.targetId]);
  if (replyCount === 0) return null;
  if (unseenReplyId) return <NewReplyBadge />;
  return (
    <Row $gap="xs">
      <Icon name="chatbubble-outline" size={14} color="textMuted" />
      <Caption>{plural(replyCount, { one: '# reply', other: '# replies' })}</Caption>
    </Row>
  );
}
