import pick from 'lodash/pick';

import type { Answer } from '@/hooks/use-answers';
import type { OutboxEntry } from '@/services/outbox/outbox-entry';

import type { AnswerContent } from './answer-form';

export interface RefusedChange {
  recordId: string;
  /** The refused entry, and the later entries that cannot succeed without it. */
  entryIds: string[];
  isWithdrawal: boolean;
  /** The latest value of each field that those entries write. */
  content: Partial<AnswerContent>;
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
      const latestFields = Object.assign({}, ...blockedEntries.map(({ fields }) => fields));
      return {
        recordId,
        entryIds: blockedEntries.map(({ id }) => id),
        isWithdrawal: blockedEntries.at(-1)?.operation === 'delete',
        content: pick(latestFields, 'text', 'photoKey', 'choiceIndex'),
      };
    });
}
