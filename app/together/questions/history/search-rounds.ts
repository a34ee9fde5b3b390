import { createSearchMatcher, normalizeForSearch } from '@/utils/search';

import type { QuestionRound } from '../question-rounds';

/** Normalizing costs far more than matching, so it is done once per round and not per keystroke. */
const searchTextsByRound = new WeakMap<QuestionRound, string>();

function getSearchText(round: QuestionRound): string {
  let searchText = searchTextsByRound.get(round);
  if (searchText === undefined) {
    const texts = [round.text, round.ownAnswer?.text, round.partnerAnswer?.text];
    searchText = normalizeForSearch(texts.join('\n'));
    searchTextsByRound.set(round, searchText);
  }
  return searchText;
}

/** Normalizes `rounds` ahead of the first keystroke. */
export function prepareSearch(rounds: QuestionRound[]): void {
  for (const round of rounds) getSearchText(round);
}

/** Returns the rounds whose question and visible answers hold every word of `query`. */
export function searchRounds(rounds: QuestionRound[], query: string): QuestionRound[] {
  if (query.trim() === '') return rounds;
  const matchesQuery = createSearchMatcher(query);
  return rounds.filter((round) => matchesQuery(getSearchText(round)));
}
