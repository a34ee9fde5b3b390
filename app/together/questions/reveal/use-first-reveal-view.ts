import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenVisible } from '@/components/use-is-screen-visible';
import { useMarkViewed } from '@/components/use-mark-viewed';
import type { Answer } from '@/hooks/use-answers';
import { useAdapters } from '@/hooks/use-services';
import { useUnseenIds } from '@/hooks/use-unseen';

/**
 * Becomes true when an unseen reveal is first on screen. At that moment it plays the haptic and
 * marks the reveal as seen, on all of the viewer's phones.
 */
export function useFirstRevealView(ownAnswer: Answer): boolean {
  const { haptics } = useAdapters();
  const isUnseen = useUnseenIds('answers').has(ownAnswer.id);
  const isScreenVisible = useIsScreenVisible();
  const [isFirstView, setIsFirstView] = useState(false);
  if (!isFirstView && isScreenVisible && isUnseen) setIsFirstView(true);
  useMarkViewed('answers', [ownAnswer]);

  useEffect(() => {
    if (!isFirstView) return;
    haptics.playHaptic('success');
    AccessibilityInfo.announceForAccessibility(t`Both answers are open`);
  }, [isFirstView, haptics]);
  return isFirstView;
}
