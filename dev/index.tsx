import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

const Root = lazy(() =>
  Platform.OS === 'web' ? import('./browser-root') : import('./phone-root'),
);

registerRootComponent(() => (
  <Suspense>
    <Root />
  </Suspense>
));
