import { createStore } from 'zustand';

import { API_VERSION_HEADER } from './api/api-version';
import type { Network } from './platform/network';
import type { ServerClock } from './server-clock';

export const SERVER_TIME_HEADER = 'twinleaf-server-time';

/**
 * Corrects the platform's connectivity and `clock` from the API's responses. NetInfo alone is not
 * enough, because on iOS it misses changes that happen in the background.
 */
export class MonitoredNetwork implements Network {
  /** Whether the API has responded since the last failed request and the platform's last report. */
  private readonly hasResponse = createStore<boolean>(() => false);

  constructor(
    private readonly network: Network,
    private readonly clock: ServerClock,
  ) {}

  readonly fetch: Network['fetch'] = async (request, options) => {
    const requestTime = this.clock.getNow();
    try {
      const response = await this.network.fetch(request, options);
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) this.clock.updateOffset(new Date(serverTime), requestTime);
      if (response.headers.has(API_VERSION_HEADER)) this.hasResponse.setState(true);
      return response;
    } catch (error) {
      this.hasResponse.setState(false);
      throw error;
    }
  };

  openSocket(url: string): WebSocket {
    return this.network.openSocket(url);
  }

  addConnectivityListener(listener: (isOnline: boolean) => void): () => void {
    let isReportedOnline = true;
    const unsubscribeFromResponses = this.hasResponse.subscribe((hasResponse) =>
      listener(isReportedOnline || hasResponse),
    );
    const unsubscribeFromPlatform = this.network.addConnectivityListener((isOnline) => {
      isReportedOnline = isOnline;
      this.hasResponse.setState(false);
      listener(isOnline);
    });
    return () => {
      unsubscribeFromResponses();
      unsubscribeFromPlatform();
    };
  }
}
