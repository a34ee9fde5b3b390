import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import { OverlayHost } from '@/components/overlay';

import { Stack } from './stack';

/** A navigator over the `children` routes, with the layer in which their sheets open. */
export function StackRoot({ children }: { children: ReactNode }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...colors, card: colors.surface, notification: colors.accent },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
