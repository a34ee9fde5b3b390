import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';

import { buildTheme } from '@/constants/theme';
import { useAdapters, useServices } from '@/hooks/use-services';
import { getActiveLanguage } from '@/utils/active-language';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preferences = useStore(useServices().preferences.state);
  const language = useStore(useServices().formatLocale, getActiveLanguage);
  const { system } = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preferences.colorScheme === 'system' ? systemScheme : preferences.colorScheme;
  const theme = useMemo(
    () => buildTheme(preferences.paletteId, colorScheme, language),
    [preferences.paletteId, colorScheme, language],
  );

  useEffect(
    () => system.setColorScheme(preferences.colorScheme),
    [system, preferences.colorScheme],
  );

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
