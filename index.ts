import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { nativeAdapters } from '@/services/platform/native';

const serverConfig = { defaultUrl: process.env.EXPO_PUBLIC_API_URL ?? '', isHttpAllowed: __DEV__ };

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, serverConfig }));
