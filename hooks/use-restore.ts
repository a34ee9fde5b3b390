import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { listSnapshots } from '@/services/recovery/snapshot';

import { useAccount, useUser } from './use-account';
import { useAdapters } from './use-services';

export type RestoreNotice = Schemas['RestoreNoticeRead'];

export function useRestoreNotice(): UseQueryResult<RestoreNotice> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['restore-notice', useUser().coupleId],
    queryFn: () => unwrapResponse(api.GET('/me/restore')),
  });
}

export function useRestoreActions(): { continueAfterRestore: () => Promise<void> } {
  const account = useAccount();
  return {
    async continueAfterRestore() {
      try {
        await unwrapResponse(account.api.POST('/me/restore/continue'));
      } finally {
        // The response can be lost, or be older than the partner's choice.
        await account.reloadUser();
      }
    },
  };
}

/** Whether this phone holds the user's records of a couple that a restore removed. */
export function useHasMissingCouple(): boolean {
  const { keyValueStore } = useAdapters();
  const { snapshotOwner } = useAccount();
  const { data = false } = useQuery({
    queryKey: ['has-missing-couple'],
    queryFn: async () => {
      const snapshots = await listSnapshots(keyValueStore, snapshotOwner);
      return snapshots.some(({ summary }) => summary.isCoupleMissing);
    },
  });
  return data;
}
