import { useTapBlocker } from '@/components/tap-blocker';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRecordWriter } from '@/hooks/use-records';
import { useAdapters } from '@/hooks/use-services';

import type { Plan, PlanStatus } from './plan-status';
import { useMemoryOffer } from './use-memory-offer';

/** Returns a function that moves `plan` to another status. */
export function useStatusChange(plan: Plan): (status: PlanStatus) => Promise<boolean> {
  const { haptics } = useAdapters();
  const { updateRecord } = useRecordWriter('plans');
  const offerMemory = useMemoryOffer();
  const blockTaps = useTapBlocker();
  return useAsyncAction(async (status: PlanStatus) => {
    if (status === plan.status) return;
    blockTaps();
    await updateRecord(plan, { status });
    haptics.playHaptic('light');
    if (status === 'done') await offerMemory(plan);
  }, useToast()).runAction;
}
