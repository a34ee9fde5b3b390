import { useUser } from '@/hooks/use-account';
import { type FindAnswers, useDeferredAnswerIndex } from '@/hooks/use-answers';
import { useCouple } from '@/hooks/use-couple';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { useCustomQuestions } from '@/hooks/use-question-packs';
import { useCachedItems } from '@/hooks/use-records';
import type { DailyQuestion } from '@/services/api/types';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { buildRounds, type CustomQuestion, type QuestionRound } from './question-rounds';

const NO_ROUNDS: QuestionRound[] = [];

/** A screen that opens above another reuses its rounds. */
const getSharedRounds = memoizeWeakly(
  (
    findAnswers: FindAnswers,
    schedule: DailyQuestion[],
    customQuestions: CustomQuestion[],
    viewerId: string,
    currentDate: string,
  ) => buildRounds({ schedule, customQuestions, findAnswers, viewerId, currentDate }),
);

/** Returns every round since pairing, newest first. A changed answer arrives one render late. */
export function useQuestionRounds(): { rounds: QuestionRound[]; isLoading: boolean } {
  const viewerId = useUser().id;
  const questionDate = useCurrentQuestionDate();
  // After a move west, the latest day that was shown can be ahead of today.
  const { shownUntil } = useCouple();
  const currentDate = shownUntil && shownUntil > questionDate ? shownUntil : questionDate;
  const schedule = useCachedItems('schedule');
  const { records: customQuestions, isLoading: areQuestionsLoading } = useCustomQuestions();
  const { findAnswers, isLoading: areAnswersLoading } = useDeferredAnswerIndex();
  const isLoading = !schedule || areQuestionsLoading || areAnswersLoading;

  if (isLoading) return { rounds: NO_ROUNDS, isLoading };
  const rounds = getSharedRounds(findAnswers, schedule, customQuestions, viewerId, currentDate);
  return { rounds, isLoading };
}
