import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { getActiveLanguage } from '@/utils/active-language';

import { useAccount } from './use-account';

/** Returns the question of a new couple's first day, once it has loaded. It needs no couple. */
export function useFirstQuestion(): Schemas['FirstQuestionRead'] | undefined {
  const { api } = useAccount();
  const locale = getActiveLanguage();
  return useQuery({
    queryKey: ['first-question', locale],
    queryFn: () =>
      unwrapResponse(api.GET('/daily-questions/first', { params: { query: { locale } } })),
  }).data;
}
