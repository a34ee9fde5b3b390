import type { LocalRecord } from '@/services/outbox/pending-records';
import type { Coordinates } from '@/services/platform/location';

export type Memory = LocalRecord<'memories'>;

/** A `ready` capsule is past its open date, and has not yet been opened on this phone. */
export type CapsuleState = 'refused' | 'sealed' | 'ready' | 'opened';

/** Returns null if `memory` is not a capsule. */
export function getCapsuleState(memory: Memory, openedIds: string[]): CapsuleState | null {
  if (!memory.isCapsule) return null;
  if (memory.isSealed) return 'sealed';
  if (openedIds.includes(memory.id)) return 'opened';
  return memory.syncStatus === 'failed' ? 'refused' : 'ready';
}

export function getMemoryPin({ lat, lng }: Memory): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
