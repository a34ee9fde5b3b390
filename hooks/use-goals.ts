import { useMemo } from 'react';

import type { LocalRecord } from '@/services/outbox/pending-records';
import { sumAmounts } from '@/utils/money';

import { useRecords } from './use-records';

export type Fund = LocalRecord<'funds'>;
export type Contribution = LocalRecord<'contributions'>;

export interface Goal {
  fund: Fund;
  /** Newest first. Their amounts are in the currency of `fund`. */
  contributions: Contribution[];
  total: string;
}

/** Returns every goal, finished or not, newest first. */
export function useGoals(): { goals: Goal[]; isLoading: boolean } {
  const funds = useRecords('funds');
  const allContributions = useRecords('contributions');
  return useMemo(() => {
    if (funds.isLoading || allContributions.isLoading) return { goals: [], isLoading: true };
    const goals = funds.records.map((fund) => {
      const contributions = allContributions.records.filter(({ fundId }) => fundId === fund.id);
      return { fund, contributions, total: sumAmounts(contributions.map(({ amount }) => amount)) };
    });
    return { goals, isLoading: false };
  }, [funds, allContributions]);
}
