import type { AppLock } from './app-lock';
import type { Clock } from './clock';
import type { CrashReporter } from './crash-reporter';
import type { DatePicker } from './date-picker';
import type { FileStore } from './file-store';
import type { Haptics } from './haptics';
import type { LocationProvider } from './location';
import type { MapComponent } from './map';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PhotoPicker } from './photo-picker';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { KeyValueStore, SecureStorage } from './storage';
import type { System } from './system';
import type { Widgets } from './widgets';

/** Everything that the app needs from the phone. An entry point passes it to `<App>`. */
export interface PlatformAdapters {
  appLock: AppLock;
  clock: Clock;
  crashReporter: CrashReporter;
  DatePicker: DatePicker;
  fileStore: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  location: LocationProvider;
  /** null in a build that cannot show maps. */
  MapView: MapComponent | null;
  network: Network;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  printer: Printer;
  secureStorage: SecureStorage;
  sharing: Sharing;
  system: System;
  widgets: Widgets;
}
