import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNoticeLabel, NoticeDot } from '@/components/notice-dot';
import { PillButton } from '@/components/pill-button';
import { findReactionOption } from '@/components/responses/reaction-options';
import { type ResponseTarget, useResponses } from '@/hooks/use-responses';
import { useUnseenItems } from '@/hooks/use-unseen';

interface ThreadButtonProps {
  target: ResponseTarget;
  onPress: () => void;
}

/** Leads from a list's card to its replies, and shows their count and any reaction. */
export function ThreadButton({ target, onPress }: ThreadButtonProps): ReactElement {
  const replyCount = useResponses('comments', target).length;
  const reaction = useResponses('reactions', target).at(-1);
  const reactionIcon = reaction && findReactionOption(reaction.kind)?.icon;
  const hasNotice = useUnseenItems().items.some(({ targetId }) => targetId === target.targetId);
  const label =
    replyCount > 0
      ? plural(replyCount, { one: '# reply', other: '# replies' })
      : t({ message: 'Reply', context: 'verb' });
  return (
    <View>
      <PillButton
        label={label}
        aria-label={formatNoticeLabel(label, hasNotice)}
        icon={reactionIcon ?? 'chatbubble-outline'}
        iconColor={reactionIcon ? 'accent' : 'textMuted'}
        onPress={onPress}
      />
      {hasNotice && <NoticeDot style={{ top: 0 }} />}
    </View>
  );
}
