import type { Network } from '@/services/platform/network';

export const browserNetwork: Network = {
  fetch: (request, options) => fetch(request, options),
  openSocket: (url) => new WebSocket(url),

  addConnectivityListener(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
