import { Platform } from 'react-native';

import type { Widgets } from '../widgets';
import { androidWidgets } from './android-widgets';

/** Importing `@expo/ui/swift-ui` looks up native views that exist on iOS only. */
function loadIosWidgets(): Widgets {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('./ios-widgets') as typeof import('./ios-widgets')).iosWidgets;
}

export const nativeWidgets = Platform.OS === 'ios' ? loadIosWidgets() : androidWidgets;
