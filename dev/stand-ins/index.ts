import type { PlatformAdapters } from '@/services/platform/adapters';
import { systemClock } from '@/services/platform/native/clock';

import { FakeAppLock } from './app-lock';
import { FakeCrashReporter } from './crash-reporter';
import { BrowserDatePicker } from './date-picker';
import { browserFileStore } from './file-store';
import { FakeHaptics } from './haptics';
import { FakeLocationProvider } from './location';
import { FakeMapView } from './map';
import { browserNetwork } from './network';
import { FakeNotifications } from './notifications';
import { BrowserPhotoPicker } from './photo-picker';
import { BrowserPrinter } from './printer';
import { BrowserSharing } from './sharing';
import { IndexedDbStore } from './storage';
import { BrowserSystem } from './system';
import { FakeWidgets } from './widgets';

export function createStandInAdapters(): PlatformAdapters {
  return {
    appLock: new FakeAppLock(),
    clock: systemClock,
    crashReporter: new FakeCrashReporter(),
    DatePicker: BrowserDatePicker,
    fileStore: browserFileStore,
    haptics: new FakeHaptics(),
    keyValueStore: new IndexedDbStore('key-value'),
    location: new FakeLocationProvider(),
    MapView: FakeMapView,
    network: browserNetwork,
    notifications: new FakeNotifications(),
    photoPicker: new BrowserPhotoPicker(),
    printer: new BrowserPrinter(),
    secureStorage: new IndexedDbStore('secure'),
    sharing: new BrowserSharing(),
    system: new BrowserSystem(),
    widgets: new FakeWidgets(),
  };
}
