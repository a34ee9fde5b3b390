export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  /** Asks for foreground permission if needed, and reads the position once. */
  getCurrentPosition(): Promise<Coordinates | 'denied'>;
}
