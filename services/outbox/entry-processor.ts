import pick from 'lodash/pick';

import type { ApiClient } from '@/services/api/client';
import { ApiError, hasErrorCode } from '@/services/api/errors';
import { isUnconfirmedFirstGoal, mergeFirstGoal } from '@/services/fund-migration/first-goal';
import type { RecordCache } from '@/services/sync/record-cache';
import type { SyncEngine } from '@/services/sync/sync-engine';

import type { Outbox } from './outbox';
import { hasContent, type OutboxEntry } from './outbox-entry';
import { findPhotoToUpload, listBasePhotoKeys, listLocalPhotoKeys } from './photo-keys';
import type { PhotoQueue } from './photo-queue';
import { sendEntry } from './send-entry';
import { findSyncedRecord } from './synced-record';

const MAX_REPEAT_COUNT = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 426, 429];

export interface EntryProcessorOptions {
  api: ApiClient;
  cache: RecordCache;
  outbox: Outbox;
  photos: PhotoQueue;
  sync: SyncEngine;
  coupleId: string;
}

/** `settled` is acknowledged or failed. After `advanced`, the next step can start at once. */
export type StepOutcome = 'advanced' | 'settled' | 'retry';

/** Whether `error`, which an entry has had `repeatCount` times, ends its automatic retries. */
function isPermanentFailure(error: ApiError, repeatCount: number): boolean {
  if (error.status === 500) return repeatCount >= MAX_REPEAT_COUNT;
  // The server deletes unattached uploads after 7 days, so one more attempt uploads again.
  if (error.code === 'invalid_photo_key') return repeatCount > 1;
  // The entry is kept for the case that the couple is restored.
  if (hasErrorCode(error, 'not_paired', 'not_member')) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** Makes the requests of an entry, and stores their results in the outbox. */
export class EntryProcessor {
  private readonly errorsByEntryId = new Map<string, unknown[]>();

  constructor(
    private readonly options: EntryProcessorOptions,
    private readonly signal: AbortSignal,
  ) {}

  /** Uploads the next photo of `entry`, or sends it if none is left. */
  runNextStep(entry: OutboxEntry): Promise<StepOutcome> {
    const localKey = findPhotoToUpload(entry);
    const step = localKey ? this.uploadPhoto(entry, localKey) : this.sendWrite(entry);
    return (
      step
        .catch((error: unknown) => this.handleFailure(entry, error))
        // Storing the failure can itself fail, on a full disk.
        .catch(() => 'retry')
    );
  }

  countFailures(entryId: string): number {
    return this.errorsByEntryId.get(entryId)?.length ?? 0;
  }

  private async uploadPhoto(entry: OutboxEntry, localKey: string): Promise<StepOutcome> {
    const { outbox, photos } = this.options;
    const serverKey = await photos.resolveServerKey(localKey, this.signal);
    await outbox.storeUploadedKey(entry, localKey, serverKey);
    return 'advanced';
  }

  private async sendWrite(entry: OutboxEntry): Promise<StepOutcome> {
    const { api, outbox, photos, coupleId } = this.options;
    if (isUnconfirmedFirstGoal(entry)) {
      if (!(await this.syncCache())) return 'retry';
      if (await mergeFirstGoal(entry, this.options)) return 'advanced';
    }
    if (!(await outbox.markEntrySent(entry))) return 'advanced';
    try {
      await sendEntry(api, coupleId, entry, this.signal);
    } catch (error) {
      // An operation without content has nothing left to do on a deleted record.
      if (hasContent(entry) || !hasErrorCode(error, 'not_found')) throw error;
    }
    await photos.settleUploads(entry);
    await outbox.markEntryAcknowledged(entry.id);
    this.errorsByEntryId.delete(entry.id);
    return 'settled';
  }

  private async handleFailure(entry: OutboxEntry, error: unknown): Promise<StepOutcome> {
    const errors = [...(this.errorsByEntryId.get(entry.id) ?? []), error];
    this.errorsByEntryId.set(entry.id, errors);
    if (!(error instanceof ApiError)) return 'retry';

    const repeatCount = errors.filter(
      (other) => other instanceof ApiError && other.status === error.status,
    ).length;
    if (error.code === 'edit_conflict' && repeatCount < MAX_REPEAT_COUNT)
      return this.rebaseEntry(entry);
    if (error.code === 'question_unavailable' && (await this.isQuestionScheduled(entry)))
      return 'retry';
    if (error.code === 'invalid_photo_key') await this.resetUploads(entry);
    return isPermanentFailure(error, repeatCount) ? this.failEntry(entry, error) : 'retry';
  }

  /** Resolves to whether the cache is up to date. */
  private async syncCache(): Promise<boolean> {
    const { sync } = this.options;
    await sync.requestSync();
    return !sync.status.getState().error && !this.signal.aborted;
  }

  private async rebaseEntry(entry: OutboxEntry): Promise<StepOutcome> {
    const { cache, outbox } = this.options;
    if (!(await this.syncCache())) return 'retry';

    const serverRecord = await findSyncedRecord(cache, entry);
    if (!serverRecord)
      return this.failEntry(
        entry,
        new ApiError(404, 'not_found', `id=${entry.recordId} is deleted`),
      );
    await outbox.rebaseEntry(entry.id, serverRecord);
    return 'advanced';
  }

  /** The server refuses a scheduled question only until its day starts there. */
  private async isQuestionScheduled({ fields }: OutboxEntry): Promise<boolean> {
    return (await this.options.cache.listItems('schedule')).some(
      ({ questionId, questionDate }) =>
        questionId === fields.questionId && questionDate === fields.questionDate,
    );
  }

  /** The photos of `baseRecord` are attached, so only the others can have expired. */
  private async resetUploads(entry: OutboxEntry): Promise<void> {
    const { outbox, photos } = this.options;
    const attachedKeys = listBasePhotoKeys(entry);
    photos.resetUploads(listLocalPhotoKeys(entry));
    await outbox.updateEntry(entry.id, { uploadedKeys: pick(entry.uploadedKeys, attachedKeys) });
  }

  private async failEntry(entry: OutboxEntry, error: ApiError): Promise<StepOutcome> {
    // The API answers a replay with success, so its refusal proves that no attempt was applied.
    const isRefusal = error.code !== null && error.status < 500;
    await this.options.outbox.updateEntry(entry.id, {
      status: 'failed',
      errorCode: error.code,
      ...(isRefusal && { mayBeApplied: false }),
    });
    this.errorsByEntryId.delete(entry.id);
    return 'settled';
  }
}
