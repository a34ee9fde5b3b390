import { useQuery } from '@tanstack/react-query';

import { listUnsentScopes, readUnsentTexts } from '@/services/session/unsent-work';

import { useUser } from './use-account';
import { useOutboxEntries } from './use-couple-session';
import { useAdapters } from './use-services';

/** Counts the user's changes that the server does not have. A `seen` entry is not the user's. */
export function useUnsentChangeCount(): number {
  return useOutboxEntries(
    ({ status, operation }) => status !== 'acknowledged' && operation !== 'seen',
  ).length;
}

/** Returns the unsent text of the user's dissolved couples. It reads local storage only. */
export function useUnsentTexts(): string[] {
  const adapters = useAdapters();
  const user = useUser();
  const { data = [] } = useQuery({
    queryKey: ['unsent-texts'],
    queryFn: async () => {
      const scopes = await listUnsentScopes(adapters, user.id);
      const textLists = await Promise.all(
        scopes
          .filter(({ coupleId }) => coupleId !== user.coupleId)
          .map((scope) => readUnsentTexts(adapters.keyValueStore, scope)),
      );
      return textLists.flat();
    },
  });
  return data;
}
