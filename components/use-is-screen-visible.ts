import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAppLock } from '@/hooks/use-app-lock';

import { useIsCovered } from './overlay';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A screen stays focused in the background, and beneath a sheet or the app lock. */
export function useIsScreenObscured(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isUnlocked = useStore(useAppLock().state, ({ status }) => status === 'unlocked');
  const isCovered = useIsCovered();
  return isCovered || !isUnlocked || appState === 'background';
}

export function useIsScreenVisible(): boolean {
  const isObscured = useIsScreenObscured();
  return useIsFocused() && !isObscured;
}
