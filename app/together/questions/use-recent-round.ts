import { useMemo } from 'react';

import { useUser } from '@/hooks/use-account';
import { useNewestAnswerIndex } from '@/hooks/use-answers';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { translateQuestions, useQuestionPacks } from '@/hooks/use-question-packs';
import { useNewestItems, useNewestRecords } from '@/hooks/use-selections';

import { buildRounds, type QuestionRound } from './question-rounds';

/** Whether the answers beyond the newest ones can add nothing to `round`. */
function hasAllAnswers(round: QuestionRound, currentDate: string): boolean {
  const { ownAnswer, partnerAnswer, questionDate } = round;
  if (ownAnswer && partnerAnswer) return true;
  const answer = ownAnswer ?? partnerAnswer;
  return answer ? !answer.revealedAt : questionDate >= currentDate;
}

/** Finds a round among the newest records, which a new phone has before its history. */
export function useRecentRound(questionKey: string): QuestionRound | undefined {
  const viewerId = useUser().id;
  const currentDate = useCurrentQuestionDate();
  const schedule = useNewestItems('schedule');
  const { records } = useNewestRecords('customQuestions');
  const { packs } = useQuestionPacks();
  const { findAnswers, isLoading } = useNewestAnswerIndex();
  return useMemo(() => {
    if (!schedule || isLoading) return undefined;
    const customQuestions = translateQuestions(records, packs);
    return buildRounds({ schedule, customQuestions, findAnswers, viewerId, currentDate }).find(
      (round) => round.id === questionKey && hasAllAnswers(round, currentDate),
    );
  }, [schedule, records, packs, findAnswers, isLoading, viewerId, currentDate, questionKey]);
}
