import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from '../location';

/** expo-location has no timeout, and can wait indefinitely indoors or in airplane mode. */
const POSITION_TIMEOUT_MS = 15_000;

export const nativeLocation: LocationProvider = {
  async getCurrentPosition() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return 'denied';
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve('unavailable'), POSITION_TIMEOUT_MS);
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
        .catch(() => resolve('unavailable'))
        .finally(() => clearTimeout(timer));
    });
  },
};
