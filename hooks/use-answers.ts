import { useMemo } from 'react';

import type { LocalRecord } from '@/services/outbox/pending-records';

import { useUser } from './use-account';
import { useRecords } from './use-records';

export type Answer = LocalRecord<'answers'>;

/** A bank question repeats, so only its id and date together identify one round. */
export interface QuestionReference {
  questionId: string;
  questionDate: string;
}

interface QuestionAnswers {
  ownAnswer?: Answer;
  partnerAnswer?: Answer;
  isLoading: boolean;
}

export function useQuestionAnswers({
  questionId,
  questionDate,
}: QuestionReference): QuestionAnswers {
  const userId = useUser().id;
  const { records, isLoading } = useRecords('answers');
  return useMemo(() => {
    const answers = records.filter(
      (answer) => answer.questionDate === questionDate && answer.questionId === questionId,
    );
    return {
      ownAnswer: answers.findLast((answer) => answer.userId === userId),
      partnerAnswer: answers.find((answer) => answer.userId !== userId),
      isLoading,
    };
  }, [records, isLoading, userId, questionId, questionDate]);
}
