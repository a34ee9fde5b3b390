import { createStore } from 'zustand';

import type { Clock } from './platform/clock';
import { type KeyValueStore, parseStoredJson } from './platform/storage';

const OFFSET_KEY = 'clock-offset-ms';
/** A smaller error is not corrected, so that the time does not shift with each response. */
const TOLERANCE_MS = 1000;

/** The phone's clock, corrected to the server's time. The offset is stored for offline launches. */
export class ServerClock implements Clock {
  readonly offsetMs = createStore<number>(() => 0);

  constructor(
    private readonly phoneClock: Clock,
    private readonly store: KeyValueStore,
  ) {}

  async loadOffset(): Promise<void> {
    this.offsetMs.setState(parseStoredJson<number>(await this.store.getItem(OFFSET_KEY)) ?? 0);
  }

  /** Call it on a response. The server read `serverTime` between `requestTime` and now. */
  updateOffset(serverTime: Date, requestTime: Date): void {
    const differenceMs = serverTime.getTime() - this.getNow().getTime();
    const isSlow = differenceMs > TOLERANCE_MS;
    const isFast = requestTime.getTime() - serverTime.getTime() > TOLERANCE_MS;
    if (!isSlow && !isFast) return;
    const offsetMs = this.offsetMs.getState() + differenceMs;
    this.offsetMs.setState(offsetMs);
    // If this fails, the first response after the next launch sets the offset again.
    this.store.setItem(OFFSET_KEY, String(offsetMs)).catch(() => undefined);
  }

  getNow(): Date {
    return new Date(this.phoneClock.getNow().getTime() + this.offsetMs.getState());
  }

  getTimeZone(): string {
    return this.phoneClock.getTimeZone();
  }

  uses24HourClock(): boolean | null {
    return this.phoneClock.uses24HourClock();
  }
}
