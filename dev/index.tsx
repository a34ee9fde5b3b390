import '@/utils/intl-polyfills';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { registerAndroidWidgetTask } from '@/services/platform/native/android-widgets';

const Root = lazy(() =>
  Platform.OS === 'web' ? import('./browser-root') : import('./phone-root'),
);

if (Platform.OS === 'android') registerAndroidWidgetTask();
registerRootComponent(() => (
  <Suspense>
    <Root />
  </Suspense>
));
