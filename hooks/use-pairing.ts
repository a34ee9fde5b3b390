import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Couple } from '@/services/api/types';

import { useAccount } from './use-account';
import { useNow } from './use-now';
import { useIsOnline } from './use-services';

/** The API requires this exact word in every language. */
export const UNPAIR_CONFIRMATION = 'UNPAIR';

interface PairingActions {
  /** A restored couple keeps its start date, which can differ from `startDate`. */
  acceptInvite: (body: { code: string; startDate: string }) => Promise<Couple>;
  dissolveCouple: () => Promise<void>;
}

export function usePairingActions(): PairingActions {
  const account = useAccount();

  return {
    async acceptInvite(body) {
      const couple = await unwrapResponse(account.api.POST('/pair/accept', { body }));
      await account.applyUserChanges({ coupleId: couple.id });
      return couple;
    },
    async dissolveCouple() {
      try {
        await unwrapResponse(
          account.api.POST('/unpair', { body: { confirmation: UNPAIR_CONFIRMATION } }),
        );
        await account.applyUserChanges({ coupleId: null });
      } catch (error) {
        // The couple is dissolved anyway if the response was lost or the partner was first.
        void account.reloadUser();
        throw error;
      }
    },
  };
}

/** Returns the instant at which the most recently dissolved couple is purged, until it passes. */
export function usePurgeInstant(): string | undefined {
  const { api } = useAccount();
  const now = useNow();
  const { data: couples } = useQuery({
    queryKey: ['dissolved-couples'],
    queryFn: () => unwrapResponse(api.GET('/me/dissolved-couples')),
    enabled: useIsOnline(),
  });
  return couples?.find(({ purgeAt }) => new Date(purgeAt) > now)?.purgeAt;
}
