import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { CacheName } from '@/services/sync/record-cache';

import { useCoupleSession } from './use-couple-session';

/**
 * Reads the collections in `names`, one per idle period, so that the lists one tap away open with
 * their rows instead of a spinner. Pass a constant.
 */
export function useIdlePrefetch(names: readonly CacheName[]): void {
  const { queries } = useCoupleSession();
  const queryClient = useQueryClient();
  useEffect(() => {
    let isCancelled = false;
    async function prefetchCollections(): Promise<void> {
      for (const name of names) {
        await new Promise((resolve) => requestIdleCallback(resolve));
        if (isCancelled) return;
        await queryClient.prefetchQuery(queries.getCollectionQuery(name));
      }
    }
    void prefetchCollections();
    return () => {
      isCancelled = true;
    };
  }, [queries, queryClient, names]);
}
