export interface System {
  /** The phone's model, for the list of signed-in devices. */
  deviceName: string | null;
  openSettings(): Promise<void>;
  /** Opens an HTTP(S) URL outside the app. */
  openUrl(url: string): Promise<void>;
  /** Opens an HTTP(S) URL in the system's browser sheet, above the app. */
  openBrowser(url: string): Promise<void>;
  /** Sets the scheme of native views, such as the keyboard and the date dialog. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'system'): void;
  /** Returns the unsubscriber. */
  addForegroundListener(listener: () => void): () => void;
}
