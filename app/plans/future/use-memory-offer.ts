import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '@/components/dialog';
import { useToday } from '@/hooks/use-now';

import type { Plan } from './plan-status';

/** Returns a function that offers to start a memory from a plan that was just completed. */
export function useMemoryOffer(): (plan: Pick<Plan, 'title' | 'targetDate'>) => Promise<void> {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const today = useToday();

  return async ({ title, targetDate }) => {
    const isConfirmed = await confirmAction({
      icon: 'sparkles',
      title: t`Keep it as a memory?`,
      message: t`"${title}" is done. Add a photo or a few words while it's fresh.`,
      confirmLabel: t`Start a memory`,
      cancelLabel: t`Not now`,
    });
    if (!isConfirmed) return;
    const happenedOn = targetDate && targetDate < today ? targetDate : today;
    navigation.navigate('Tabs', {
      screen: 'Memories',
      params: { newMemory: { title, happenedOn } },
    });
  };
}
