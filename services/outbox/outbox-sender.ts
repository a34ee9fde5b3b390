import type { ApiClient } from '@/services/api/client';
import { ApiError, hasErrorCode } from '@/services/api/errors';
import { calculateRetryDelayMs } from '@/services/sync/backoff';

import type { Outbox } from './outbox';
import { hasContent, type OutboxEntry } from './outbox-entry';
import { findPhotoToUpload, listLocalPhotoKeys, replaceLocalPhotoKeys } from './photo-keys';
import type { PhotoQueue } from './photo-queue';
import { sendEntry } from './send-entry';
import { listSendableEntries } from './send-order';

const MAX_INTERNAL_ERROR_COUNT = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 426, 429];

interface OutboxSenderOptions {
  api: ApiClient;
  outbox: Outbox;
  photos: PhotoQueue;
  coupleId: string;
  isOnline: () => boolean;
  requestSync: () => void;
}

/** Whether the last of an entry's `errors` ends its automatic retries. */
function isPermanentFailure(error: ApiError, errors: unknown[]): boolean {
  const repeatCount = errors.filter(
    (other) => other instanceof ApiError && other.status === error.status,
  ).length;
  if (error.status === 500) return repeatCount >= MAX_INTERNAL_ERROR_COUNT;
  // The server deletes unattached uploads after 7 days, so one more attempt uploads again.
  if (error.code === 'invalid_photo_key') return repeatCount > 1;
  // The entry is kept for the case that the couple is restored.
  if (hasErrorCode(error, 'not_paired', 'not_member')) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** Sends outbox entries: in order for one record, and concurrently across records. */
export class OutboxSender {
  private readonly attemptsByRecordId = new Map<string, Promise<void>>();
  private readonly errorsByEntryId = new Map<string, unknown[]>();
  private readonly retryTimersByEntryId = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly abortController = new AbortController();
  private readonly unsubscribeFromCompatibility: () => void;

  constructor(private readonly options: OutboxSenderOptions) {
    options.outbox.state.subscribe(() => this.flushOutbox());
    this.unsubscribeFromCompatibility = options.api.compatibility.subscribe(() =>
      this.flushOutbox(),
    );
  }

  /** Sends now what is waiting for a retry, and resolves when no request is in flight. */
  async retryImmediately(): Promise<void> {
    this.clearRetryTimers();
    this.flushOutbox();
    await this.waitUntilIdle();
  }

  async stopSending(): Promise<void> {
    this.abortController.abort();
    this.unsubscribeFromCompatibility();
    await this.waitUntilIdle();
    this.clearRetryTimers();
  }

  private flushOutbox(): void {
    if (this.abortController.signal.aborted || !this.options.isOnline()) return;
    // An outdated server would store a write without the fields that it does not know.
    if (this.options.api.compatibility.getState() !== 'compatible') return;
    for (const entry of listSendableEntries(this.options.outbox.entries)) {
      if (this.attemptsByRecordId.has(entry.recordId) || this.retryTimersByEntryId.has(entry.id))
        continue;
      const attempt = this.advanceEntry(entry)
        .catch((error: unknown) => this.handleFailure(entry, error))
        // Storing the failure can itself fail, on a full disk.
        .catch(() => this.scheduleRetry(entry.id))
        .finally(() => {
          this.attemptsByRecordId.delete(entry.recordId);
          this.flushOutbox();
        });
      this.attemptsByRecordId.set(entry.recordId, attempt);
    }
  }

  /** Performs one step: uploads the entry's next photo, or sends it if none is left. */
  private async advanceEntry(entry: OutboxEntry): Promise<void> {
    const { outbox, photos } = this.options;
    const localKey = findPhotoToUpload(entry);
    if (localKey) {
      const serverKey = await photos.resolveServerKey(localKey, this.abortController.signal);
      await outbox.updateEntry(entry.id, {
        uploadedKeys: { ...entry.uploadedKeys, [localKey]: serverKey },
      });
    } else if (await outbox.markEntrySent(entry)) {
      await this.sendWrite(entry);
      await outbox.updateEntry(entry.id, { status: 'acknowledged' });
      this.errorsByEntryId.delete(entry.id);
      this.options.requestSync();
    }
  }

  private async sendWrite(entry: OutboxEntry): Promise<void> {
    const { api, coupleId } = this.options;
    try {
      await sendEntry(
        api,
        coupleId,
        { ...entry, fields: replaceLocalPhotoKeys(entry) },
        this.abortController.signal,
      );
    } catch (error) {
      // An operation without content has nothing left to do on a deleted record.
      if (hasContent(entry) || !hasErrorCode(error, 'not_found')) throw error;
    }
  }

  private async handleFailure(entry: OutboxEntry, error: unknown): Promise<void> {
    const { outbox, photos, requestSync } = this.options;
    const errors = [...(this.errorsByEntryId.get(entry.id) ?? []), error];
    this.errorsByEntryId.set(entry.id, errors);
    if (hasErrorCode(error, 'invalid_photo_key')) {
      photos.resetUploads(listLocalPhotoKeys(entry));
      await outbox.updateEntry(entry.id, { uploadedKeys: {} });
    }
    if (!(error instanceof ApiError) || !isPermanentFailure(error, errors))
      return this.scheduleRetry(entry.id);

    // The API answers a replay with success, so its refusal proves that no attempt was applied.
    const isRefusal = error.code !== null && error.status < 500;
    await outbox.updateEntry(entry.id, {
      status: 'failed',
      errorCode: error.code,
      ...(isRefusal && { mayBeApplied: false }),
    });
    this.errorsByEntryId.delete(entry.id);
    requestSync();
  }

  private scheduleRetry(entryId: string): void {
    const failureCount = this.errorsByEntryId.get(entryId)?.length ?? 1;
    const timer = setTimeout(() => {
      this.retryTimersByEntryId.delete(entryId);
      this.flushOutbox();
    }, calculateRetryDelayMs(failureCount));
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
