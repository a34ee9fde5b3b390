import { useQuery, useQueryClient } from '@tanstack/react-query';

import { parseStoredJson } from '@/services/platform/storage';
import { buildSettingKey } from '@/services/session/user-settings';
import { buildScopePrefix } from '@/services/storage-keys';

import { useUser } from './use-account';
import { useCoupleSession } from './use-couple-session';
import { useAdapters } from './use-services';

/** The value is undefined while it is read, and null if none is stored. */
export type StoredValue<Value> = [
  value: Value | null | undefined,
  storeValue: (value: Value | null) => Promise<void>,
];

export function useStoredJson<Value>(storageKey: string): StoredValue<Value> {
  const { keyValueStore } = useAdapters();
  const queryClient = useQueryClient();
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

/** Keeps a value on this phone until `clearLocalData` runs, on sign-out or unpairing. */
export function useStoredValue<Value>(name: string): StoredValue<Value> {
  return useStoredJson(buildScopePrefix('cache', useCoupleSession().scope) + name);
}

/** Keeps a value on this phone until the user's account is deleted. It must hold no content. */
export function useUserSetting<Value>(name: string): StoredValue<Value> {
  return useStoredJson(buildSettingKey(useUser().id, name));
}
