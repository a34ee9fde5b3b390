import { useEffect, useState } from 'react';

import { MAX_PATTERN_DURATION_MS } from '@/constants/limits';
import { useAdapters } from '@/hooks/use-services';
import { buildPattern, canAddTap, MAX_TAP_COUNT } from '@/utils/heartbeat-pattern';

/** `tooShort` means that the time ran out after one tap. The next tap starts again. */
export type RecordingStatus = 'idle' | 'recording' | 'tooShort' | 'finished';

interface TapRecorder {
  status: RecordingStatus;
  pattern: number[];
  recordTap: () => void;
  stopRecording: () => void;
  resetRecording: () => void;
}

function getStatus(tapCount: number, isStopped: boolean): RecordingStatus {
  if (isStopped && tapCount === 1) return 'tooShort';
  if (isStopped || tapCount === MAX_TAP_COUNT) return 'finished';
  return tapCount === 0 ? 'idle' : 'recording';
}

/** Recording starts with the first tap, and finishes at the duration or tap limit. */
export function useTapRecorder(): TapRecorder {
  const { clock } = useAdapters();
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);
  const [isStopped, setIsStopped] = useState(false);
  const status = getStatus(tapTimesMs.length, isStopped);

  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setTimeout(() => setIsStopped(true), MAX_PATTERN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function resetRecording(): void {
    setTapTimesMs([]);
    setIsStopped(false);
  }

  return {
    status,
    pattern: buildPattern(tapTimesMs),
    recordTap() {
      if (status === 'tooShort') resetRecording();
      const timeMs = clock.getNow().getTime();
      setTapTimesMs((timesMs) => (canAddTap(timesMs, timeMs) ? [...timesMs, timeMs] : timesMs));
    },
    stopRecording: () => setIsStopped(true),
    resetRecording,
  };
}
