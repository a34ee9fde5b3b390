import { useMemo } from 'react';

import type { JournalCriteria, JournalFilter } from '@/app/navigation/stack';
import { type Reaction, type ResponseIndex, useResponseIndex } from '@/hooks/use-responses';

import { searchRounds } from './search-rounds';
import { listAnswerIds, type QuestionRound } from '../question-rounds';

/** Whether either partner loved the other's answer. */
export function isRoundLoved(
  round: QuestionRound,
  reactionIndex: ResponseIndex<Reaction>,
): boolean {
  return listAnswerIds(round).some((id) => reactionIndex.get(id)?.at(-1)?.kind === 'love');
}

function filterRounds(
  rounds: QuestionRound[],
  reactionIndex: ResponseIndex<Reaction>,
  filter: JournalFilter,
): QuestionRound[] {
  switch (filter) {
    case 'all':
      return rounds;
    case 'yourTurn':
      return rounds.filter(({ status }) => status === 'yourTurn');
    case 'unanswered':
      return rounds.filter(({ ownAnswer }) => !ownAnswer);
    case 'loved':
      return rounds.filter((round) => isRoundLoved(round, reactionIndex));
  }
}

/** Returns the first `maxCount` of the `rounds` that the journal lists for `criteria`. */
export function useJournalRounds(
  rounds: QuestionRound[],
  { filter, query }: JournalCriteria,
  maxCount = Infinity,
): QuestionRound[] {
  const reactionIndex = useResponseIndex('reactions');
  const replyIndex = useResponseIndex('comments');
  return useMemo(
    () => searchRounds(filterRounds(rounds, reactionIndex, filter), replyIndex, query, maxCount),
    [rounds, reactionIndex, replyIndex, filter, query, maxCount],
  );
}
