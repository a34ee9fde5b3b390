import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '../haptics';

const PLAYERS_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const nativeHaptics: Haptics = {
  // Every haptic has a visible counterpart, so a phone that cannot vibrate is not an error.
  playHaptic: (kind) => void PLAYERS_BY_KIND[kind]().catch(() => undefined),
};
