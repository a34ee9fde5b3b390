import { useMemo } from 'react';

import type { LocalRecord } from '@/services/outbox/pending-records';

import { useUser } from './use-account';
import { useCoupleSession } from './use-couple-session';
import { useRecords } from './use-records';

export type Answer = LocalRecord<'answers'>;

/** A bank question repeats, so only its id and date together identify one round. */
export interface QuestionReference {
  questionId: string;
  questionDate: string;
}

export interface AnswerPair {
  ownAnswer?: Answer;
  partnerAnswer?: Answer;
}

export function getQuestionKey({ questionDate, questionId }: QuestionReference): string {
  return `${questionDate}/${questionId}`;
}

export function indexAnswers(answers: Answer[], viewerId: string): Map<string, AnswerPair> {
  const answersByKey = new Map<string, AnswerPair>();
  // Pending records come first, so an answer synced from another phone replaces a pending one.
  for (const answer of answers) {
    const questionKey = getQuestionKey(answer);
    const pair = answersByKey.get(questionKey) ?? {};
    pair[answer.userId === viewerId ? 'ownAnswer' : 'partnerAnswer'] = answer;
    answersByKey.set(questionKey, pair);
  }
  return answersByKey;
}

/** Returns every answer, grouped by `getQuestionKey`. */
export function useAnswerIndex(): { answersByKey: Map<string, AnswerPair>; isLoading: boolean } {
  const viewerId = useUser().id;
  const { records, isLoading } = useRecords('answers');
  const answersByKey = useMemo(() => indexAnswers(records, viewerId), [records, viewerId]);
  return { answersByKey, isLoading };
}

/** Each function resolves once its write is stored in the outbox. */
interface AnswerActions {
  withdrawAnswer: () => Promise<void>;
  sendReminder: () => Promise<void>;
  markRevealSeen: () => Promise<void>;
}

export function useAnswerActions({ id: recordId, questionId }: Answer): AnswerActions {
  const { outbox } = useCoupleSession();
  return useMemo(() => {
    const mutation = { target: 'answers', recordId, fields: {} } as const;
    return {
      // questionId makes a new answer to the same question wait until this one is deleted.
      withdrawAnswer: () =>
        outbox.enqueueMutation({ ...mutation, operation: 'delete', fields: { questionId } }),
      sendReminder: () => outbox.enqueueMutation({ ...mutation, operation: 'reminder' }),
      markRevealSeen: () => outbox.enqueueMutation({ ...mutation, operation: 'seen' }),
    };
  }, [outbox, recordId, questionId]);
}
