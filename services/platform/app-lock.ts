export interface AppLock {
  /** Whether the phone has a passcode or biometrics set up. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt, which falls back from biometrics to the phone's passcode. */
  authenticateUser(): Promise<boolean>;
  /** Hides the app's content in the task switcher. */
  setTaskSwitcherCover(isEnabled: boolean): Promise<void>;
  /** Reports each move to the background or the foreground. Returns the unsubscriber. */
  addVisibilityListener(listener: (isVisible: boolean) => void): () => void;
}
