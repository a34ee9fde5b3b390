/**
 * Converts the outbox entries and drafts of earlier releases. A change to their shape, or to the
 * names and fields of a collection or a form, needs a step here. A step must be deterministic,
 * because it runs at each launch until the item is next stored.
 */
import type { Fields, OutboxEntry } from './outbox-entry';

/** The format of outbox entries and drafts. Release 0.1.0 stored version 1. */
export const FORMAT_VERSION = 2;

/** An entry of any version, whose `target` can be a collection that no longer exists. */
export interface StoredEntry extends Omit<OutboxEntry, 'target'> {
  target: string;
}

export interface StoredDraft {
  formatVersion: number;
  draftKey: string;
  text: string;
}

interface MigrationStep {
  fromVersion: number;
  migrateEntry?: (entry: StoredEntry) => StoredEntry;
  migrateDraft?: (draft: StoredDraft) => StoredDraft;
}

/** The API no longer rewords a custom question. As a failed entry, the text can be asked as new. */
function refuseRewording(entry: StoredEntry): StoredEntry {
  const isRewording = entry.target === 'customQuestions' && entry.operation === 'update';
  if (!isRewording || entry.status === 'acknowledged') return entry;
  return { ...entry, status: 'failed', errorCode: 'question_locked' };
}

/** The collections of release 0.1.0 that could target only answers, with their current names. */
export const RENAMED_COLLECTIONS: Record<string, string> = {
  answerComments: 'comments',
  answerReactions: 'reactions',
};

export function replaceAnswerId({ answerId, ...fields }: Fields): Fields {
  return answerId ? { ...fields, targetCollection: 'answers', targetId: answerId } : fields;
}

function retargetResponse(entry: StoredEntry): StoredEntry {
  const target = RENAMED_COLLECTIONS[entry.target];
  if (!target) return entry;
  // A newer server answers the old routes with `not_found`, which for a delete counted as success.
  const mayHaveMissedRoute = entry.errorCode === 'not_found' || entry.operation === 'delete';
  return {
    ...entry,
    target,
    fields: replaceAnswerId(entry.fields),
    baseRecord: entry.baseRecord && replaceAnswerId({ ...entry.baseRecord }),
    // An attempt before the server's upgrade may have been applied.
    ...(mayHaveMissedRoute && { status: 'queued', errorCode: null, mayBeApplied: true }),
  };
}

function convertSeenReveal(entry: StoredEntry): StoredEntry {
  if (entry.operation !== 'seen') return entry;
  const fields = { collection: 'answers', recordIds: [entry.recordId] };
  return { ...entry, target: 'unseenItems', recordId: entry.id, fields };
}

/** In ascending order. */
const MIGRATION_STEPS: MigrationStep[] = [
  {
    fromVersion: 1,
    migrateEntry: refuseRewording,
    // A form draft's key starts with the collection that the form writes.
    migrateDraft: (draft) => ({
      ...draft,
      draftKey: draft.draftKey.replace(/^form\/capsules\//, 'form/memories/capsules/'),
    }),
  },
  {
    fromVersion: 1,
    migrateEntry: retargetResponse,
    migrateDraft: (draft) => ({
      ...draft,
      draftKey: draft.draftKey.replace(/^form\/answerComments\//, 'form/comments/'),
    }),
  },
  { fromVersion: 1, migrateEntry: convertSeenReveal },
];

function listSteps(formatVersion: number): MigrationStep[] {
  return MIGRATION_STEPS.filter(({ fromVersion }) => fromVersion >= formatVersion);
}

/** Such an item comes from a later release. It is kept in storage, and neither shown nor sent. */
export function hasNewerFormat({ formatVersion }: StoredEntry | StoredDraft): boolean {
  return formatVersion > FORMAT_VERSION;
}

export function migrateEntry(storedEntry: StoredEntry): OutboxEntry {
  let entry = storedEntry;
  for (const step of listSteps(entry.formatVersion)) entry = step.migrateEntry?.(entry) ?? entry;
  return { ...entry, formatVersion: FORMAT_VERSION } as OutboxEntry;
}

export function migrateDraft(storedDraft: StoredDraft): StoredDraft {
  let draft = storedDraft;
  for (const step of listSteps(draft.formatVersion)) draft = step.migrateDraft?.(draft) ?? draft;
  return { ...draft, formatVersion: FORMAT_VERSION };
}
