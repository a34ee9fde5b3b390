/** Selects what a phone keeps when its server has lost writes. */
import {
  COVER_RECORD_ID,
  type Fields,
  type Mutation,
  type OutboxEntry,
} from '@/services/outbox/outbox-entry';
import { COLLECTIONS, getDefinition, isWritable } from '@/services/sync/collections';
import type { RecordCache } from '@/services/sync/record-cache';

export interface RecordState {
  /** The `recordId` of the mutations that write the record. */
  id: string;
  target: Mutation['target'];
  /** null for a deleted record. */
  record: Fields | null;
}

/** This is a stored format. */
export interface RetainedRecord extends RecordState {
  /** The id in `parentField`, if it names a record and not, for example, a bank question. */
  parentId?: string;
  /** True if only an unsent outbox entry holds the record. */
  isOnlyQueued: boolean;
}

/** A singleton has no author, and belongs to both partners. */
export function isOwnRecord({ target, record }: RecordState, userId: string): boolean {
  const { authorField } = getDefinition(target);
  return !authorField || record?.[authorField] === userId;
}

/** Returns every record and tombstone of `cache` that the outbox could write, keyed by id. */
export async function readRecordStates(cache: RecordCache): Promise<Map<string, RecordState>> {
  const states = new Map<string, RecordState>();
  const tombstones = await cache.listItems('tombstones');
  for (const target of COLLECTIONS.filter(isWritable)) {
    for (const { collection, id } of tombstones) {
      if (collection === getDefinition(target).route) states.set(id, { id, target, record: null });
    }
    for (const record of await cache.listItems(target)) {
      states.set(record.id, { id: record.id, target, record });
    }
  }
  const { couple } = cache.summary.getState();
  if (couple) {
    const { startDate, coverPhotoKey } = couple;
    const target = 'couple';
    states.set(target, { id: target, target, record: { startDate } });
    states.set(COVER_RECORD_ID, { id: COVER_RECORD_ID, target, record: { coverPhotoKey } });
  }
  return states;
}

function applyEntry(record: Fields | null | undefined, entry: OutboxEntry): Fields | null {
  if (entry.operation === 'delete') return null;
  return { createdAt: entry.createdAt, ...(record ?? entry.baseRecord), ...entry.fields };
}

/** Returns the records of `userId` with `entries` applied, and the ids of deleted records. */
export function selectRetainedRecords(
  cachedStates: Map<string, RecordState>,
  entries: OutboxEntry[],
  userId: string,
): RetainedRecord[] {
  const retainedById = new Map<string, RetainedRecord>();
  for (const state of cachedStates.values()) {
    if (state.record && !isOwnRecord(state, userId)) continue;
    retainedById.set(state.id, { ...state, isOnlyQueued: false });
  }
  for (const entry of entries) {
    if (!['create', 'update', 'delete'].includes(entry.operation)) continue;
    const previous = retainedById.get(entry.recordId);
    retainedById.set(entry.recordId, {
      id: entry.recordId,
      target: entry.target,
      // An edit of a deleted record must not bring it back.
      record: previous?.record === null ? null : applyEntry(previous?.record, entry),
      isOnlyQueued: previous?.isOnlyQueued ?? entry.status !== 'acknowledged',
    });
  }
  return Array.from(retainedById.values(), (retained) => {
    const parentId = String(retained.record?.[getDefinition(retained.target).parentField ?? '']);
    const isParentRecord = cachedStates.has(parentId) || retainedById.has(parentId);
    return isParentRecord ? { ...retained, parentId } : retained;
  });
}

/** Returns the edits of `recordId` that the server has not accepted. */
export function listOpenUpdates(entries: OutboxEntry[], recordId: string): OutboxEntry[] {
  return entries.filter(
    (entry) =>
      entry.recordId === recordId &&
      entry.operation === 'update' &&
      entry.status !== 'acknowledged',
  );
}

/** An edit that waits in the outbox can have changed since the snapshot. */
export function applyOpenUpdates(retained: RetainedRecord, entries: OutboxEntry[]): RetainedRecord {
  const updates = listOpenUpdates(entries, retained.id);
  return retained.record
    ? { ...retained, record: updates.reduce<Fields | null>(applyEntry, retained.record) }
    : retained;
}
