import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { getActiveLanguage } from '@/utils/active-language';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { useAccount } from './use-account';
import { useCoupleSession } from './use-couple-session';
import { useRecords } from './use-records';
import { useIsOnline } from './use-services';
import { useStoredValue } from './use-stored-value';

export type QuestionPack = Schemas['QuestionPackRead'];

interface QuestionPacks {
  /** Undefined until this phone has loaded them once. */
  packs: QuestionPack[] | undefined;
  isLoading: boolean;
  error: unknown;
  reloadPacks: () => void;
}

/** The stored packs work offline. They are loaded again in a new language or wording. */
export function useQuestionPacks(): QuestionPacks {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const locale = getActiveLanguage();
  const digest = useStore(useCoupleSession().cache.summary, (summary) => summary.questionsDigest);
  const version = `${locale}/${digest}`;
  const [stored, storePacks] = useStoredValue<{ version: string; packs: QuestionPack[] }>(
    'question-packs',
  );
  const { isLoading, error, refetch } = useQuery({
    queryKey: ['question-packs', version],
    async queryFn({ signal }) {
      const packs = await unwrapResponse(
        api.GET('/question-packs', { params: { query: { locale } }, signal }),
      );
      await storePacks({ version, packs });
      return packs;
    },
    enabled: isOnline && stored !== undefined && stored?.version !== version,
    staleTime: 0,
  });
  return {
    packs: stored?.packs,
    isLoading: stored === undefined || (!stored && isLoading),
    error,
    reloadPacks: () => void refetch(),
  };
}

export const translateQuestions = memoizeWeakly(
  (records: LocalRecord<'customQuestions'>[], packs: QuestionPack[] | undefined) => {
    const wordings = new Map(
      packs
        ?.flatMap(({ questions }) => questions)
        .map(({ id, text, choices }) => [id, { text, choices }]),
    );
    return records.map((record) =>
      record.packQuestionId ? { ...record, ...wordings.get(record.packQuestionId) } : record,
    );
  },
);

/** Returns the custom questions, with those from a pack in the viewer's language. */
export function useCustomQuestions(): {
  records: LocalRecord<'customQuestions'>[];
  isLoading: boolean;
} {
  const { records, isLoading } = useRecords('customQuestions');
  const { packs } = useQuestionPacks();
  return { records: translateQuestions(records, packs), isLoading };
}
