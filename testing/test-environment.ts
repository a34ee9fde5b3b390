import { createStandInAdapters } from '@/dev/stand-ins';
import { AppServices } from '@/services/app-services';
import { SessionStorage } from '@/services/session/session-storage';

import { FakeApi } from './fake-api';
import { FakeDatePicker } from './fake-date-picker';
import { FakeNetwork } from './fake-network';
import { NOW } from './fixtures';
import { MemoryFileStore } from './memory-file-store';
import { MemoryStore } from './memory-store';

const startedServices: AppServices[] = [];

afterEach(() => Promise.all(startedServices.splice(0).map((services) => services.stopServices())));

/** One phone and its server. Its storage persists across launches of the app. */
export class TestEnvironment {
  now = new Date(NOW);
  readonly api = new FakeApi();
  readonly network = new FakeNetwork(this.api);
  readonly serverConfig = { defaultUrl: 'https://twinleaf.test', isHttpAllowed: false };
  private readonly foregroundListeners = new Set<() => void>();

  readonly adapters = {
    ...createStandInAdapters(),
    clock: {
      getNow: () => this.now,
      getTimeZone: jest.fn(() => 'UTC'),
      uses24HourClock: jest.fn(() => null),
    },
    DatePicker: FakeDatePicker,
    fileStore: new MemoryFileStore(),
    keyValueStore: new MemoryStore(),
    network: this.network,
    secureStorage: new MemoryStore(),
    sharing: { copyText: jest.fn(), shareText: jest.fn(), shareFile: jest.fn() },
    system: {
      deviceName: 'Test phone',
      openSettings: jest.fn(),
      openUrl: jest.fn(),
      openBrowser: jest.fn(),
      setColorScheme: jest.fn(),
      addForegroundListener: (listener: () => void) => {
        this.foregroundListeners.add(listener);
        return () => this.foregroundListeners.delete(listener);
      },
    },
  };

  /** Leaves the phone signed in as `api.user`. */
  storeSession() {
    const credentials = {
      serverUrl: this.serverConfig.defaultUrl,
      token: `token-${this.api.user.id}`,
    };
    return new SessionStorage(this.adapters).writeSession(credentials, this.api.user);
  }

  emitForeground() {
    for (const listener of this.foregroundListeners) listener();
  }

  /** Launches the services without any screen. */
  async startServices() {
    const services = new AppServices(this.adapters, this.serverConfig);
    startedServices.push(services);
    await services.startServices();
    return services;
  }

  /** Launches the services signed in, and resolves after the first sync attempt. */
  async startCoupleSession() {
    await this.storeSession();
    return this.restoreCoupleSession();
  }

  /** Like `startCoupleSession`, with the session that is already in storage. */
  async restoreCoupleSession() {
    const services = await this.startServices();
    const { account } = services.session.state.getState();
    const { coupleSession } = account.state.getState();
    await coupleSession.sync.requestSync();
    return { ...coupleSession, services, account };
  }
}
