import { Platform } from 'react-native';

import type { Widgets } from '../widgets';
import { updateAndroidWidgets } from './android-widgets';
import { addQuestionTapListener } from './widget-links';

/** Importing `@expo/ui/swift-ui` looks up native views that exist on iOS only. */
function loadIosModule(): typeof import('./ios-widgets') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./ios-widgets');
}

export const nativeWidgets: Widgets = {
  updateWidgets: Platform.OS === 'ios' ? loadIosModule().updateIosWidgets : updateAndroidWidgets,
  addQuestionTapListener,
};
