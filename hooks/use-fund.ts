import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Schemas } from '@/services/api/types';
import { isConflict } from '@/services/outbox/outbox-entry';
import { getSyncStatus, type SyncStatus } from '@/services/outbox/pending-records';
import { pickChangedFields } from '@/utils/changed-fields';
import type { MoneyFormat } from '@/utils/money';

import { useCoupleSession, useOutboxEntries } from './use-couple-session';

/** For a phone whose region has no currency. */
const FALLBACK_CURRENCY = 'USD';

export type FundGoal = Schemas['FundGoal'];
export type LocalFund = FundGoal & { syncStatus?: SyncStatus };

/** Returns the fund with the outbox applied on top, or undefined until a goal is set. */
export function useFund(): LocalFund | undefined {
  const syncedFund = useStore(useCoupleSession().cache.summary, (summary) => summary.fund);
  const entries = useOutboxEntries(({ target }) => target === 'fund');
  if (!syncedFund && !entries.some(({ operation }) => operation === 'create')) return undefined;
  const edits = entries.filter((entry) => !isConflict(entry)).map(({ fields }) => fields);
  const fund: FundGoal = Object.assign({}, syncedFund, ...edits);
  return { ...fund, syncStatus: getSyncStatus(entries) };
}

/** Returns a function that sets up the fund, or sends the fields that differ from `original`. */
export function useSaveGoal(): (goal: FundGoal, original?: FundGoal) => Promise<void> {
  const { outbox } = useCoupleSession();
  return async (goal, original) => {
    const fields = pickChangedFields(original ?? {}, goal);
    if (Object.keys(fields).length === 0) return;
    await outbox.enqueueMutation({
      target: 'fund',
      operation: original ? 'update' : 'create',
      recordId: 'fund',
      fields,
      baseRecord: original,
    });
  };
}

/** The currency is the fund's, and the phone's until there is a fund. */
export function useMoneyFormat(): MoneyFormat {
  const [{ languageTag, currencyCode, decimalSeparator }] = useLocales();
  const currency = useFund()?.currency ?? currencyCode ?? FALLBACK_CURRENCY;
  return useMemo(
    () => ({
      currency,
      locale: languageTag,
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    }),
    [currency, languageTag, decimalSeparator],
  );
}
