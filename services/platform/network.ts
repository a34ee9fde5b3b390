export interface Network {
  fetch(request: Request, options: { signal: AbortSignal }): Promise<Response>;
  openSocket(url: string): WebSocket;
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  addConnectivityListener(listener: (isOnline: boolean) => void): () => void;
}
