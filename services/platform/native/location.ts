import * as Location from 'expo-location';

import type { LocationProvider } from '../location';

export const nativeLocation: LocationProvider = {
  async getCurrentPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return 'denied';
    const { coords } = await Location.getCurrentPositionAsync();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
