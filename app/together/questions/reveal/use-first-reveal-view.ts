import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useStore } from 'zustand';

import { type Answer, useAnswerActions } from '@/hooks/use-answers';
import { useAppLock } from '@/hooks/use-app-lock';
import { useAdapters } from '@/hooks/use-services';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A screen stays focused, and can still sync, in the background and beneath the app lock. */
function useIsScreenVisible(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isUnlocked = useStore(useAppLock().state, ({ status }) => status === 'unlocked');
  return useIsFocused() && isUnlocked && appState !== 'background';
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
    AccessibilityInfo.announceForAccessibility(t`Both answers are open`);
    void markRevealSeen();
  }, [isFirstView, haptics, markRevealSeen]);
  return isFirstView;
}
