import type { Coordinates, LocationFailure, LocationProvider } from '@/services/platform/location';

export const LISBON: Coordinates = { lat: 38.7057, lng: -9.1455 };

export class FakeLocationProvider implements LocationProvider {
  position: Coordinates | LocationFailure = LISBON;

  async getCurrentPosition(): Promise<Coordinates | LocationFailure> {
    return this.position;
  }
}
