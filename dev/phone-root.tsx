import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { App } from '@/app/app';
import type { PlatformAdapters } from '@/services/platform/adapters';
import { nativeAdapters } from '@/services/platform/native';

import { FakeCrashReporter } from './stand-ins/crash-reporter';
import { getFakePushToken } from './stand-ins/notifications';

// The API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const serverConfig = {
  defaultUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  isHttpAllowed: true,
};

const adapters: PlatformAdapters = {
  ...nativeAdapters,
  crashReporter: new FakeCrashReporter(),
  notifications: { ...nativeAdapters.notifications, getPushToken: getFakePushToken },
};

export default function PhoneRoot(): ReactElement {
  return <App adapters={adapters} serverConfig={serverConfig} />;
}
