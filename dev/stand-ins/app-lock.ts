import type { AppLock } from '@/services/platform/app-lock';

export class FakeAppLock implements AppLock {
  isEnrolled = true;
  isAuthenticationAccepted = true;
  isTaskSwitcherCovered = false;

  async isAvailable(): Promise<boolean> {
    return this.isEnrolled;
  }

  async authenticateUser(): Promise<boolean> {
    return this.isAuthenticationAccepted;
  }

  async setTaskSwitcherCover(isEnabled: boolean): Promise<void> {
    this.isTaskSwitcherCovered = isEnabled;
  }
}
