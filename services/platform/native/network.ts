import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../network';

// By default NetInfo polls a third-party host to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: Network = {
  // Expo installs expo/fetch as the global.
  fetch: (request, options) => fetch(request, options),
  openSocket: (url) => new WebSocket(url),
  addConnectivityListener: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
