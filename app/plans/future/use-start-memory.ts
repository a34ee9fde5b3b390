import { useNavigation } from '@react-navigation/native';

import { TEXT_LIMITS } from '@/constants/limits';
import { useToday } from '@/hooks/use-now';
import { truncateText } from '@/utils/truncate-text';

import type { Plan } from './plan-status';

/** Returns a function that opens the memory editor with the title and date of a done plan. */
export function useStartMemory({ title, targetDate }: Plan): () => void {
  const navigation = useNavigation();
  const today = useToday();
  return () => {
    const newMemory = {
      title: truncateText(title, TEXT_LIMITS.memoryTitle),
      happenedOn: targetDate && targetDate < today ? targetDate : today,
    };
    navigation.navigate('Tabs', { screen: 'Memories', params: { newMemory } }, { pop: true });
  };
}
