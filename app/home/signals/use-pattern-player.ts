import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useAdapters } from '@/hooks/use-services';
import { listBeatOffsetsMs } from '@/utils/heartbeat-pattern';

import { usePulse } from './pulse';
import { SIGNAL_KINDS, type SignalKind } from './signal-kinds';

interface PatternPlayer {
  intensity: SharedValue<number>;
  playBeat: () => void;
  /** Replaces any playback in progress. */
  playPattern: (pattern: number[]) => void;
  stopPlayback: () => void;
}

/** Plays each beat as a haptic and a pulse together. Playback stops when the screen loses focus. */
export function usePatternPlayer(kind: SignalKind): PatternPlayer {
  const { haptics } = useAdapters();
  const { intensity, startPulse } = usePulse();
  const timersRef = useRef<ReturnType<typeof setTimeout>[]>([]);
  const stopPlayback = useCallback(() => {
    for (const timer of timersRef.current) clearTimeout(timer);
  }, []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  function playBeat(): void {
    haptics.playHaptic(SIGNAL_KINDS[kind].hapticKind);
    startPulse();
  }

  function playPattern(pattern: number[]): void {
    stopPlayback();
    // All timers start now, so that a late beat does not delay the following ones.
    timersRef.current = listBeatOffsetsMs(pattern).map((offsetMs) =>
      setTimeout(playBeat, offsetMs),
    );
  }

  return { intensity, playBeat, playPattern, stopPlayback };
}
