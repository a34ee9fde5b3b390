import type { Answer } from '@/hooks/use-answers';
import type { OutboxEntry } from '@/services/outbox/outbox-entry';

interface RefusedChange {
  recordId: string;
  /** The refused entry, and the later entries that cannot succeed without it. */
  entryIds: string[];
  /** The latest text of those entries. It is undefined for a withdrawal. */
  text: string | undefined;
}

function isRefusedBy(
  { status, errorCode, recordId, fields }: OutboxEntry,
  answer: Answer,
): boolean {
  if (status !== 'failed') return false;
  if (errorCode === 'answer_locked') return recordId === answer.id;
  return (
    errorCode === 'already_answered' &&
    recordId !== answer.id &&
    fields.questionId === answer.questionId &&
    fields.questionDate === answer.questionDate
  );
}

/** Returns the writes that the server refused because `ownAnswer` exists or is locked. */
export function listRefusedChanges(entries: OutboxEntry[], ownAnswer: Answer): RefusedChange[] {
  return entries
    .filter((entry) => isRefusedBy(entry, ownAnswer))
    .map(({ recordId, sequence }) => {
      const blockedEntries = entries.filter(
        (entry) => entry.recordId === recordId && entry.sequence >= sequence,
      );
      const texts = blockedEntries.map(({ fields }) => fields.text);
      return {
        recordId,
        entryIds: blockedEntries.map(({ id }) => id),
        text: texts.findLast((text) => typeof text === 'string'),
      };
    });
}
