import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTheme } from 'styled-components/native';

import { OverlayHost } from '@/components/overlay';

import { Stack } from './stack';

interface StackRootProps {
  children: ReactNode;
  /** Mounted beside the navigator, once it accepts actions. */
  effects?: ReactNode;
}

/** A navigator over the `children` routes, with the layer in which their sheets open. */
export function StackRoot({ children, effects }: StackRootProps): ReactElement {
  const [isReady, setIsReady] = useState(false);
  const { colors, colorScheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...colors, card: colors.surface, notification: colors.accent },
  };
  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
      </OverlayHost>
      {isReady && effects}
    </NavigationContainer>
  );
}
