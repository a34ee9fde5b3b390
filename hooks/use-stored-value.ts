import { useQuery, useQueryClient } from '@tanstack/react-query';

import { parseStoredJson } from '@/services/platform/storage';
import { buildScopePrefix } from '@/services/storage-keys';

import { useCoupleSession } from './use-couple-session';
import { useAdapters } from './use-services';

/** The value is undefined while it is read, and null if none is stored. */
export type StoredValue<Value> = [
  value: Value | null | undefined,
  storeValue: (value: Value | null) => Promise<void>,
];

/** Keeps a value on this phone until `clearLocalData` runs, on sign-out or unpairing. */
export function useStoredValue<Value>(name: string): StoredValue<Value> {
  const { keyValueStore } = useAdapters();
  const queryClient = useQueryClient();
  const storageKey = buildScopePrefix('cache', useCoupleSession().scope) + name;
  const { data } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => parseStoredJson<Value>(await keyValueStore.getItem(storageKey)),
    // Only `storeValue` changes the stored value.
    staleTime: Infinity,
    gcTime: Infinity,
  });

  async function storeValue(value: Value | null): Promise<void> {
    queryClient.setQueryData([storageKey], value);
    await keyValueStore.setItem(storageKey, JSON.stringify(value));
  }

  return [data, storeValue];
}
