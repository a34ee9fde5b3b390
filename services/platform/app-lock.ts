export interface AppLock {
  /** Whether the phone has a passcode or biometrics set up. */
  isAvailable(): Promise<boolean>;
  authenticateUser(): Promise<boolean>;
  /** Hides the app's content in the task switcher. */
  setTaskSwitcherCover(isEnabled: boolean): Promise<void>;
}
