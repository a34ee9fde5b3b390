import { useTapBlocker } from '@/components/tap-blocker';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters } from '@/hooks/use-services';

/**
 * Wraps a one-tap write that flips its control or moves its row. The second tap of a double tap
 * neither reverts it nor reaches the control that takes its position.
 */
export function useToggleAction<Arguments extends unknown[]>(
  write: (...args: Arguments) => Promise<unknown>,
): (...args: Arguments) => Promise<boolean> {
  const { haptics } = useAdapters();
  const blockTaps = useTapBlocker();
  return useAsyncAction(async (...args: Arguments) => {
    blockTaps();
    await write(...args);
    haptics.playHaptic('light');
  }, useToast()).runAction;
}
