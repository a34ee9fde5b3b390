import type { HapticKind, Haptics } from '@/services/platform/haptics';

export class FakeHaptics implements Haptics {
  readonly playedHaptics: { kind: HapticKind; timeMs: number }[] = [];

  playHaptic(kind: HapticKind): void {
    this.playedHaptics.push({ kind, timeMs: Date.now() });
  }
}
