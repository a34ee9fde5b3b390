import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/use-services';
import { parseStoredJson } from '@/services/platform/storage';

const STORAGE_KEY = 'dismissed-time-zones';

interface DismissedTimeZones {
  /** Undefined while it is read from storage. */
  dismissedZones: string[] | undefined;
  dismissZone: (timeZone: string) => Promise<void>;
}

/** The zones for which this phone no longer offers to update the profile. */
export function useDismissedTimeZones(): DismissedTimeZones {
  const { keyValueStore } = useAdapters();
  const queryClient = useQueryClient();
  const { data: dismissedZones } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => parseStoredJson<string[]>(await keyValueStore.getItem(STORAGE_KEY)) ?? [],
    // Only dismissZone changes the stored value.
    staleTime: Infinity,
    gcTime: Infinity,
  });

  async function dismissZone(timeZone: string): Promise<void> {
    const timeZones = [...(dismissedZones ?? []), timeZone];
    await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(timeZones));
    queryClient.setQueryData([STORAGE_KEY], timeZones);
  }

  return { dismissedZones, dismissZone };
}
