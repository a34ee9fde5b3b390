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
  playHaptic: (kind) => void PLAYERS_BY_KIND[kind](),
};
