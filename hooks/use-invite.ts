import { useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { useAccount } from './use-account';
import { useNow } from './use-now';

const INVITE_QUERY_KEY = ['invite'];

interface InviteState {
  /** The user's unexpired invite. */
  invite: Schemas['InviteRead'] | null;
  isLoading: boolean;
  createInvite: () => Promise<void>;
  cancelInvite: () => Promise<void>;
}

export function useInvite(): InviteState {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const now = useNow();
  const { data, isLoading } = useQuery({
    queryKey: INVITE_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/pair/invite')),
  });

  return {
    invite: data && new Date(data.expiresAt) > now ? data : null,
    isLoading,
    async createInvite() {
      queryClient.setQueryData(INVITE_QUERY_KEY, await unwrapResponse(api.POST('/pair/invite')));
    },
    async cancelInvite() {
      await unwrapResponse(api.DELETE('/pair/invite'));
      queryClient.setQueryData(INVITE_QUERY_KEY, null);
    },
  };
}
