import type { ErrorCode } from '@/services/api/types';
import type { WritableCollection } from '@/services/sync/collections';

export type Fields = Record<string, unknown>;

export interface Mutation {
  target: WritableCollection | 'couple' | 'fund';
  operation: 'create' | 'update' | 'delete' | 'reminder' | 'seen';
  /** For the couple and the fund, this is the target's name. */
  recordId: string;
  fields: Fields;
  /** The record before an update, which keeps the edit visible if the partner deletes it. */
  baseRecord?: object;
}

/** This is a stored format: a change needs a new `formatVersion` and a migration. */
export interface OutboxEntry extends Mutation {
  formatVersion: 1;
  id: string;
  sequence: number;
  createdAt: string;
  status: 'queued' | 'failed' | 'acknowledged';
  /** True from the moment the entry is sent, unless the API has since refused it. */
  mayBeApplied: boolean;
  errorCode: ErrorCode | null;
  /** The server's key for each local photo that has been uploaded. */
  uploadedKeys: Record<string, string>;
}

export function buildStartDateMutation(startDate: string): Mutation {
  return { target: 'couple', operation: 'update', recordId: 'couple', fields: { startDate } };
}

const TEXT_FIELD_NAMES = [
  'title',
  'goalName',
  'artist',
  'caption',
  'text',
  'note',
  'placeName',
  'link',
  'linkText',
  'amount',
  'goalAmount',
  'price',
] as const;
export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** Returns the fields that hold what the user typed, in display order. */
export function listTextFields(fields: Fields): [TextFieldName, string][] {
  return TEXT_FIELD_NAMES.flatMap((name): [TextFieldName, string][] => {
    const value = fields[name];
    return typeof value === 'string' && value !== '' ? [[name, value]] : [];
  });
}

export function joinTextFields(fields: Fields): string {
  return listTextFields(fields)
    .map(([, text]) => text)
    .join('\n');
}

export function hasContent({ operation }: Mutation): boolean {
  return operation === 'create' || operation === 'update';
}

/** A capsule is sealed from the moment it is saved, unless the server refuses it. */
export function isSealedCapsule({ fields, status, mayBeApplied }: OutboxEntry): boolean {
  return fields.isCapsule === true && (status !== 'failed' || mayBeApplied);
}

/** Returns the text of the record as `entry` would leave it, for display and copying. */
export function getEntryText(entry: OutboxEntry): string {
  const fields: Fields = { ...entry.baseRecord, ...entry.fields };
  return joinTextFields(isSealedCapsule(entry) ? { title: fields.title } : fields);
}

/** Returns the queued entries that no earlier entry of the same record or its parent blocks. */
export function listSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const blockedRecordIds = new Set<unknown>();
  const blockedParentIds = new Set<unknown>();
  const sendableEntries = [];
  for (const entry of entries.filter(({ status }) => status !== 'acknowledged')) {
    const parentId = entry.fields.questionId ?? entry.fields.answerId;
    const isQueued = entry.status === 'queued';
    const isBlocked = blockedRecordIds.has(entry.recordId) || blockedParentIds.has(parentId);
    if (isQueued && !isBlocked) sendableEntries.push(entry);
    blockedRecordIds.add(entry.recordId);
    // After a refused update or delete the record still exists, so its children can be sent.
    if (isQueued || entry.operation === 'create') blockedParentIds.add(entry.recordId);
    // Entries with one parent keep their order, such as a withdrawal and the answer that follows.
    if (parentId && isQueued) {
      blockedParentIds.add(parentId);
      blockedRecordIds.add(parentId);
    }
  }
  return sendableEntries;
}
