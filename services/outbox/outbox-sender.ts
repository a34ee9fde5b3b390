import partition from 'lodash/partition';

import { calculateRetryDelayMs } from '@/services/sync/backoff';

import { EntryProcessor, type EntryProcessorOptions } from './entry-processor';
import type { OutboxEntry } from './outbox-entry';
import { findPhotoToUpload } from './photo-keys';
import { listSendableEntries } from './send-order';

export const MAX_CONCURRENT_WRITES = 4;
export const MAX_CONCURRENT_UPLOADS = 2;
const PROGRESS_INTERVAL_MS = 1000;

interface OutboxSenderOptions extends EntryProcessorOptions {
  isOnline: () => boolean;
}

interface SendQueue {
  /** Oldest first. */
  entries: OutboxEntry[];
  freeSlotCount: number;
}

/** Decides when each entry is sent: in order for one record, and concurrently across records. */
export class OutboxSender {
  // Uploads have slots of their own, so that slow photos delay no text.
  private readonly uploads: SendQueue = { entries: [], freeSlotCount: MAX_CONCURRENT_UPLOADS };
  private readonly writes: SendQueue = { entries: [], freeSlotCount: MAX_CONCURRENT_WRITES };
  private readonly attemptsByRecordId = new Map<string, Promise<void>>();
  private readonly retryTimersByEntryId = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly abortController = new AbortController();
  private readonly processor: EntryProcessor;
  private readonly unsubscribeFromCompatibility: () => void;
  private progressTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: OutboxSenderOptions) {
    const { api, outbox, sync, isOnline } = options;
    this.processor = new EntryProcessor(options, this.abortController.signal);
    outbox.state.subscribe(({ entries }, { entries: previousEntries }) => {
      // `isOnline` can be outdated. A sync tests it without making an entry `mayBeApplied`.
      if (!isOnline() && entries.length >= previousEntries.length) void sync.requestSync();
      this.flushOutbox();
    });
    this.unsubscribeFromCompatibility = api.compatibility.subscribe(() => this.flushOutbox());
  }

  /** Sends now what is waiting for a retry, and resolves when no request is in flight. */
  async retryImmediately(): Promise<void> {
    this.clearRetryTimers();
    this.flushOutbox();
    await this.waitUntilIdle();
  }

  /** Each write comes back as a socket event, so during a backlog the next report does the sync. */
  requestThrottledSync(): void {
    if (this.hasBacklog()) this.scheduleProgressReport();
    else void this.options.sync.requestSync();
  }

  async stopSending(): Promise<void> {
    this.abortController.abort();
    this.unsubscribeFromCompatibility();
    await this.waitUntilIdle();
    this.clearRetryTimers();
    clearTimeout(this.progressTimer);
  }

  private canSend(): boolean {
    const { api, isOnline } = this.options;
    // An outdated server would store a write without the fields that it does not know.
    const isCompatible = api.compatibility.getState() === 'compatible';
    return isCompatible && isOnline() && !this.abortController.signal.aborted;
  }

  /** Whether a write is in flight, or an upload is waiting for a slot. */
  private hasBacklog(): boolean {
    return this.writes.freeSlotCount < MAX_CONCURRENT_WRITES || this.uploads.entries.length > 0;
  }

  /** Refills both queues, which reads the whole outbox. */
  private flushOutbox(): void {
    const sendableEntries = this.canSend() ? listSendableEntries(this.options.outbox.entries) : [];
    const idleEntries = sendableEntries.filter(
      ({ id, recordId }) =>
        !this.attemptsByRecordId.has(recordId) && !this.retryTimersByEntryId.has(id),
    );
    [this.uploads.entries, this.writes.entries] = partition(idleEntries, findPhotoToUpload);
    this.startAttempts(this.uploads);
    this.startAttempts(this.writes);
  }

  /** Starts the newest entries, so that a new save does not wait behind a backlog. */
  private startAttempts(queue: SendQueue): void {
    const startIndex = Math.max(0, queue.entries.length - queue.freeSlotCount);
    for (const entry of queue.entries.splice(startIndex)) {
      this.attemptsByRecordId.set(entry.recordId, this.runAttempt(queue, entry));
    }
  }

  private async runAttempt(queue: SendQueue, entry: OutboxEntry): Promise<void> {
    queue.freeSlotCount -= 1;
    const outcome = await this.processor.runNextStep(entry);
    queue.freeSlotCount += 1;
    this.attemptsByRecordId.delete(entry.recordId);
    if (outcome === 'retry') this.scheduleRetry(entry.id);
    if (outcome === 'settled') this.scheduleProgressReport();

    const isQueueCurrent = queue.entries.length > 0 && outcome !== 'advanced' && this.canSend();
    if (isQueueCurrent) this.startAttempts(queue);
    else this.flushOutbox();
    if (this.progressTimer && !this.hasBacklog()) void this.reportCompletion();
  }

  private scheduleProgressReport(): void {
    this.progressTimer ??= setTimeout(() => this.reportProgress(), PROGRESS_INTERVAL_MS);
  }

  /** Rendering and syncing read the whole outbox, so a backlog causes them once per interval. */
  private reportProgress(): void {
    this.publishProgress();
    void this.options.sync.requestSync();
  }

  /** Screens render an acknowledgement together with its sync, or by the timer if that is slow. */
  private async reportCompletion(): Promise<void> {
    await this.options.sync.requestSync();
    if (!this.hasBacklog()) this.publishProgress();
  }

  private publishProgress(): void {
    clearTimeout(this.progressTimer);
    this.progressTimer = undefined;
    this.options.outbox.publishEntries();
  }

  private scheduleRetry(entryId: string): void {
    const delayMs = calculateRetryDelayMs(this.processor.countFailures(entryId));
    const timer = setTimeout(() => {
      this.retryTimersByEntryId.delete(entryId);
      this.flushOutbox();
    }, delayMs);
    this.retryTimersByEntryId.set(entryId, timer);
  }

  private clearRetryTimers(): void {
    for (const timer of this.retryTimersByEntryId.values()) clearTimeout(timer);
    this.retryTimersByEntryId.clear();
  }

  private async waitUntilIdle(): Promise<void> {
    while (this.attemptsByRecordId.size > 0) await Promise.all(this.attemptsByRecordId.values());
  }
}
