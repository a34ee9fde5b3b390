export type HapticKind = 'light' | 'heavy' | 'success';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
