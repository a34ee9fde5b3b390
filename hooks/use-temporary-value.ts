import { useCallback, useEffect, useState } from 'react';

/** Like `useState`, but the value returns to undefined `durationMs` after it was last set. */
export function useTemporaryValue<Value>(
  durationMs: number,
): [Value | undefined, (value: Value) => void] {
  // An object, so that repeating a value restarts the timer.
  const [state, setState] = useState<{ value: Value }>();
  useEffect(() => {
    if (!state) return;
    const timer = setTimeout(() => setState(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [state, durationMs]);
  return [state?.value, useCallback((value) => setState({ value }), [])];
}
