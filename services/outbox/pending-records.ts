/** Applies outbox entries on top of synced records, which is what screens show. */
import type { StorageScope } from '@/services/storage-keys';
import { type Collection, getDefinition, type SyncedRecord } from '@/services/sync/collections';

import { type Fields, isSealedCapsule, type OutboxEntry } from './outbox-entry';

export type SyncStatus = 'pending' | 'failed';
/** `syncStatus` is absent once the server has the record as shown. */
export type LocalRecord<Name extends Collection> = SyncedRecord<Name> & { syncStatus?: SyncStatus };

const SEALED_FIELDS = {
  isSealed: true,
  note: null,
  photoKeys: [],
  lat: null,
  lng: null,
  placeName: null,
};

/** Returns the record of a create entry, with the fields that the server would add. */
export function buildPendingRecord(entry: OutboxEntry, { userId, coupleId }: StorageScope): Fields {
  const { target, recordId, createdAt, fields } = entry;
  const { authorField, buildServerFields } = getDefinition(target);
  return {
    ...fields,
    id: recordId,
    coupleId,
    createdAt,
    ...(authorField && { [authorField]: userId }),
    ...buildServerFields?.(createdAt),
    ...(isSealedCapsule(entry) && SEALED_FIELDS),
  };
}

/** Returns `record` after `entry`, or undefined if it no longer exists. */
function applyEntry(
  record: Fields | undefined,
  entry: OutboxEntry,
  scope: StorageScope,
): Fields | undefined {
  // The server keeps a revealed answer and an answered question as they are, so screens must too.
  const isLocked =
    (record && getDefinition(entry.target).isLocked?.(record)) ||
    entry.errorCode === 'question_locked';
  switch (entry.operation) {
    case 'create':
      return record ?? buildPendingRecord(entry, scope);
    case 'update':
      if (isLocked || (!record && entry.status === 'acknowledged')) return record;
      return { ...(record ?? entry.baseRecord), ...entry.fields };
    case 'delete':
      return isLocked || entry.status === 'failed' ? record : undefined;
    case 'reminder':
      return record && { ...record, remindedAt: entry.createdAt };
    case 'seen':
      return record && { ...record, revealSeenAt: entry.createdAt };
  }
}

/** Returns the status of one record from its `entries`. */
export function getSyncStatus(entries: OutboxEntry[]): SyncStatus | undefined {
  const statuses = entries
    .filter(({ operation }) => operation !== 'seen')
    .map(({ status }) => status);
  if (statuses.includes('failed')) return 'failed';
  return statuses.includes('queued') ? 'pending' : undefined;
}

/** `records` and the result are newest first. `entries` belong to the same collection. */
export function applyPendingEntries<Name extends Collection>(
  records: SyncedRecord<Name>[],
  entries: OutboxEntry[],
  scope: StorageScope,
): LocalRecord<Name>[] {
  if (entries.length === 0) return records;
  const localRecords: Fields[] = [...records];
  for (const recordId of new Set(entries.map((entry) => entry.recordId))) {
    const recordEntries = entries.filter((entry) => entry.recordId === recordId);
    const index = localRecords.findIndex(({ id }) => id === recordId);
    let record = localRecords[index];
    for (const entry of recordEntries) record = applyEntry(record, entry, scope);

    const replacements = record ? [{ ...record, syncStatus: getSyncStatus(recordEntries) }] : [];
    if (index === -1) localRecords.unshift(...replacements);
    else localRecords.splice(index, 1, ...replacements);
  }
  return localRecords as unknown as LocalRecord<Name>[];
}
