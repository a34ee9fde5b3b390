export interface Clock {
  getNow(): Date;
  /** The phone's IANA time zone, which can differ from the profile's. */
  getTimeZone(): string;
  /** The phone's 24-hour setting, or null if it has none. */
  uses24HourClock(): boolean | null;
}
