import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The space above an opened reply, which shows what it answers. */
const REPLY_TOP_MARGIN = 120;
/** The gaps below the last reply need not be in view. */
const THREAD_END_TOLERANCE = 32;

interface ConversationScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** True from the arrival of an unseen reply until the end of the thread has been in view. */
  hasNewReplyBelow: boolean;
  /** The layout handler of what follows the thread. */
  measureFooter: (event: LayoutChangeEvent) => void;
  /** Keeps the newest reply in view, as the keyboard opens and replies arrive, until a drag. */
  followThread: () => void;
  /** The layout handler of a direct child of the scroll view. */
  scrollToReply: (event: LayoutChangeEvent) => void;
}

export function useConversationScroll(unseenReplyId: string | undefined): ConversationScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(false);
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0, footerHeight: 0 });
  const animated = !useReducedMotion();
  const [isEndInView, setIsEndInView] = useState(true);
  // `unseenReplyId` is cleared as soon as the screen marks the reply as seen.
  const [newReplyId, setNewReplyId] = useState<string>();
  const [viewedReplyId, setViewedReplyId] = useState<string>();
  if (unseenReplyId && unseenReplyId !== newReplyId) setNewReplyId(unseenReplyId);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight, footerHeight } = metricsRef.current;
    if (viewportHeight === 0 || contentHeight === 0) return;
    const endOffset = Math.max(0, contentHeight - footerHeight - viewportHeight);
    const isInView = isFollowingRef.current || offset >= endOffset - THREAD_END_TOLERANCE;
    setIsEndInView(isInView);
    if (isInView) setViewedReplyId(newReplyId);
    if (isFollowingRef.current && changes.offset === undefined)
      scrollViewRef.current?.scrollTo({ y: endOffset, animated });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScrollBeginDrag() {
        isFollowingRef.current = false;
      },
    },
    hasNewReplyBelow: !isEndInView && newReplyId !== viewedReplyId,
    measureFooter: ({ nativeEvent }) => updateMetrics({ footerHeight: nativeEvent.layout.height }),
    followThread() {
      isFollowingRef.current = true;
      updateMetrics({});
    },
    scrollToReply({ nativeEvent: { layout } }) {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, layout.y - REPLY_TOP_MARGIN), animated });
    },
  };
}
