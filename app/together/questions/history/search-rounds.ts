import { listThreadReplies, type Reply, type ResponseIndex } from '@/hooks/use-responses';
import { memoizeWeakly } from '@/utils/memoize-weakly';
import { createSearchMatcher, normalizeForSearch } from '@/utils/search';

import { getChoiceText, listAnswerIds, type QuestionRound } from '../question-rounds';

const PREPARATION_BATCH_SIZE = 250;

// Normalizing costs far more than matching, so it is done once per record and not per keystroke.
const normalizeRound = memoizeWeakly((round: QuestionRound): string => {
  const answerTexts = [round.ownAnswer, round.partnerAnswer].flatMap((answer) =>
    answer ? [getChoiceText(round, answer), answer.text] : [],
  );
  return normalizeForSearch([round.text, ...answerTexts].join('\n'));
});

const normalizeReply = memoizeWeakly((reply: Reply): string => normalizeForSearch(reply.text));

const getSearchText = memoizeWeakly(
  (round: QuestionRound, replyIndex: ResponseIndex<Reply>): string => {
    const replies = listThreadReplies(replyIndex, listAnswerIds(round));
    return [normalizeRound(round), ...replies.map((reply) => normalizeReply(reply))].join('\n');
  },
);

/**
 * Normalizes `rounds` ahead of the first keystroke, in batches that leave the screen responsive.
 * Returns a function that stops it.
 */
export function prepareSearch(
  rounds: QuestionRound[],
  replyIndex: ResponseIndex<Reply>,
): () => void {
  let timer = setTimeout(() => prepareBatch(0));

  function prepareBatch(startIndex: number): void {
    const endIndex = startIndex + PREPARATION_BATCH_SIZE;
    for (const round of rounds.slice(startIndex, endIndex)) getSearchText(round, replyIndex);
    if (endIndex < rounds.length) timer = setTimeout(() => prepareBatch(endIndex));
  }

  return () => clearTimeout(timer);
}

/**
 * Returns the first `maxCount` rounds whose question, visible answers and replies hold every word
 * of `query`.
 */
export function searchRounds(
  rounds: QuestionRound[],
  replyIndex: ResponseIndex<Reply>,
  query: string,
  maxCount = Infinity,
): QuestionRound[] {
  if (query.trim() === '') return rounds.slice(0, maxCount);
  const matchesQuery = createSearchMatcher(query);
  const matches: QuestionRound[] = [];
  for (const round of rounds) {
    if (matches.length === maxCount) break;
    if (matchesQuery(getSearchText(round, replyIndex))) matches.push(round);
  }
  return matches;
}
