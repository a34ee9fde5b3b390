import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { setUses24HourClock } from '@/utils/date-format';

import type { PlatformAdapters } from './platform/adapters';
import { PreferenceStore } from './preferences';
import { SessionManager } from './session/session-manager';

const MINUTE_MS = 60_000;

export interface ServerConfig {
  /** The API address until the user sets another. Empty if the build has none. */
  defaultUrl: string;
  isHttpAllowed: boolean;
}

interface DeviceState {
  isOnline: boolean;
  /** Updated at the start of each minute and on foreground. */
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
  readonly device: StoreApi<DeviceState>;
  readonly preferences: PreferenceStore;
  readonly session: SessionManager;
  private unsubscribers: (() => void)[] = [];
  private clockTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly adapters: PlatformAdapters,
    readonly serverConfig: ServerConfig,
  ) {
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
  async startServices(): Promise<void> {
    this.updateCurrentTime();
    this.unsubscribers = [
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
        this.session.resumeNetworking();
      }),
    ];
    await Promise.all([
      this.preferences.loadPreferences(),
      this.session.restoreSession(this.serverConfig.defaultUrl),
    ]);
  }

  async stopServices(): Promise<void> {
    clearTimeout(this.clockTimer);
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    await this.session.state.getState().account?.closeSession();
    this.queryClient.clear();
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
