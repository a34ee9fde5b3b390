import { useDeferredValue, useMemo } from 'react';

import type { LocalRecord } from '@/services/outbox/pending-records';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { useUser } from './use-account';
import { useCoupleSession, useOutboxEntries } from './use-couple-session';
import { type LocalRecords, useCachedItems, useRecordsWithEntries } from './use-records';
import { useNewestRecords } from './use-selections';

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

/** An answer has text, a photo or a choice, and the server withholds all three until the reveal. */
export function isAnswerHidden({ text, photoKey, choiceIndex }: Answer): boolean {
  return text === null && photoKey === null && choiceIndex === null;
}

export type FindAnswers = (question: QuestionReference) => AnswerPair;

export function indexAnswers(answers: Answer[], viewerId: string): FindAnswers {
  // Grouping by date avoids building a key string for each of several thousand answers.
  const answersByDate = new Map<string, Answer[]>();
  for (const answer of answers) {
    const dateAnswers = answersByDate.get(answer.questionDate);
    if (dateAnswers) dateAnswers.push(answer);
    else answersByDate.set(answer.questionDate, [answer]);
  }
  return ({ questionId, questionDate }) => {
    const pair: AnswerPair = {};
    // Pending records come first, so an answer synced from another phone replaces a pending one.
    for (const answer of answersByDate.get(questionDate) ?? []) {
      if (answer.questionId !== questionId) continue;
      pair[answer.userId === viewerId ? 'ownAnswer' : 'partnerAnswer'] = answer;
    }
    return pair;
  };
}

/** All screens share one index of the same answers. */
const getSharedIndex = memoizeWeakly(indexAnswers);

interface AnswerIndex {
  findAnswers: FindAnswers;
  isLoading: boolean;
}

/** Returns every answer. A change arrives one render late, so that a save does not wait for it. */
export function useDeferredAnswers(): LocalRecords<'answers'> {
  const syncedAnswers = useDeferredValue(useCachedItems('answers'));
  const entries = useDeferredValue(useOutboxEntries(({ target }) => target === 'answers'));
  return useRecordsWithEntries<'answers'>(syncedAnswers, entries);
}

export function useDeferredAnswerIndex(): AnswerIndex {
  return useIndexOf(useDeferredAnswers());
}

/** Covers the questions of `questionDate`. A save costs the same however many answers exist. */
export function useDateAnswerIndex(questionDate: string): AnswerIndex {
  const syncedAnswers = useCachedItems('answers');
  const dateAnswers = useMemo(
    () => syncedAnswers?.filter((answer) => answer.questionDate === questionDate),
    [syncedAnswers, questionDate],
  );
  const entries = useOutboxEntries(({ target }) => target === 'answers');
  return useIndexOf(useRecordsWithEntries<'answers'>(dateAnswers, entries));
}

/** Covers today's question without reading every answer. */
export function useNewestAnswerIndex(): AnswerIndex {
  return useIndexOf(useNewestRecords('answers'));
}

function useIndexOf({ records, isLoading }: LocalRecords<'answers'>): AnswerIndex {
  const viewerId = useUser().id;
  return useMemo(
    () => ({ findAnswers: getSharedIndex(records, viewerId), isLoading }),
    [records, viewerId, isLoading],
  );
}

/** Each function resolves once its write is stored in the outbox. */
interface AnswerActions {
  withdrawAnswer: () => Promise<void>;
  sendReminder: () => Promise<void>;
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
    };
  }, [outbox, recordId, questionId]);
}
