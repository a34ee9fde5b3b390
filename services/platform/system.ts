export interface System {
  /** The phone's model, for the list of signed-in devices. */
  deviceName: string | null;
  openSettings(): Promise<void>;
  /** Opens an HTTP(S) URL outside the app. */
  openUrl(url: string): Promise<void>;
  /** Returns the unsubscriber. */
  addForegroundListener(listener: () => void): () => void;
}
