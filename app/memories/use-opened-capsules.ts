import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useCoupleSession } from '@/hooks/use-couple-session';
import { useAdapters } from '@/hooks/use-services';
import { parseStoredJson } from '@/services/platform/storage';
import { buildScopePrefix } from '@/services/storage-keys';

interface OpenedCapsules {
  openedIds: string[];
  isLoading: boolean;
  markOpened: (memoryId: string) => Promise<void>;
}

/** The capsules that the viewer has opened on this phone. The partner never learns of it. */
export function useOpenedCapsules(): OpenedCapsules {
  const { keyValueStore } = useAdapters();
  const queryClient = useQueryClient();
  const storageKey = `${buildScopePrefix('cache', useCoupleSession().scope)}opened-capsules`;
  const { data: openedIds = [], isLoading } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => parseStoredJson<string[]>(await keyValueStore.getItem(storageKey)) ?? [],
    staleTime: Infinity,
    gcTime: Infinity,
  });

  async function markOpened(memoryId: string): Promise<void> {
    const newOpenedIds = [...openedIds, memoryId];
    queryClient.setQueryData([storageKey], newOpenedIds);
    await keyValueStore.setItem(storageKey, JSON.stringify(newOpenedIds));
  }

  return { openedIds, isLoading, markOpened };
}
