import { plural } from '@lingui/core/macro';

import { isAnniversaryOf } from '@/utils/relationship-dates';
import { createSearchMatcher, normalizeForSearch } from '@/utils/search';

import type { Memory } from '../memory';

/** An unchanged record keeps its identity across syncs, so its text is normalized once. */
const searchTextCache = new WeakMap<Memory, string>();

function compareByDate(first: Memory, second: Memory): number {
  if (first.happenedOn === second.happenedOn) return 0;
  return first.happenedOn < second.happenedOn ? 1 : -1;
}

/** Latest date first. Memories of one date keep their order. */
export function sortMemories(memories: Memory[]): Memory[] {
  return [...memories].sort(compareByDate);
}

function getSearchText(memory: Memory): string {
  const searchText =
    searchTextCache.get(memory) ??
    normalizeForSearch([memory.title, memory.note, memory.placeName].join(' '));
  searchTextCache.set(memory, searchText);
  return searchText;
}

export function searchMemories(memories: Memory[], query: string): Memory[] {
  if (query.trim() === '') return memories;
  const matchesQuery = createSearchMatcher(query);
  return memories.filter((memory) => matchesQuery(getSearchText(memory)));
}

/** Returns the memories of today's date in earlier years. */
export function listMemoriesOnThisDay(memories: Memory[], today: string): Memory[] {
  return memories.filter(
    ({ isCapsule, happenedOn }) => !isCapsule && isAnniversaryOf(happenedOn, today),
  );
}

/** Returns text such as "46 memories · 1 capsule", without any count of zero. */
export function formatMemoryCounts(memories: Memory[]): string {
  const capsuleCount = memories.filter(({ isCapsule }) => isCapsule).length;
  const memoryCount = memories.length - capsuleCount;
  const counts = [];
  if (memoryCount > 0) counts.push(plural(memoryCount, { one: '# memory', other: '# memories' }));
  if (capsuleCount > 0)
    counts.push(plural(capsuleCount, { one: '# capsule', other: '# capsules' }));
  return counts.join(' · ');
}
