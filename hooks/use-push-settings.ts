import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { useAccount } from './use-account';
import { useIsOnline } from './use-services';
import { useStoredValue } from './use-stored-value';

const SETTINGS_PATH = '/me/notification-settings';

export type PushSettings = Schemas['NotificationSettings'];

interface PushSettingsState {
  /** The last known settings with pending changes applied, or null if none are known. */
  settings: PushSettings | null;
  loadError: Error | null;
  reloadSettings: () => void;
  /** A change that fails is undone, and its error is passed to `onSaveError`. */
  changeSettings: (change: Partial<PushSettings>) => void;
}

export function usePushSettings(onSaveError: (error: Error) => void): PushSettingsState {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const [knownSettings, storeSettings] = useStoredValue<PushSettings>('push-settings');
  const [pendingChanges, setPendingChanges] = useState<Partial<PushSettings>[]>([]);

  const query = useQuery({
    queryKey: [SETTINGS_PATH],
    enabled: useIsOnline(),
    async queryFn({ signal }) {
      const settings = await unwrapResponse(api.GET(SETTINGS_PATH, { signal }));
      await storeSettings(settings);
      return settings;
    },
  });

  const mutation = useMutation({
    // Mutations of one scope run in order.
    scope: { id: SETTINGS_PATH },
    async mutationFn(change: Partial<PushSettings>) {
      await queryClient.cancelQueries({ queryKey: [SETTINGS_PATH] });
      // PUT replaces every switch, and another phone may have changed one.
      const body = { ...(await unwrapResponse(api.GET(SETTINGS_PATH))), ...change };
      await unwrapResponse(api.PUT(SETTINGS_PATH, { body }));
      await storeSettings(body);
    },
    onError: onSaveError,
    onSettled: () => setPendingChanges((changes) => changes.slice(1)),
  });

  return {
    settings: knownSettings ? Object.assign({}, knownSettings, ...pendingChanges) : null,
    loadError: query.error,
    reloadSettings: () => void query.refetch(),
    changeSettings(change) {
      setPendingChanges((changes) => [...changes, change]);
      mutation.mutate(change);
    },
  };
}
