import { useRef, useState } from 'react';

import { describeError } from '@/services/api/error-messages';

interface AsyncAction<Arguments extends unknown[]> {
  /** Resolves to whether the action ran and succeeded. A call while it is pending is ignored. */
  runAction: (...args: Arguments) => Promise<boolean>;
  isPending: boolean;
  /** The last failure, in the user's words. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Runs `action` once per tap, however quickly taps repeat. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onError?: (errorMessage: string) => void,
): AsyncAction<Arguments> {
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(...args: Arguments): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
      return true;
    } catch (error) {
      setErrorMessage(describeError(error));
      onError?.(describeError(error));
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending, errorMessage, clearError: () => setErrorMessage(undefined) };
}
