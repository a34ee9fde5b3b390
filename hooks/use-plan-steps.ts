import { useMemo } from 'react';

import type { LocalRecord } from '@/services/outbox/pending-records';

import { useRecords } from './use-records';

export type PlanStep = LocalRecord<'planSteps'>;

/** Returns the steps of each plan that has any, oldest first. */
export function usePlanSteps(): { stepsByPlanId: Map<string, PlanStep[]>; isLoading: boolean } {
  const { records, isLoading } = useRecords('planSteps');
  return useMemo(() => {
    const stepsByPlanId = new Map<string, PlanStep[]>();
    for (const step of records) {
      stepsByPlanId.set(step.planId, [step, ...(stepsByPlanId.get(step.planId) ?? [])]);
    }
    return { stepsByPlanId, isLoading };
  }, [records, isLoading]);
}
