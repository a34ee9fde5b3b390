import {
  notifyManager,
  type QueryClient,
  QueryObserver,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { CacheQuery } from '@/services/sync/cache-queries';
import type { CachedItem } from '@/services/sync/record-cache';
import { memoizeWeakly } from '@/utils/memoize-weakly';

const getObserver = memoizeWeakly(
  (query: CacheQuery, queryClient: QueryClient) => new QueryObserver(queryClient, query),
);

/**
 * Like `useQuery(query).data`, with one observer for all callers instead of several for each row.
 * The query needs an infinite `gcTime`, because its observer would not follow a replacement.
 */
export function useSharedQuery(query: CacheQuery): CachedItem[] | undefined {
  const observer = getObserver(query, useQueryClient());
  const subscribe = useCallback(
    (onChange: () => void) => observer.subscribe(notifyManager.batchCalls(onChange)),
    [observer],
  );
  return useSyncExternalStore(subscribe, () => observer.getCurrentQuery().state.data);
}
