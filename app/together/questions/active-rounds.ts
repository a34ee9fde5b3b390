import type { UnseenItem } from '@/services/api/types';

import type { QuestionRound } from './question-rounds';

interface ViewerState {
  draftedKeys: string[];
  currentDate: string;
  unseenItems: UnseenItem[];
}

/**
 * Returns the rounds for "Whenever you like", in this order: unsent work, unseen reveals and
 * replies, today's custom questions, the viewer's turns, and questions that await the partner.
 */
export function listActiveRounds(
  rounds: QuestionRound[],
  { draftedKeys, currentDate, unseenItems }: ViewerState,
): QuestionRound[] {
  const unseenAnswerIds = new Set<string | null | undefined>(
    unseenItems.map((item) => (item.collection === 'comments' ? item.targetId : item.recordId)),
  );
  const predicates: ((round: QuestionRound) => boolean)[] = [
    ({ id, ownAnswer }) => draftedKeys.includes(id) || ownAnswer?.syncStatus === 'failed',
    ({ ownAnswer, partnerAnswer }) =>
      unseenAnswerIds.has(ownAnswer?.id) || unseenAnswerIds.has(partnerAnswer?.id),
    ({ customQuestion, questionDate }) => Boolean(customQuestion) && questionDate >= currentDate,
    ({ status }) => status === 'yourTurn',
    ({ customQuestion, status }) => Boolean(customQuestion) && status !== 'revealed',
  ];
  return Array.from(new Set(predicates.flatMap((predicate) => rounds.filter(predicate))));
}
