import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';

import { useAccount } from './use-account';

interface SessionsState {
  /** undefined until the first request succeeds. */
  sessions: Schemas['SessionRead'][] | undefined;
  loadError: Error | null;
  reloadSessions: () => Promise<unknown>;
  /** Also succeeds if the session has already ended. */
  revokeSession: (id: string) => Promise<void>;
}

export function useSessions(): SessionsState {
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['sessions'],
    queryFn: () => unwrapResponse(api.GET('/me/sessions')),
  });

  return {
    sessions: data,
    loadError: error,
    reloadSessions: () => refetch(),
    async revokeSession(id) {
      try {
        await unwrapResponse(api.DELETE('/me/sessions/{id}', { params: { path: { id } } }));
      } catch (revocationError) {
        if (!hasErrorCode(revocationError, 'not_found')) throw revocationError;
      }
      await refetch();
    },
  };
}
