import { randomUUID } from 'expo-crypto';

import type { ErrorCode, SeenCollection } from '@/services/api/types';
import {
  type Collection,
  getDefinition,
  type Singleton,
  type TextFieldName,
  type WritableCollection,
} from '@/services/sync/collections';

export type Fields = Record<string, unknown>;

/** The cover counts as a record of its own, so that its refusal cannot hold up the start date. */
export const COVER_RECORD_ID = 'cover';

export interface Mutation {
  target: WritableCollection | Singleton | 'unseenItems';
  operation: 'create' | 'update' | 'delete' | 'reminder' | 'seen';
  /** For a singleton, this is the target's name or `COVER_RECORD_ID`. */
  recordId: string;
  fields: Fields;
  /** The record as the user saw it before an update. Without it, the update never conflicts. */
  baseRecord?: object;
  /** Orders the entry like a `parentField`, for a parent that `fields` does not name. */
  parentId?: string;
  /** Defaults to now. A record that is sent again keeps its own. */
  createdAt?: string;
}

/** This is a stored format: a change needs a step in `migrations.ts`. */
export interface OutboxEntry extends Mutation {
  formatVersion: number;
  id: string;
  sequence: number;
  createdAt: string;
  status: 'queued' | 'failed' | 'acknowledged';
  /** True from the moment the entry is sent, unless the API has since refused it. */
  mayBeApplied: boolean;
  errorCode: ErrorCode | null;
  /** The server's key for each local photo that has been uploaded. */
  uploadedKeys: Record<string, string>;
  /** Former values of `fields`, which an earlier entry of the record may have written. */
  replacedFields?: Fields[];
}

export function buildStartDateMutation(startDate: string, originalDate: string): Mutation {
  return {
    target: 'couple',
    operation: 'update',
    recordId: 'couple',
    fields: { startDate },
    baseRecord: { startDate: originalDate },
  };
}

/** Such an entry waits for the user's choice. Until then it has no effect on its record. */
export function isConflict({ status, errorCode }: OutboxEntry): boolean {
  return status === 'failed' && errorCode === 'edit_conflict';
}

/** With `memoryId`, it is sent after that memory's create and before its delete. */
export function buildCoverMutation(coverPhotoKey: string | null, memoryId?: string): Mutation {
  return {
    target: 'couple',
    operation: 'update',
    recordId: COVER_RECORD_ID,
    fields: { coverPhotoKey },
    parentId: memoryId,
  };
}

export function buildSeenMutation(collection: SeenCollection, recordIds: string[]): Mutation {
  return {
    target: 'unseenItems',
    operation: 'seen',
    recordId: randomUUID(),
    fields: { collection, recordIds },
  };
}

interface TargetFields {
  target: Collection | Singleton;
  fields: Fields;
}

/** Returns the fields that hold what the user typed, in display order. */
export function listTextFields({ target, fields }: TargetFields): [TextFieldName, string][] {
  const textFields = (getDefinition(target).textFields ?? []) as TextFieldName[];
  return textFields.flatMap((name): [TextFieldName, string][] => {
    const value = fields[name];
    return typeof value === 'string' && value !== '' ? [[name, value]] : [];
  });
}

/** A form holds each item as `{ text }`, because react-hook-form has no lists of strings. */
export function listTextItems({ target, fields }: TargetFields): string[] {
  const { textListField = '' } = getDefinition(target);
  const items = (fields[textListField] ?? []) as (string | { text: string })[];
  return items.map((item) => (typeof item === 'string' ? item : item.text));
}

export function joinTextFields(targetFields: TargetFields): string {
  return listTextFields(targetFields)
    .map(([, text]) => text)
    .concat(listTextItems(targetFields))
    .join('\n');
}

export function hasContent({ operation }: Mutation): boolean {
  return operation === 'create' || operation === 'update';
}

/** Whether `entry` is an unsent write of a record that is deleted with the record `parentId`. */
export function isOpenChildWrite(entry: OutboxEntry, parentId: string): boolean {
  const { parentField, isDeletedWithParent } = getDefinition(entry.target);
  if (!parentField || !isDeletedWithParent || entry.status === 'acknowledged') return false;
  const record: Fields = { ...entry.baseRecord, ...entry.fields };
  return hasContent(entry) && record[parentField] === parentId;
}

/** A capsule is sealed from the moment it is saved, unless the server refuses it. */
export function isSealedCapsule({ target, fields, status, mayBeApplied }: OutboxEntry): boolean {
  const isCapsule = target === 'memories' && fields.isCapsule === true;
  return isCapsule && (status !== 'failed' || mayBeApplied);
}

/** Returns the text of the record as `entry` would leave it, for display and copying. */
export function getEntryText(entry: OutboxEntry): string {
  const fields: Fields = { ...entry.baseRecord, ...entry.fields };
  return joinTextFields({
    target: entry.target,
    fields: isSealedCapsule(entry) ? { title: fields.title } : fields,
  });
}
