import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters } from '@/hooks/use-services';

/** Wraps a one-tap write, with a haptic for its success and a toast for its failure. */
export function useToggleAction<Arguments extends unknown[]>(
  write: (...args: Arguments) => Promise<unknown>,
): (...args: Arguments) => Promise<boolean> {
  const { haptics } = useAdapters();
  return useAsyncAction(async (...args: Arguments) => {
    await write(...args);
    haptics.playHaptic('light');
  }, useToast()).runAction;
}
