export interface CrashReporter {
  /** Attaches `userId` to later reports. null detaches it. */
  setUserId(userId: string | null): void;
  /** Reports the type and the stack frames of `error`, and never its message. */
  reportError(error: unknown): void;
}
