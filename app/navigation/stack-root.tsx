import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  startTransition,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTheme } from 'styled-components/native';

import { LanguageBoundary } from '@/components/language-boundary';
import { OverlayHost, useIsCovered } from '@/components/overlay';

import { Stack } from './stack';

/** iOS's back swipe would close a screen together with its open sheet. */
function BackGestureLock(): null {
  const navigation = useNavigation();
  const isCovered = useIsCovered();
  useEffect(() => {
    if (!isCovered) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isCovered]);
  return null;
}

/**
 * Each screen hosts its own sheets, under its route's key. A screen that a notification pushes is
 * therefore above them, and they are as the user left them after going back.
 */
function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const route = useRoute();
  return (
    <OverlayHost hostName={route.key} isFocused={useIsFocused()}>
      <BackGestureLock />
      {/* A remount would reset the selected tab, so TabNavigator has its own boundaries. */}
      {route.name === 'Tabs' ? children : <LanguageBoundary>{children}</LanguageBoundary>}
    </OverlayHost>
  );
}

interface StackRootProps {
  children: ReactNode;
  /** Mounted beside the navigator, once it accepts actions. */
  effects?: ReactNode;
}

/** A navigator over the `children` routes. */
export function StackRoot({ children, effects }: StackRootProps): ReactElement {
  const [isReady, setIsReady] = useState(false);
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...colors, card: colors.surface, notification: colors.accent },
    }),
    [colors, colorScheme],
  );
  // As a transition, `effects` do not delay the first frame.
  const mountEffects = (): void => startTransition(() => setIsReady(true));
  return (
    <NavigationContainer theme={navigationTheme} onReady={mountEffects}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(screen) => <ScreenLayout>{screen.children}</ScreenLayout>}
      >
        {children}
      </Stack.Navigator>
      {isReady && <LanguageBoundary>{effects}</LanguageBoundary>}
    </NavigationContainer>
  );
}
