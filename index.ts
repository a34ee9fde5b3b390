import '@/utils/intl-polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/app';
import { nativeAdapters } from '@/services/platform/native';
import { registerAndroidWidgetTask } from '@/services/platform/native/android-widgets';
import { startCrashReporter } from '@/services/platform/native/crash-reporter';

const adapters = { ...nativeAdapters, crashReporter: startCrashReporter() };
const serverConfig = { defaultUrl: process.env.EXPO_PUBLIC_API_URL ?? '', isHttpAllowed: __DEV__ };

if (Platform.OS === 'android') registerAndroidWidgetTask();
registerRootComponent(() => createElement(App, { adapters, serverConfig }));
