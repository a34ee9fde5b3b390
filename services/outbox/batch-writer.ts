import type { Mutex } from 'async-mutex';

import type { EntryStore } from './entry-store';
import type { OutboxEntry } from './outbox-entry';

/** Returns the entry to store, or undefined to store nothing. */
type EntryBuilder = () => OutboxEntry | undefined;

/** Storage makes one write at a time, so all changes that wait for `mutex` share the next one. */
export class BatchWriter {
  private readonly builders: EntryBuilder[] = [];
  private queuedBatch: Promise<void> | null = null;

  constructor(
    private readonly store: EntryStore,
    private readonly mutex: Mutex,
  ) {}

  /** Calls `buildEntry` under `mutex`. Concurrent calls must be for different entries. */
  saveEntry(buildEntry: EntryBuilder): Promise<void> {
    this.builders.push(buildEntry);
    this.queuedBatch ??= this.mutex.runExclusive(() => this.saveBatch());
    return this.queuedBatch;
  }

  private saveBatch(): Promise<void> {
    this.queuedBatch = null;
    const entries = this.builders.splice(0).flatMap((buildEntry) => buildEntry() ?? []);
    return this.store.saveEntries(entries);
  }
}
