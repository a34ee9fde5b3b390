export interface Coordinates {
  lat: number;
  lng: number;
}

/** `unavailable` means that location services are off, or that no position arrived in time. */
export type LocationFailure = 'denied' | 'unavailable';

export interface LocationProvider {
  /** Asks for foreground permission if needed, and reads the position once. */
  getCurrentPosition(): Promise<Coordinates | LocationFailure>;
}
