import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { getFormatLocale } from '@/utils/active-language';
import { setUses24HourClock } from '@/utils/date-format';

import { activateLanguage } from './language';
import { MonitoredNetwork } from './monitored-network';
import type { PlatformAdapters } from './platform/adapters';
import { PreferenceStore } from './preferences';
import { ServerClock } from './server-clock';
import { SessionManager } from './session/session-manager';

const MINUTE_MS = 60_000;

export interface ServerConfig {
  /** The API address until the user sets another. Empty if the build has none. */
  defaultUrl: string;
  isHttpAllowed: boolean;
}

interface DeviceState {
  isOnline: boolean;
  /** The server's time. It is updated at the start of each minute and on foreground. */
  now: Date;
}

/** The objects that live as long as the app. */
export class AppServices {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      // Screens show a failure at once with a retry button, instead of pausing or retrying.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  /** The platform's adapters, with `clock` and `network` corrected by the API's responses. */
  readonly adapters: PlatformAdapters;
  readonly device: StoreApi<DeviceState>;
  /** The active language with the phone's region. It is set once the preferences are read. */
  readonly formatLocale = createStore(() => '');
  readonly preferences: PreferenceStore;
  readonly session: SessionManager;
  private readonly clock: ServerClock;
  private startup?: Promise<void>;
  private unsubscribers: (() => void)[] = [];
  private clockTimer?: ReturnType<typeof setTimeout>;

  constructor(
    platformAdapters: PlatformAdapters,
    readonly serverConfig: ServerConfig,
  ) {
    this.clock = new ServerClock(platformAdapters.clock, platformAdapters.keyValueStore);
    const network = new MonitoredNetwork(platformAdapters.network, this.clock);
    const adapters = { ...platformAdapters, clock: this.clock, network };
    this.adapters = adapters;
    this.device = createStore<DeviceState>(() => ({
      isOnline: true,
      now: adapters.clock.getNow(),
    }));
    this.preferences = new PreferenceStore(adapters.keyValueStore);
    this.session = new SessionManager(
      adapters,
      this.queryClient,
      () => this.device.getState().isOnline,
    );
  }

  /** Resolves once the stored state is loaded, without waiting for the network. */
  startServices(): Promise<void> {
    this.updateCurrentTime();
    this.unsubscribers = [
      this.clock.offsetMs.subscribe(() => this.updateCurrentTime()),
      this.preferences.state.subscribe(() => this.updateLanguage()),
      // The server is told the language, and the questions are fetched in it.
      this.formatLocale.subscribe(() => this.session.state.getState().account?.resumeNetworking()),
      this.session.state.subscribe(({ account }) =>
        this.adapters.crashReporter.setUserId(account?.state.getState().user.id ?? null),
      ),
      this.adapters.network.addConnectivityListener((isOnline) => {
        const hasReconnected = isOnline && !this.device.getState().isOnline;
        this.device.setState({ isOnline });
        if (hasReconnected) this.session.resumeNetworking();
      }),
      this.adapters.system.addForegroundListener(() => {
        this.updateCurrentTime();
        this.updateLanguage();
        this.session.resumeNetworking();
      }),
    ];
    this.startup = this.loadStoredState();
    return this.startup;
  }

  async stopServices(): Promise<void> {
    // A start in progress would otherwise open its session after this call.
    await Promise.allSettled([this.startup]);
    clearTimeout(this.clockTimer);
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    await this.session.state.getState().account?.closeSession();
    this.queryClient.clear();
  }

  private async loadStoredState(): Promise<void> {
    // The screens need a language even if storage cannot be read.
    await this.preferences.loadPreferences().finally(() => this.updateLanguage());
    await this.clock.loadOffset();
    await this.session.restoreSession(this.serverConfig.defaultUrl);
  }

  private updateLanguage(): void {
    activateLanguage(this.preferences.state.getState().language);
    this.formatLocale.setState(getFormatLocale());
  }

  private updateCurrentTime(): void {
    const now = this.adapters.clock.getNow();
    setUses24HourClock(this.adapters.clock.uses24HourClock());
    this.device.setState({ now });
    clearTimeout(this.clockTimer);
    this.clockTimer = setTimeout(
      () => this.updateCurrentTime(),
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
  }
}
