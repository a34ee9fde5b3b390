import { useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { buildUserPrefix } from '@/services/storage-keys';

import { useAccount, useUser } from './use-account';
import { useNow } from './use-now';
import { useAdapters, useIsOnline } from './use-services';
import { useStoredJson } from './use-stored-value';

const INVITE_QUERY_KEY = ['invite'];

type Invite = Schemas['InviteRead'];

export interface InviteState {
  /** The user's last known invite, until it expires. */
  invite: Invite | null;
  /** Whether the last known invite expired unused. */
  isExpired: boolean;
  isLoading: boolean;
  createInvite: () => Promise<void>;
  cancelInvite: () => Promise<void>;
  /** Requests or declines a push when the partner joins. */
  setNotifyOnJoin: (notifyOnJoin: boolean) => Promise<void>;
}

function hasExpired(invite: Invite | null | undefined, now: Date): boolean {
  return Boolean(invite && new Date(invite.expiresAt) <= now);
}

export function useInvite(): InviteState {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { clock } = useAdapters();
  const now = useNow();
  const storageKey = `${buildUserPrefix('cache', useUser().id)}invite`;
  const [storedInvite, storeInvite] = useStoredJson<Invite>(storageKey);
  const query = useQuery({
    queryKey: INVITE_QUERY_KEY,
    enabled: useIsOnline() && storedInvite !== undefined,
    async queryFn({ signal }) {
      const serverInvite = await unwrapResponse(api.GET('/pair/invite', { signal }));
      // The server forgets an expired invite, so only the stored one can tell of its expiry.
      if (serverInvite || !hasExpired(storedInvite, clock.getNow()))
        await storeInvite(serverInvite);
      return serverInvite;
    },
  });
  const isExpired = hasExpired(storedInvite, now);
  const invite = storedInvite && !isExpired ? storedInvite : null;

  /** Cancelling the query keeps an older response from replacing `newInvite`. */
  async function replaceInvite(newInvite: Invite | null): Promise<void> {
    await queryClient.cancelQueries({ queryKey: INVITE_QUERY_KEY });
    await storeInvite(newInvite);
  }

  async function updateInvite(liveInvite: Invite, notifyOnJoin: boolean): Promise<void> {
    await unwrapResponse(api.PATCH('/pair/invite', { body: { notifyOnJoin } }));
    await replaceInvite({ ...liveInvite, notifyOnJoin });
  }

  return {
    invite,
    isExpired,
    isLoading: storedInvite === undefined || (storedInvite === null && query.isLoading),
    async createInvite() {
      // A POST would cancel a live invite that this phone does not know, but that may be shared.
      const liveInvite = await unwrapResponse(api.GET('/pair/invite'));
      const newInvite = liveInvite ?? (await unwrapResponse(api.POST('/pair/invite')));
      await (storedInvite?.notifyOnJoin ? updateInvite(newInvite, true) : replaceInvite(newInvite));
    },
    async setNotifyOnJoin(notifyOnJoin) {
      if (invite) await updateInvite(invite, notifyOnJoin);
      // The invite may have been cancelled or replaced meanwhile.
      await queryClient.invalidateQueries({ queryKey: INVITE_QUERY_KEY });
    },
    async cancelInvite() {
      await unwrapResponse(api.DELETE('/pair/invite'));
      await replaceInvite(null);
    },
  };
}
