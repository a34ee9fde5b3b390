import Ionicons from '@expo/vector-icons/Ionicons';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TapBlockerProvider } from '@/components/tap-blocker';
import { ToastProvider } from '@/components/toast';
import { ServicesContext } from '@/hooks/use-services';
import { AppServices, type ServerConfig } from '@/services/app-services';
import type { PlatformAdapters } from '@/services/platform/adapters';

import { AppThemeProvider } from './app-theme-provider';
import { ErrorBoundary } from './error-boundary';
import { prefetchHome } from './home/prefetch-home';
import { SessionRoot } from './navigation/session-root';

const FONTS = { Fraunces_600SemiBold, Nunito_600SemiBold, Nunito_800ExtraBold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  adapters: PlatformAdapters;
  serverConfig: ServerConfig;
}

export function App({ adapters, serverConfig }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    const newServices = new AppServices(adapters, serverConfig);
    void newServices
      .startServices()
      .then(() => prefetchHome(newServices))
      .finally(() => setServices(newServices));
    return () => void newServices.stopServices();
  }, [adapters, serverConfig]);

  if (!services || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }} onLayout={SplashScreen.hide}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <AppThemeProvider>
                <ErrorBoundary crashReporter={adapters.crashReporter}>
                  <ToastProvider>
                    <TapBlockerProvider>
                      <SessionRoot />
                    </TapBlockerProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </AppThemeProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
