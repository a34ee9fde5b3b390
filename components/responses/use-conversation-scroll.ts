import isEqual from 'lodash/isEqual';
import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The space above an opened reply, which shows what it answers. */
const REPLY_TOP_MARGIN = 120;
/** A reply is in view once this much of it is above the bottom edge. */
const MIN_VISIBLE_HEIGHT = 32;

interface ReplyPosition {
  id: string;
  isBelow: boolean;
}

interface ConversationScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Each measured reply, and whether it is below the viewport. */
  replyPositions: ReplyPosition[];
  /** The layout handler of what follows the thread. */
  measureFooter: (event: LayoutChangeEvent) => void;
  /** Keeps the newest reply in view, as the keyboard opens and replies arrive, until a drag. */
  followThread: () => void;
  /** The layout handler of a reply, which must be a direct child of the scroll view. */
  measureReply: (replyId: string, event: LayoutChangeEvent) => void;
}

/** Scrolls to `highlightedId` when that reply is measured. */
export function useConversationScroll(highlightedId: string | undefined): ConversationScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(false);
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0, footerHeight: 0 });
  const animated = !useReducedMotion();
  const replyOffsetsRef = useRef(new Map<string, number>());
  const [replyPositions, setReplyPositions] = useState<ReplyPosition[]>([]);

  function updateReplyPositions(): void {
    const { offset, viewportHeight } = metricsRef.current;
    if (viewportHeight === 0) return;
    const positions = Array.from(replyOffsetsRef.current, ([id, replyOffset]) => ({
      id,
      isBelow: replyOffset + MIN_VISIBLE_HEIGHT > offset + viewportHeight,
    }));
    setReplyPositions((previous) => (isEqual(previous, positions) ? previous : positions));
  }

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    updateReplyPositions();
    const { viewportHeight, contentHeight, footerHeight } = metricsRef.current;
    if (viewportHeight === 0 || contentHeight === 0) return;
    const endOffset = Math.max(0, contentHeight - footerHeight - viewportHeight);
    if (isFollowingRef.current && changes.offset === undefined)
      scrollViewRef.current?.scrollTo({ y: endOffset, animated });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      // A longer interval can drop the event with the final offset.
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScrollBeginDrag() {
        isFollowingRef.current = false;
      },
    },
    replyPositions,
    measureFooter: ({ nativeEvent }) => updateMetrics({ footerHeight: nativeEvent.layout.height }),
    followThread() {
      isFollowingRef.current = true;
      updateMetrics({});
    },
    measureReply(replyId, { nativeEvent: { layout } }) {
      replyOffsetsRef.current.set(replyId, layout.y);
      updateReplyPositions();
      if (replyId !== highlightedId) return;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, layout.y - REPLY_TOP_MARGIN), animated });
    },
  };
}
