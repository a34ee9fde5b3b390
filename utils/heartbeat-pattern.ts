/** A pattern is the list of intervals, in milliseconds, between consecutive beats. */
import { MAX_PATTERN_DURATION_MS, MAX_PATTERN_INTERVALS } from '@/constants/limits';

/** Three double beats at 75 per minute. */
export const DEFAULT_HEARTBEAT_PATTERN = [180, 620, 180, 620, 180];
export const MAX_TAP_COUNT = MAX_PATTERN_INTERVALS + 1;

/** Returns whether the pattern stays within the API's limits with another tap at `timeMs`. */
export function canAddTap(tapTimesMs: readonly number[], timeMs: number): boolean {
  const firstTimeMs = tapTimesMs[0] ?? timeMs;
  const lastTimeMs = tapTimesMs.at(-1) ?? -Infinity;
  return (
    tapTimesMs.length < MAX_TAP_COUNT &&
    timeMs > lastTimeMs &&
    timeMs - firstTimeMs <= MAX_PATTERN_DURATION_MS
  );
}

export function buildPattern(tapTimesMs: readonly number[]): number[] {
  return tapTimesMs.flatMap((timeMs, index) => {
    const previousTimeMs = tapTimesMs[index - 1];
    return previousTimeMs === undefined ? [] : timeMs - previousTimeMs;
  });
}

/** Returns the time of each beat, measured from the first. */
export function listBeatOffsetsMs(pattern: readonly number[]): number[] {
  const offsetsMs = [0];
  let elapsedMs = 0;
  for (const intervalMs of pattern) {
    elapsedMs += intervalMs;
    offsetsMs.push(elapsedMs);
  }
  return offsetsMs;
}
