/** Compares a retained record with the server's, by the collection's definition. */
import {
  buildCoverMutation,
  COVER_RECORD_ID,
  type Fields,
  type Mutation,
} from '@/services/outbox/outbox-entry';
import { isLocalPhotoKey } from '@/services/outbox/photo-keys';
import { buildCreateFields } from '@/services/outbox/record-copy';
import { getDefinition, pickWritableFields } from '@/services/sync/collections';
import { pickChangedFields } from '@/utils/changed-fields';

import { isOwnRecord, type RecordState, type RetainedRecord } from './retained-records';

/** Why a change cannot be sent. Only `missingParent` can pass. */
export type SendBlocker = 'missingParent' | 'redacted' | 'locked' | 'onlyPhotos';

export interface LostChange {
  /** The record's id. */
  id: string;
  mutation: Mutation;
  lostPhotoCount: number;
  blocker?: SendBlocker;
}

export interface ServerView {
  userId: string;
  statesById: Map<string, RecordState>;
  /** The local keys of the photos that were never uploaded, and are still on this phone. */
  storedPhotoKeys: string[];
}

function listPhotoKeys({ target, record }: RecordState): unknown[] {
  const { photoFields = [] } = getDefinition(target);
  return photoFields.flatMap((name) => record?.[name] ?? []);
}

function isParentReady(parentId: string, { statesById }: ServerView): boolean {
  const parent = statesById.get(parentId);
  if (!parent?.record) return false;
  return getDefinition(parent.target).acceptsChildren?.(parent.record) ?? true;
}

function buildLostCreate(retained: RetainedRecord, record: Fields, server: ServerView): LostChange {
  const { id, target, parentId } = retained;
  const { contentFields, privateValues, isRedacted } = getDefinition(target);
  const isStored = (key: unknown): boolean => server.storedPhotoKeys.includes(key as string);
  const fields = { ...buildCreateFields(target, record, isStored), ...privateValues };

  let blocker: SendBlocker | undefined;
  if (isRedacted?.(record)) blocker = 'redacted';
  else if (contentFields?.every((name) => (fields[name] ?? '') === '')) blocker = 'onlyPhotos';
  else if (parentId && !isParentReady(parentId, server)) blocker = 'missingParent';
  const createdAt = record.createdAt as string | undefined;
  return {
    id,
    mutation: { target, operation: 'create', recordId: id, fields, createdAt },
    lostPhotoCount: listPhotoKeys(retained).filter((key) => !isStored(key)).length,
    blocker,
  };
}

/** An update leaves the server's photos as they are, and can unshare a record but not share it. */
function findLostUpdate(retained: RetainedRecord, baseRecord: Fields): LostChange | null {
  const { id, target, record } = retained;
  const { photoFields = [], privateValues = {}, isRedacted, isLocked } = getDefinition(target);
  if (!record || isRedacted?.(record) || isRedacted?.(baseRecord)) return null;

  const fields = pickChangedFields(baseRecord, pickWritableFields(target, record));
  const sharedNames = Object.keys(pickChangedFields(record, privateValues));
  for (const name of [...photoFields, ...sharedNames]) delete fields[name];
  const hasChangedFields = Object.keys(fields).length > 0;
  // Another phone can share the record before this update arrives.
  if (sharedNames.length === 0) Object.assign(fields, privateValues);

  const serverKeys = listPhotoKeys({ id, target, record: baseRecord });
  const lostPhotoCount = listPhotoKeys(retained).filter(
    (key) => !isLocalPhotoKey(key) && !serverKeys.includes(key),
  ).length;
  if (!hasChangedFields && lostPhotoCount === 0) return null;

  let blocker: SendBlocker | undefined;
  if (!hasChangedFields) blocker = 'onlyPhotos';
  else if (isLocked?.(baseRecord)) blocker = 'locked';
  const mutation: Mutation = { target, operation: 'update', recordId: id, fields, baseRecord };
  return { id, mutation, lostPhotoCount, blocker };
}

function buildLostDelete({ id, target }: RetainedRecord, baseRecord: Fields): LostChange {
  const { parentField, isLocked } = getDefinition(target);
  // The parent's id makes a sibling that replaced this record wait for the delete.
  const fields = parentField ? { [parentField]: baseRecord[parentField] } : {};
  return {
    id,
    mutation: { target, operation: 'delete', recordId: id, fields, baseRecord },
    lostPhotoCount: 0,
    blocker: isLocked?.(baseRecord) ? 'locked' : undefined,
  };
}

/** A memory's photo can be the cover again if the server still has it. */
function findLostCover(
  { id, record }: RetainedRecord,
  serverRecord: Fields,
  { statesById, storedPhotoKeys }: ServerView,
): LostChange | null {
  const photoKey = record?.coverPhotoKey as string | null | undefined;
  if (photoKey === undefined || photoKey === serverRecord.coverPhotoKey) return null;
  const memory = Array.from(statesById.values()).find(
    (state) => state.target === 'memories' && listPhotoKeys(state).includes(photoKey),
  );
  const mutation = buildCoverMutation(photoKey, memory?.id);
  return photoKey === null || memory || storedPhotoKeys.includes(photoKey)
    ? { id, mutation, lostPhotoCount: 0 }
    : { id, mutation, lostPhotoCount: 1, blocker: 'onlyPhotos' };
}

function findLostChange(retained: RetainedRecord, server: ServerView): LostChange | null {
  const current = server.statesById.get(retained.id);
  if (!current) return retained.record && buildLostCreate(retained, retained.record, server);
  // A record that the server knows as deleted never comes back.
  if (!current.record) return null;
  if (retained.id === COVER_RECORD_ID) return findLostCover(retained, current.record, server);
  if (retained.record) return findLostUpdate(retained, current.record);
  return isOwnRecord(current, server.userId) ? buildLostDelete(retained, current.record) : null;
}

/** Deletes come first, a child's before its parent's, because they can free a unique value. */
function getSendPriority({ mutation }: LostChange): number {
  if (mutation.operation !== 'delete') return 0;
  return getDefinition(mutation.target).parentField ? 2 : 1;
}

/** Returns what `server` lacks of `retainedRecords`, in the order in which to send it. */
export function listLostChanges(
  retainedRecords: RetainedRecord[],
  server: ServerView,
): LostChange[] {
  return retainedRecords
    .flatMap((retained) => findLostChange(retained, server) ?? [])
    .sort((first, second) => getSendPriority(second) - getSendPriority(first));
}
