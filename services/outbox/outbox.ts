import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { createStore } from 'zustand';

import type { Clock } from '@/services/platform/clock';
import type { KeyValueStore } from '@/services/platform/storage';
import type { StorageScope } from '@/services/storage-keys';

import { BatchWriter } from './batch-writer';
import { mergeLaterEdit, rebaseEdit } from './edit-merging';
import { EntryStore } from './entry-store';
import { FORMAT_VERSION } from './migrations';
import {
  type Fields,
  hasContent,
  isConflict,
  isOpenChildWrite,
  type Mutation,
  type OutboxEntry,
} from './outbox-entry';
import { listBasePhotoKeys, listLocalPhotoKeys } from './photo-keys';

export async function readOutboxEntries(
  store: KeyValueStore,
  scope: StorageScope,
): Promise<OutboxEntry[]> {
  const entryStore = new EntryStore(store, scope);
  await entryStore.loadEntries();
  return entryStore.listEntries();
}

/** The stored writes of one user in one couple. Each change is stored before it is visible. */
export class Outbox {
  /** The two `markEntry…` methods reach it with the next other change or `publishEntries`. */
  readonly state = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  hasNewerEntries = false;
  private readonly store: EntryStore;
  private readonly mutex = new Mutex();
  private readonly batchWriter: BatchWriter;
  /** Outlives the entries, because an open editor can still hold their local keys. */
  private readonly uploadedKeys: Record<string, string> = {};
  private lastSequence = 0;

  constructor(
    store: KeyValueStore,
    scope: StorageScope,
    private readonly clock: Clock,
  ) {
    this.store = new EntryStore(store, scope);
    this.batchWriter = new BatchWriter(this.store, this.mutex);
  }

  get entries(): OutboxEntry[] {
    return this.store.listEntries();
  }

  async loadEntries(): Promise<void> {
    const { hasNewerEntries, lastSequence } = await this.store.loadEntries();
    this.hasNewerEntries = hasNewerEntries;
    this.lastSequence = lastSequence;
    for (const entry of this.entries) Object.assign(this.uploadedKeys, entry.uploadedKeys);
    this.publishEntries();
  }

  publishEntries(): void {
    this.state.setState({ entries: this.entries });
  }

  listAcknowledgedIds(): string[] {
    return this.entries.filter(({ status }) => status === 'acknowledged').map(({ id }) => id);
  }

  /** Resolves once `mutation` is stored. */
  enqueueMutation(mutation: Mutation): Promise<void> {
    return this.mutex.runExclusive(() => {
      if (mutation.operation === 'update') return this.enqueueUpdate(mutation);
      if (mutation.operation === 'delete') return this.enqueueDelete(mutation);
      return this.commitChanges([this.buildEntry(mutation)]);
    });
  }

  /** Does nothing if the entry has been removed. */
  updateEntry(entryId: string, changes: Partial<OutboxEntry>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const entry = this.store.findEntry(entryId);
      if (entry) await this.commitChanges([{ ...entry, ...changes }]);
    });
  }

  /** Resolves to false if `entry` was edited or cancelled since it was read. */
  async markEntrySent(entry: OutboxEntry): Promise<boolean> {
    let isUnchanged = false;
    await this.batchWriter.saveEntry(() => {
      isUnchanged = this.store.findEntry(entry.id) === entry;
      return isUnchanged && !entry.mayBeApplied ? { ...entry, mayBeApplied: true } : undefined;
    });
    return isUnchanged;
  }

  markEntryAcknowledged(entryId: string): Promise<void> {
    return this.batchWriter.saveEntry(() => {
      const entry = this.store.findEntry(entryId);
      return entry && { ...entry, status: 'acknowledged' };
    });
  }

  /** Every open write of the record gets `serverKey`, so that all of them send the same key. */
  storeUploadedKey(entry: OutboxEntry, localKey: string, serverKey: string): Promise<void> {
    this.uploadedKeys[localKey] = serverKey;
    return this.mutex.runExclusive(() =>
      this.commitChanges(
        this.listOpenWrites(entry).map((write) => ({
          ...write,
          uploadedKeys: { ...write.uploadedKeys, [localKey]: serverKey },
        })),
      ),
    );
  }

  /** Keeps in the update what merges with `serverRecord`, and moves the rest to a conflict. */
  rebaseEntry(entryId: string, serverRecord: Fields): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const entry = this.store.findEntry(entryId);
      if (!entry) return;
      const { mergedFields, conflictingFields } = rebaseEdit(entry, serverRecord);
      const conflict: OutboxEntry = {
        ...this.buildEntry({ ...entry, fields: conflictingFields }),
        status: 'failed',
        errorCode: 'edit_conflict',
      };
      const update: OutboxEntry = {
        ...entry,
        fields: mergedFields,
        baseRecord: serverRecord,
        replacedFields: [],
        mayBeApplied: false,
      };
      const savedEntries = [conflict, update].filter(({ fields }) => !isEmpty(fields));
      // The record's later updates have been merged into `entry`.
      const removedIds = this.listOpenWrites(entry)
        .map(({ id }) => id)
        .filter((id) => id !== entryId || isEmpty(mergedFields));
      await this.commitChanges(savedEntries, removedIds);
    });
  }

  async retryEntry(entryId: string): Promise<void> {
    const entry = this.store.findEntry(entryId);
    if (entry && !isConflict(entry)) await this.updateEntry(entryId, { status: 'queued' });
  }

  /** Also discards the later entries that depend on `entry` or were merged into it. */
  discardEntry(entry: OutboxEntry): Promise<void> {
    let entries = [entry];
    if (entry.operation === 'create') entries = this.store.listRecordEntries(entry.recordId);
    if (entry.operation === 'update' && !isConflict(entry)) entries = this.listOpenWrites(entry);
    return this.removeEntries(entries.map(({ id }) => id));
  }

  async removeEntries(entryIds: string[]): Promise<void> {
    if (entryIds.length > 0) await this.mutex.runExclusive(() => this.commitChanges([], entryIds));
  }

  /**
   * Merges into the record's open writes, so that replaced values are never sent again. The server
   * ignores a replay, so a write that may have been applied is also followed by a new entry.
   */
  private enqueueUpdate(mutation: Mutation): Promise<void> {
    const mergedWrites = this.listOpenWrites(mutation).map((entry, index) => ({
      ...mergeLaterEdit(entry, mutation),
      ...(index > 0 && { replacedFields: [...(entry.replacedFields ?? []), entry.fields] }),
    }));
    const isNewEntryNeeded = mergedWrites.at(-1)?.mayBeApplied ?? true;
    const writes = isNewEntryNeeded ? [this.buildEntry(mutation), ...mergedWrites] : mergedWrites;
    return this.commitChanges(writes.map((write) => this.addUploadedKeys(write)));
  }

  /** Cancels the record's open entries, and sends the delete only if the server may have it. */
  private enqueueDelete(mutation: Mutation): Promise<void> {
    const openEntries = this.store
      .listRecordEntries(mutation.recordId)
      .filter(({ status }) => status !== 'acknowledged');
    const childWrites = this.entries.filter((entry) => isOpenChildWrite(entry, mutation.recordId));
    const isLocalOnly = openEntries.some(
      (entry) => entry.operation === 'create' && !entry.mayBeApplied,
    );
    return this.commitChanges(
      isLocalOnly ? [] : [this.buildEntry(mutation)],
      [...openEntries, ...childWrites].map(({ id }) => id),
    );
  }

  private listOpenWrites({ recordId }: Mutation): OutboxEntry[] {
    return this.store
      .listRecordEntries(recordId)
      .filter(
        (entry) => hasContent(entry) && entry.status !== 'acknowledged' && !isConflict(entry),
      );
  }

  private addUploadedKeys(entry: OutboxEntry): OutboxEntry {
    const knownKeys = pick(this.uploadedKeys, listLocalPhotoKeys(entry), listBasePhotoKeys(entry));
    return { ...entry, uploadedKeys: { ...entry.uploadedKeys, ...knownKeys } };
  }

  private buildEntry(mutation: Mutation): OutboxEntry {
    return {
      ...mutation,
      formatVersion: FORMAT_VERSION,
      id: randomUUID(),
      sequence: ++this.lastSequence,
      createdAt: mutation.createdAt ?? this.clock.getNow().toISOString(),
      status: 'queued',
      mayBeApplied: false,
      errorCode: null,
      uploadedKeys: {},
    };
  }

  private async commitChanges(
    savedEntries: OutboxEntry[],
    removedIds: string[] = [],
  ): Promise<void> {
    for (const entry of savedEntries) await this.store.saveEntry(entry);
    await this.store.removeEntries(removedIds);
    this.publishEntries();
  }
}
