import { useMemo } from 'react';

import type { LocalRecord } from '@/services/outbox/pending-records';
import { sumAmounts } from '@/utils/money';

import { useAcceptedRecords, useRecords } from './use-records';

export type Fund = LocalRecord<'funds'>;
export type Contribution = LocalRecord<'contributions'>;

export interface Goal {
  fund: Fund;
  /** Newest first. Their amounts are in the currency of `fund`. */
  contributions: Contribution[];
  /** Leaves out the amounts that the server refused. */
  total: string;
}

/** Returns every goal, finished or not, newest first. */
export function useGoals(): { goals: Goal[]; isLoading: boolean } {
  const funds = useRecords('funds');
  const allContributions = useRecords('contributions');
  const acceptedContributions = useAcceptedRecords('contributions');
  return useMemo(() => {
    if (funds.isLoading || allContributions.isLoading) return { goals: [], isLoading: true };
    const goals = funds.records.map((fund) => {
      const isInFund = ({ fundId }: Contribution): boolean => fundId === fund.id;
      const contributions = allContributions.records.filter(isInFund);
      const amounts = acceptedContributions.records.filter(isInFund).map(({ amount }) => amount);
      return { fund, contributions, total: sumAmounts(amounts) };
    });
    return { goals, isLoading: false };
  }, [funds, allContributions, acceptedContributions]);
}
