/** Finds the acknowledged writes that a complete sync did not bring back. */
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import { type Fields, hasContent, type OutboxEntry } from '@/services/outbox/outbox-entry';
import { findSyncedRecord } from '@/services/outbox/synced-record';
import type { RecordCache } from '@/services/sync/record-cache';

/** Whether a field that `updates` changed still has the value from before the first of them. */
function hasOriginalValue(record: Fields, updates: OutboxEntry[]): boolean {
  const writtenFields = Object.fromEntries(updates.flatMap(({ fields }) => Object.entries(fields)));
  return Object.entries(writtenFields).some(([name, value]) => {
    const original: Fields = { ...updates.find(({ fields }) => name in fields)?.baseRecord };
    return (
      name in original && isEqual(record[name], original[name]) && !isEqual(record[name], value)
    );
  });
}

/** `writes` are the acknowledged writes of one record, oldest first, ending with `lastWrite`. */
async function areWritesMissing(
  cache: RecordCache,
  writes: OutboxEntry[],
  lastWrite: OutboxEntry,
): Promise<boolean> {
  const record = await findSyncedRecord(cache, lastWrite);
  if (lastWrite.operation === 'delete') return Boolean(record);
  if (record) {
    return hasOriginalValue(
      record,
      writes.filter(({ operation }) => operation === 'update'),
    );
  }
  return !(await cache.findItem('tombstones', lastWrite.recordId));
}

/**
 * Returns those of `acknowledgedIds` whose writes `cache` lacks. A record with a later write is
 * left out, because sending an earlier one after it could undo it.
 */
export async function listMissingWriteIds(
  cache: RecordCache,
  entries: OutboxEntry[],
  acknowledgedIds: string[],
): Promise<string[]> {
  const checkedIds = new Set(acknowledgedIds);
  const allWrites = entries.filter((entry) => hasContent(entry) || entry.operation === 'delete');
  const missingIds = [];
  for (const writes of Object.values(groupBy(allWrites, 'recordId'))) {
    const lastWrite = writes.at(-1);
    if (!lastWrite || !writes.every(({ id }) => checkedIds.has(id))) continue;
    if (await areWritesMissing(cache, writes, lastWrite))
      missingIds.push(...writes.map(({ id }) => id));
  }
  return missingIds;
}
