import type { Coordinates, LocationProvider } from '@/services/platform/location';

export class FakeLocationProvider implements LocationProvider {
  position: Coordinates | 'denied' = { lat: 38.7057, lng: -9.1455 };

  async getCurrentPosition(): Promise<Coordinates | 'denied'> {
    return this.position;
  }
}
