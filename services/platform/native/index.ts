import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '../adapters';
import { nativeAppLock } from './app-lock';
import { systemClock } from './clock';
import { NativeDatePicker } from './date-picker';
import { nativeFileStore } from './file-store';
import { nativeHaptics } from './haptics';
import { nativeLocation } from './location';
import { NativeMapView } from './map';
import { nativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import { nativePhotoPicker } from './photo-picker';
import { nativePrinter } from './printer';
import { nativeSecureStorage } from './secure-storage';
import { nativeSharing } from './sharing';
import { nativeSystem } from './system';
import { nativeWidgets } from './widgets';

/** Each entry point adds its own crash reporter, because the real one installs a global handler. */
export const nativeAdapters: Omit<PlatformAdapters, 'crashReporter'> = {
  appLock: nativeAppLock,
  clock: systemClock,
  DatePicker: NativeDatePicker,
  fileStore: nativeFileStore,
  haptics: nativeHaptics,
  keyValueStore: AsyncStorage,
  location: nativeLocation,
  MapView: NativeMapView,
  network: nativeNetwork,
  notifications: nativeNotifications,
  photoPicker: nativePhotoPicker,
  printer: nativePrinter,
  secureStorage: nativeSecureStorage,
  sharing: nativeSharing,
  system: nativeSystem,
  widgets: nativeWidgets,
};
