import { createStore, type StoreApi } from 'zustand';

import type { PlatformAdapters } from '@/services/platform/adapters';
import type { PreferenceStore } from '@/services/preferences';

/** `covered` hides the screens in the background, until the return decides whether to lock. */
type AppLockStatus = 'unlocked' | 'covered' | 'locked';

/** Decides when the app locks, and when it shows the system's authentication prompt. */
export class AppLockController {
  readonly state: StoreApi<{ status: AppLockStatus }>;
  private backgroundStartMs: number | null = null;
  private isAuthenticating = false;

  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'appLock' | 'clock'>,
    private readonly preferences: PreferenceStore,
  ) {
    const status = preferences.state.getState().isAppLockEnabled ? 'locked' : 'unlocked';
    this.state = createStore<{ status: AppLockStatus }>(() => ({ status }));
  }

  /** Prompts if the app starts locked. Returns the function that stops monitoring. */
  startMonitoring(): () => void {
    if (this.status === 'locked') void this.authenticateUser();
    return this.adapters.appLock.addVisibilityListener((isVisible) =>
      isVisible ? this.handleForeground() : this.handleBackground(),
    );
  }

  /** Unlocks the app on success. Never rejects: an error of the prompt counts as a refusal. */
  async authenticateUser(): Promise<boolean> {
    if (this.isAuthenticating) return false;
    this.isAuthenticating = true;
    const isAccepted = await this.requestAuthentication().catch(() => false);
    this.isAuthenticating = false;
    if (isAccepted) {
      this.backgroundStartMs = null;
      this.state.setState({ status: 'unlocked' });
    }
    return isAccepted;
  }

  private get status(): AppLockStatus {
    return this.state.getState().status;
  }

  private async requestAuthentication(): Promise<boolean> {
    const { appLock } = this.adapters;
    // Without a passcode no prompt can ever succeed, and removing one requires entering it.
    return !(await appLock.isAvailable()) || appLock.authenticateUser();
  }

  private handleBackground(): void {
    if (!this.preferences.state.getState().isAppLockEnabled) return;
    // Android's passcode prompt is another activity, and cancelling it must not prompt again.
    if (this.status === 'locked' && this.isAuthenticating) return;
    this.backgroundStartMs ??= this.adapters.clock.getNow().getTime();
    if (this.status === 'unlocked') this.state.setState({ status: 'covered' });
  }

  private handleForeground(): void {
    if (this.backgroundStartMs === null) return;
    const elapsedMs = this.adapters.clock.getNow().getTime() - this.backgroundStartMs;
    this.backgroundStartMs = null;
    // A negative `elapsedMs` means that the phone's clock was set back.
    const isWithinTimeout =
      elapsedMs >= 0 && elapsedMs < this.preferences.state.getState().appLockTimeoutMs;
    if (this.status === 'covered' && isWithinTimeout) {
      this.state.setState({ status: 'unlocked' });
    } else {
      this.state.setState({ status: 'locked' });
      void this.authenticateUser();
    }
  }
}
