import { createContext, type ReactElement, type ReactNode, useCallback, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTemporaryValue } from '@/hooks/use-temporary-value';

/** Covers the 300 ms that Android allows between the taps of a double tap. */
const BLOCK_DURATION_MS = 350;

const TapBlockerContext = createContext<(() => void) | null>(null);

export function TapBlockerProvider({ children }: { children: ReactNode }): ReactElement {
  const [isBlocking, setIsBlocking] = useTemporaryValue<boolean>(BLOCK_DURATION_MS);
  const blockTaps = useCallback(() => setIsBlocking(true), [setIsBlocking]);

  return (
    <TapBlockerContext value={blockTaps}>
      {children}
      {isBlocking && (
        <View testID="tap-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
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
