/** Applies outbox entries on top of synced records, which is what screens show. */
import groupBy from 'lodash/groupBy';

import type { StorageScope } from '@/services/storage-keys';
import { type Collection, getDefinition, type SyncedRecord } from '@/services/sync/collections';

import { getWrittenFields } from './edit-merging';
import { type Fields, isConflict, isSealedCapsule, type OutboxEntry } from './outbox-entry';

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
  const { authorField, buildServerFields, normalizeRecord } = getDefinition(target);
  const record = {
    ...fields,
    id: recordId,
    coupleId,
    createdAt,
    ...(authorField && { [authorField]: userId }),
    ...buildServerFields?.(createdAt),
    ...(isSealedCapsule(entry) && SEALED_FIELDS),
  };
  return normalizeRecord?.(record) ?? record;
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
      if (isLocked || isConflict(entry) || (!record && entry.status === 'acknowledged'))
        return record;
      return { ...(record ?? entry.baseRecord), ...getWrittenFields(entry) };
    case 'delete':
      return isLocked || entry.status === 'failed' ? record : undefined;
    case 'reminder':
      return record && { ...record, remindedAt: entry.createdAt };
    case 'seen':
      return record;
  }
}

/** Returns the status of one record from its `entries`. */
export function getSyncStatus(entries: OutboxEntry[]): SyncStatus | undefined {
  const statuses = entries.map(({ status }) => status);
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
  const entriesByRecordId = new Map(Object.entries(groupBy(entries, 'recordId')));
  const applyEntries = (recordEntries: OutboxEntry[], syncedRecord?: Fields): Fields[] => {
    let record = syncedRecord;
    for (const entry of recordEntries) record = applyEntry(record, entry, scope);
    return record ? [{ ...record, syncStatus: getSyncStatus(recordEntries) }] : [];
  };

  const syncedRecords: Fields[] = [];
  for (const record of records) {
    const recordEntries = entriesByRecordId.get(record.id);
    if (recordEntries) {
      syncedRecords.push(...applyEntries(recordEntries, record));
      entriesByRecordId.delete(record.id);
    } else {
      syncedRecords.push(record);
    }
  }
  const unsyncedRecords = Array.from(entriesByRecordId.values())
    .flatMap((recordEntries) => applyEntries(recordEntries))
    .reverse();
  return [...unsyncedRecords, ...syncedRecords] as unknown as LocalRecord<Name>[];
}

/** Leaves out the entries that the server refused, and those that wait behind one. */
export function listAcceptedEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const blockingEntries = entries.filter(
    (entry) => entry.status === 'failed' && !isConflict(entry),
  );
  const blockedIds = new Set(blockingEntries.map(({ recordId }) => recordId));
  return entries.filter(
    ({ status, recordId }) =>
      status === 'acknowledged' || (status === 'queued' && !blockedIds.has(recordId)),
  );
}
