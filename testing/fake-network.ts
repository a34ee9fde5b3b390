import type { Network } from '@/services/platform/network';

import type { FakeApi } from './fake-api';

export class FakeNetwork implements Network {
  /** Every socket opened so far. Tests call their `on…` handlers. */
  readonly sockets = [];
  /** Setting it directly changes the connection without a report to the listeners. */
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private readonly api: FakeApi) {}

  readonly fetch = (request: Request, { signal }) =>
    new Promise<Response>((resolve, reject) => {
      if (!this.isOnline || signal.aborted) return reject(new Error('Network request failed'));
      signal.addEventListener('abort', () => reject(signal.reason));
      this.api.handleRequest(request).then(resolve, reject);
    });

  openSocket(url: string) {
    this.sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return this.sockets.at(-1);
  }

  addConnectivityListener(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }

  /** Tells the app that the server's state has changed. */
  emitEvent() {
    this.sockets.at(-1).onmessage({ data: '{"type":"records_changed"}' });
  }
}
