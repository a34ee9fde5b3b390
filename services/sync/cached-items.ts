/** What the record cache holds, by name. */
import type { SyncPage } from '@/services/api/types';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import {
  type Collection,
  getDefinition,
  hasDefinition,
  type ScheduledQuestion,
  type SyncedRecord,
} from './collections';

type CachedItems = { [Name in Collection]: SyncedRecord<Name> } & {
  schedule: ScheduledQuestion;
  /** `id` is the photo's key. */
  photoPreviews: Omit<SyncPage['photoPreviews'][number], 'key'> & { id: string };
  /** Kept so that recovery from a restore never brings a deleted record back. */
  tombstones: SyncPage['tombstones'][number];
};
export type CacheName = keyof CachedItems;
export type CachedItem<Name extends CacheName = CacheName> = CachedItems[Name];

export function normalizeItems(name: CacheName, items: CachedItem[]): CachedItem[] {
  const normalizeRecord = hasDefinition(name) && getDefinition(name).normalizeRecord;
  return normalizeRecord ? (items.map(normalizeRecord) as CachedItem[]) : items;
}

/** The list and every selection of a changed collection share one sort. */
export const sortNewestFirst = memoizeWeakly((items: readonly CachedItem[]): CachedItem[] => {
  const getSortKey = (item: CachedItem): string => ('createdAt' in item ? item.createdAt : item.id);
  return [...items].sort((first, second) => {
    const firstKey = getSortKey(first);
    const secondKey = getSortKey(second);
    if (firstKey === secondKey) return first.id < second.id ? 1 : -1;
    return firstKey < secondKey ? 1 : -1;
  });
});
