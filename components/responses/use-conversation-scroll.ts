import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The space above an opened reply, which shows what it answers. */
const REPLY_TOP_MARGIN = 120;

interface ConversationScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  measureFooter: (event: LayoutChangeEvent) => void;
  /** Keeps the newest reply in view, as the keyboard opens and replies arrive, until a drag. */
  followThread: () => void;
  /** The layout handler of a direct child of the scroll view. */
  scrollToReply: (event: LayoutChangeEvent) => void;
}

export function useConversationScroll(): ConversationScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(false);
  const animated = !useReducedMotion();

  const heightsRef = useRef({ viewport: 0, content: 0, footer: 0 });

  function scrollToEndIfFollowing(): void {
    if (!isFollowingRef.current) return;
    const { viewport, content, footer } = heightsRef.current;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, content - footer - viewport), animated });
  }

  function updateHeight(part: keyof typeof heightsRef.current, height: number): void {
    heightsRef.current[part] = height;
    scrollToEndIfFollowing();
  }

  return {
    measureFooter: (event) => updateHeight('footer', event.nativeEvent.layout.height),
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: (event) => updateHeight('viewport', event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => updateHeight('content', height),
      onScrollBeginDrag() {
        isFollowingRef.current = false;
      },
    },
    followThread() {
      isFollowingRef.current = true;
      scrollToEndIfFollowing();
    },
    scrollToReply({ nativeEvent: { layout } }) {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, layout.y - REPLY_TOP_MARGIN), animated });
    },
  };
}
