/** The react-query options with which screens read the record cache. Sync updates their data. */
import type { QueryObserverOptions } from '@tanstack/react-query';
import memoize from 'lodash/memoize';

import type { CachedItem, CacheName, RecordCache } from './record-cache';
import type { Selection } from './selections';

export type CacheQuery = QueryObserverOptions<CachedItem[]>;

/** The `get…` methods return the same object for the same `name`. */
export class CacheQueries {
  constructor(private readonly cache: RecordCache) {}

  readonly getCollectionQuery = memoize((name: CacheName): CacheQuery => ({
    queryKey: this.cache.getQueryKey(name),
    queryFn: () => this.cache.listItems(name),
    staleTime: Infinity,
  }));

  readonly getNewestItemsQuery = memoize((name: CacheName): CacheQuery => ({
    ...this.buildSelectionQuery([{ name, kind: 'newest' }]),
    gcTime: Infinity,
  }));

  buildSelectionQuery(selections: Selection[]): CacheQuery {
    return {
      queryKey: this.cache.getSelectionQueryKey(selections),
      queryFn: () => this.cache.selectItems(selections),
      staleTime: Infinity,
      gcTime: 0,
    };
  }
}
