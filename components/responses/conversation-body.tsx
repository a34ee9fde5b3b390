import { t } from '@lingui/core/macro';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { FlexColumn } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useScrollProps } from '@/components/scrolling';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { getSpacing } from '@/constants/theme';
import {
  type ResponseTarget,
  useFirstUnseenReplyId,
  useResponseIndex,
} from '@/hooks/use-responses';

import { ReplyComposer } from './reply-composer';
import { ReplyThread } from './reply-thread';
import { useConversationScroll } from './use-conversation-scroll';

const FooterArea = styled.View`
  margin-top: auto;
  gap: ${getSpacing('md')};
`;

const NewReplyArea = styled.View`
  position: absolute;
  bottom: 0;
  align-self: center;
`;

/** The raised centre of the tab bar reaches into the screen above it. */
const ComposerArea = styled.View<{ $isAboveTabBar: boolean }>`
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
  padding-bottom: ${({ theme, $isAboveTabBar }) => theme.spacing[$isAboveTabBar ? 'xl' : 'md']}px;
`;

interface ConversationBodyProps {
  /** The record that new replies belong to. */
  target: ResponseTarget;
  /** A second record whose replies join the thread, such as the other answer to a question. */
  relatedTargetId?: string;
  /** The reply to scroll to and highlight. */
  commentId?: string;
  draftKey?: string;
  /** Leaves out the composer. */
  isReadOnly?: boolean;
  /** Follows the replies, and sits at the bottom while the content is short. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The body of a screen that shows a record with its replies, and a composer above the keyboard.
 * It must be a direct child of `Screen`. It marks the reactions as seen, and each reply once it has
 * been scrolled into view.
 */
export function ConversationBody({
  target,
  relatedTargetId,
  commentId,
  draftKey,
  isReadOnly,
  footer,
  children,
}: ConversationBodyProps): ReactElement {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  const targetIds = relatedTargetId ? [target.targetId, relatedTargetId] : [target.targetId];
  const { scrollViewProps, replyPositions, measureFooter, measureReply, followThread } =
    useConversationScroll(commentId);
  const unseenReplyId = useFirstUnseenReplyId(targetIds);
  const hasNewReplyBelow = replyPositions.some(
    ({ id, isBelow }) => id === unseenReplyId && isBelow,
  );
  const reactionIndex = useResponseIndex('reactions');
  useMarkViewed(
    'comments',
    replyPositions.filter(({ isBelow }) => !isBelow),
  );
  useMarkViewed(
    'reactions',
    targetIds.flatMap((targetId) => reactionIndex.get(targetId) ?? []),
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, marginBottom: bottomInset }}>
      <FlexColumn>
        <ScrollView
          {...scrollProps}
          {...scrollViewProps}
          contentContainerStyle={[
            contentContainerStyle,
            { gap: spacing.md, paddingBottom: spacing.sm },
          ]}
        >
          {children}
          <ReplyThread
            targetIds={targetIds}
            highlightedId={commentId}
            onReplyLayout={measureReply}
          />
          <FooterArea onLayout={measureFooter}>{footer}</FooterArea>
        </ScrollView>
        {hasNewReplyBelow && (
          <NewReplyArea>
            <PillButton
              label={t`See the new reply`}
              icon="arrow-down"
              fillColor="accent"
              isFilled
              onPress={followThread}
            />
          </NewReplyArea>
        )}
      </FlexColumn>
      {!isReadOnly && (
        <ComposerArea $isAboveTabBar={isAboveTabBar}>
          <ReplyComposer target={target} draftKey={draftKey} onActivity={followThread} />
        </ComposerArea>
      )}
    </KeyboardAvoidingView>
  );
}
