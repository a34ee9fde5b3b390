export interface Clock {
  getNow(): Date;
  /** The phone's IANA time zone, which can differ from the profile's. */
  getTimeZone(): string;
}
