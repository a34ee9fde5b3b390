import type { LocalRecord } from '@/services/outbox/pending-records';
import type { Coordinates } from '@/services/platform/location';

export type Memory = LocalRecord<'memories'>;

/** A `ready` capsule is past its open date, and has not yet been opened on this phone. */
export type CapsuleState = 'refused' | 'sealed' | 'ready' | 'opened';

export function getMemoryPin({ lat, lng }: Memory): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
