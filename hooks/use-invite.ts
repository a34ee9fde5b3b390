import { useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { buildUserPrefix } from '@/services/storage-keys';

import { useAccount, useUser } from './use-account';
import { useNow } from './use-now';
import { useIsOnline } from './use-services';
import { useStoredJson } from './use-stored-value';

const INVITE_QUERY_KEY = ['invite'];

type Invite = Schemas['InviteRead'];

interface InviteState {
  /** The user's last known invite, until it expires. */
  invite: Invite | null;
  isLoading: boolean;
  createInvite: () => Promise<void>;
  cancelInvite: () => Promise<void>;
  /** Requests or declines a push when the partner joins. */
  setNotifyOnJoin: (notifyOnJoin: boolean) => Promise<void>;
}

export function useInvite(): InviteState {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const now = useNow();
  const storageKey = `${buildUserPrefix('cache', useUser().id)}invite`;
  const [storedInvite, storeInvite] = useStoredJson<Invite>(storageKey);
  const query = useQuery({
    queryKey: INVITE_QUERY_KEY,
    enabled: useIsOnline(),
    async queryFn({ signal }) {
      const serverInvite = await unwrapResponse(api.GET('/pair/invite', { signal }));
      await storeInvite(serverInvite);
      return serverInvite;
    },
  });
  const invite = storedInvite && new Date(storedInvite.expiresAt) > now ? storedInvite : null;

  /** Cancelling the query keeps an older response from replacing `newInvite`. */
  async function replaceInvite(newInvite: Invite | null): Promise<void> {
    await queryClient.cancelQueries({ queryKey: INVITE_QUERY_KEY });
    await storeInvite(newInvite);
  }

  return {
    invite,
    isLoading: !invite && (storedInvite === undefined || query.isLoading),
    async createInvite() {
      // A POST would cancel a live invite that this phone does not know, but that may be shared.
      const liveInvite = await unwrapResponse(api.GET('/pair/invite'));
      await replaceInvite(liveInvite ?? (await unwrapResponse(api.POST('/pair/invite'))));
    },
    async setNotifyOnJoin(notifyOnJoin) {
      await unwrapResponse(api.PATCH('/pair/invite', { body: { notifyOnJoin } }));
      await queryClient.invalidateQueries({ queryKey: INVITE_QUERY_KEY });
    },
    async cancelInvite() {
      await unwrapResponse(api.DELETE('/pair/invite'));
      await replaceInvite(null);
    },
  };
}
