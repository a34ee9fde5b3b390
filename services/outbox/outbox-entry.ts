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
  /** Also the Idempotency-Key. */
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

/** Returns the text of the record as `entry` would leave it, for display and copying. */
export function getEntryText(entry: OutboxEntry): string {
  return listTextFields({ ...entry.baseRecord, ...entry.fields })
    .map(([, text]) => text)
    .join('\n');
}

/** Returns the queued entries that no earlier entry of the same record or its parent blocks. */
export function listSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const blockedIds = new Set<unknown>();
  const sendableEntries = [];
  for (const entry of entries.filter(({ status }) => status !== 'acknowledged')) {
    const parentId = entry.fields.questionId ?? entry.fields.answerId;
    const isBlocked = blockedIds.has(entry.recordId) || blockedIds.has(parentId);
    if (entry.status === 'queued' && !isBlocked) sendableEntries.push(entry);
    blockedIds.add(entry.recordId);
    // Entries with one parent keep their order, such as a withdrawal and the answer that follows.
    if (parentId && entry.status === 'queued') blockedIds.add(parentId);
  }
  return sendableEntries;
}
