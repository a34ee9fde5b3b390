import type { AppLock } from '@/services/platform/app-lock';

export class FakeAppLock implements AppLock {
  isEnrolled = true;
  isAuthenticationAccepted = true;
  isTaskSwitcherCovered = false;
  private readonly listeners = new Set<(isVisible: boolean) => void>();

  async isAvailable(): Promise<boolean> {
    return this.isEnrolled;
  }

  async authenticateUser(): Promise<boolean> {
    return this.isEnrolled && this.isAuthenticationAccepted;
  }

  async setTaskSwitcherCover(isEnabled: boolean): Promise<void> {
    this.isTaskSwitcherCovered = isEnabled;
  }

  addVisibilityListener(listener: (isVisible: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Simulates leaving the app, or returning to it. */
  emitVisibility(isVisible: boolean): void {
    for (const listener of this.listeners) listener(isVisible);
  }
}
