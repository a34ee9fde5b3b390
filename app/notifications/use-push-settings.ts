import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useToast } from '@/components/toast';
import { useAccount } from '@/hooks/use-account';
import { useIsOnline } from '@/hooks/use-services';
import { useStoredValue } from '@/hooks/use-stored-value';
import { unwrapResponse } from '@/services/api/client';
import { describeError } from '@/services/api/error-messages';
import type { Schemas } from '@/services/api/types';

const SETTINGS_PATH = '/me/notification-settings';

export type PushSettings = Schemas['NotificationSettings'];

interface PushSettingsState {
  /** The last known settings with pending changes applied, or null if none are known. */
  settings: PushSettings | null;
  loadError: Error | null;
  reloadSettings: () => void;
  /** A change that fails is undone and reported in a toast. */
  changeSettings: (change: Partial<PushSettings>) => void;
}

export function usePushSettings(): PushSettingsState {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const showToast = useToast();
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
    onError: (error) => showToast(`Not saved. ${describeError(error)}`),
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
