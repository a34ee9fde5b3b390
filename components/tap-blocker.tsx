import noop from 'lodash/noop';
import { createContext, type ReactElement, type ReactNode, useCallback, useContext } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTemporaryValue } from '@/hooks/use-temporary-value';

/** Covers the 300 ms that Android allows between the taps of a double tap. */
const BLOCK_DURATION_MS = 350;
/** Covers an unsteady second tap, but not the centre of a neighbouring tab or row. */
const BLOCK_RADIUS = 48;

type BlockTaps = (event?: GestureResponderEvent) => void;

const TapBlockerContext = createContext<BlockTaps>(noop);

function getBlockedArea(event?: GestureResponderEvent): ViewStyle {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A screen reader's press has no position.
  if (pageX === undefined || pageY === undefined) return StyleSheet.absoluteFill;
  const size = 2 * BLOCK_RADIUS;
  const position = { left: pageX - BLOCK_RADIUS, top: pageY - BLOCK_RADIUS };
  return { position: 'absolute', ...position, width: size, height: size };
}

export function TapBlockerProvider({ children }: { children: ReactNode }): ReactElement {
  const [area, setArea] = useTemporaryValue<ViewStyle>(BLOCK_DURATION_MS);
  const blockTaps = useCallback<BlockTaps>((event) => setArea(getBlockedArea(event)), [setArea]);

  return (
    <TapBlockerContext value={blockTaps}>
      {children}
      {area && <View testID="tap-blocker" collapsable={false} style={area} />}
    </TapBlockerContext>
  );
}

/**
 * Returns a function that absorbs the second tap of a double tap: around the position of `event`,
 * or without one on the whole screen.
 */
export function useTapBlocker(): BlockTaps {
  return useContext(TapBlockerContext);
}
