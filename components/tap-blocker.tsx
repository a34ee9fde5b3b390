import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers the 300 ms that Android allows between the taps of a double tap. */
const BLOCK_DURATION_MS = 350;

const TapBlockerContext = createContext<(() => void) | null>(null);

export function TapBlockerProvider({ children }: { children: ReactNode }): ReactElement {
  // An object, so that a further call restarts the timer.
  const [request, setRequest] = useState<object | null>(null);
  const blockTaps = useCallback(() => setRequest({}), []);
  useEffect(() => {
    if (!request) return;
    const timer = setTimeout(() => setRequest(null), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [request]);

  return (
    <TapBlockerContext value={blockTaps}>
      {children}
      {request && <View testID="tap-blocker" collapsable={false} style={StyleSheet.absoluteFill} />}
    </TapBlockerContext>
  );
}

/**
 * Returns a function that absorbs the second tap of a double tap. Call it first in a handler that
 * moves a row, toggles its own control or must not run twice.
 */
export function useTapBlocker(): () => void {
  const blockTaps = useContext(TapBlockerContext);
  if (!blockTaps) throw new Error('useTapBlocker requires a TapBlockerProvider');
  return blockTaps;
}
