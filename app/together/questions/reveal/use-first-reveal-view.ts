import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { type Answer, useAnswerActions } from '@/hooks/use-answers';
import { useAdapters } from '@/hooks/use-services';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A focused screen stays focused in the background, where Android keeps the socket open. */
function useIsScreenVisible(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return useIsFocused() && appState !== 'background';
}

/**
 * Becomes true when an unseen reveal is first on screen. At that moment it plays the haptic and
 * marks the reveal as seen, on all of the viewer's phones.
 */
export function useFirstRevealView(ownAnswer: Answer): boolean {
  const { haptics } = useAdapters();
  const { markRevealSeen } = useAnswerActions(ownAnswer);
  const isScreenVisible = useIsScreenVisible();
  const [isFirstView, setIsFirstView] = useState(false);
  if (!isFirstView && isScreenVisible && ownAnswer.revealSeenAt === null) setIsFirstView(true);

  useEffect(() => {
    if (!isFirstView) return;
    haptics.playHaptic('success');
    AccessibilityInfo.announceForAccessibility('Both answers are open');
    void markRevealSeen();
  }, [isFirstView, haptics, markRevealSeen]);
  return isFirstView;
}
