import { isSingleton } from '@/services/sync/collections';
import type { RecordCache } from '@/services/sync/record-cache';

import type { Fields, Mutation } from './outbox-entry';

/** Returns the record that a mutation writes, as the last sync left it. */
export async function findSyncedRecord(
  cache: RecordCache,
  { target, recordId }: Pick<Mutation, 'target' | 'recordId'>,
): Promise<Fields | undefined> {
  if (isSingleton(target)) return cache.summary.getState()[target] ?? undefined;
  return cache.findItem(target, recordId);
}
