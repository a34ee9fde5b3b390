import { createContext, type ReactElement, type ReactNode, useCallback, useContext } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { getColor, getRadius, getSpacing } from '@/constants/theme';
import { useTemporaryValue } from '@/hooks/use-temporary-value';

import { AppText } from './app-text';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar with its raised button, or a composer above the keyboard. */
const BOTTOM_CLEARANCE = 88;

/** At the bottom, away from the titles of screens and sheets. */
const ToastArea = styled.View`
  position: absolute;
  left: ${getSpacing('xl')};
  right: ${getSpacing('xl')};
  align-items: center;
  z-index: 10;
`;

const Pill = styled.View`
  padding: ${getSpacing('md')} ${getSpacing('lg')};
  border-radius: ${getRadius('sheet')};
  background-color: ${getColor('text')};
`;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { motionDurationMs } = useTheme();
  const insets = useSafeAreaInsets();
  const [shownMessage, setShownMessage] = useTemporaryValue<string>(TOAST_DURATION_MS);
  const showToast = useCallback(
    (message: string) => {
      setShownMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
    },
    [setShownMessage],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {shownMessage !== undefined && (
        <ToastArea style={{ bottom: insets.bottom + BOTTOM_CLEARANCE, pointerEvents: 'none' }}>
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <Animated.View entering={FadeIn.duration(motionDurationMs)}>
              <Pill role="status">
                <AppText variant="label" color="background" isCentered>
                  {shownMessage}
                </AppText>
              </Pill>
            </Animated.View>
          </KeyboardStickyView>
        </ToastArea>
      )}
    </ToastContext>
  );
}

export function useToast(): (message: string) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}
