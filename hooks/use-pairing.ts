import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Couple, Schemas } from '@/services/api/types';

import { useAccount } from './use-account';
import { useNow } from './use-now';
import { useIsOnline } from './use-services';

/** The API requires this exact word in every language. */
export const UNPAIR_CONFIRMATION = 'UNPAIR';

/** No event announces that an ex-partner has deleted their account. */
const DISSOLVED_COUPLES_REFETCH_INTERVAL_MS = 60_000;

interface PairingActions {
  /** A restored couple keeps its start date, which can differ from `startDate`. */
  acceptInvite: (body: Schemas['InviteAcceptance']) => Promise<Couple>;
  dissolveCouple: () => Promise<void>;
}

export function usePairingActions(): PairingActions {
  const account = useAccount();

  return {
    async acceptInvite(body) {
      const pairingCount = account.state.getState().user.pairingCount + 1;
      const couple = await unwrapResponse(account.api.POST('/pair/accept', { body }));
      await account.applyUserChanges({ coupleId: couple.id, pairingCount });
      return couple;
    },
    async dissolveCouple() {
      try {
        await unwrapResponse(
          account.api.POST('/unpair', { body: { confirmation: UNPAIR_CONFIRMATION } }),
        );
        await account.applyUserChanges({ coupleId: null, restoreStatus: null });
      } catch (error) {
        // The couple is dissolved anyway if the response was lost or the partner was first.
        void account.reloadUser();
        throw error;
      }
    },
  };
}

/** Returns the user's dissolved couples that are not yet purged, newest first. */
export function useDissolvedCouples(): Schemas['DissolvedCoupleRead'][] {
  const { api } = useAccount();
  const now = useNow();
  const { data: couples = [] } = useQuery({
    queryKey: ['dissolved-couples'],
    queryFn: () => unwrapResponse(api.GET('/me/dissolved-couples')),
    enabled: useIsOnline(),
    refetchInterval: ({ state }) =>
      state.data?.length !== 0 && DISSOLVED_COUPLES_REFETCH_INTERVAL_MS,
  });
  return couples.filter(({ purgeAt }) => new Date(purgeAt) > now);
}
