import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { Clock } from '@/services/platform/clock';
import {
  type KeyValueStore,
  parseStoredJson,
  readItemsByPrefix,
} from '@/services/platform/storage';
import { buildScopePrefix, type StorageScope } from '@/services/storage-keys';

import { FORMAT_VERSION, hasNewerFormat, migrateEntry, type StoredEntry } from './migrations';
import { hasContent, type Mutation, type OutboxEntry } from './outbox-entry';

async function readStoredEntries(
  store: KeyValueStore,
  scope: StorageScope,
): Promise<StoredEntry[]> {
  const items = await readItemsByPrefix(store, buildScopePrefix('outbox', scope));
  return Array.from(items.values())
    .flatMap((json) => parseStoredJson<StoredEntry>(json) ?? [])
    .sort((first, second) => first.sequence - second.sequence);
}

function migrateEntries(storedEntries: StoredEntry[]): OutboxEntry[] {
  return storedEntries.filter((entry) => !hasNewerFormat(entry)).map(migrateEntry);
}

export async function readOutboxEntries(
  store: KeyValueStore,
  scope: StorageScope,
): Promise<OutboxEntry[]> {
  return migrateEntries(await readStoredEntries(store, scope));
}

/** The stored writes of one user in one couple. Each change is stored before it is visible. */
export class Outbox {
  readonly state = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  hasNewerEntries = false;
  private readonly mutex = new Mutex();
  private lastSequence = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly scope: StorageScope,
    private readonly clock: Clock,
  ) {}

  get entries(): OutboxEntry[] {
    return this.state.getState().entries;
  }

  /** An entry of an older format stays so in storage until it next changes. */
  async loadEntries(): Promise<void> {
    const storedEntries = await readStoredEntries(this.store, this.scope);
    this.hasNewerEntries = storedEntries.some(hasNewerFormat);
    this.lastSequence = storedEntries.at(-1)?.sequence ?? 0;
    this.state.setState({ entries: migrateEntries(storedEntries) });
  }

  private findEntry(entryId: string): OutboxEntry | undefined {
    return this.entries.find(({ id }) => id === entryId);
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
      const entry = this.findEntry(entryId);
      if (entry) await this.commitChanges([{ ...entry, ...changes }]);
    });
  }

  /** Resolves to false if `entry` was edited or cancelled since it was read. */
  markEntrySent(entry: OutboxEntry): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      if (this.findEntry(entry.id) !== entry) return false;
      if (!entry.mayBeApplied) await this.commitChanges([{ ...entry, mayBeApplied: true }]);
      return true;
    });
  }

  async retryEntry(entryId: string): Promise<void> {
    await this.updateEntry(entryId, { status: 'queued' });
  }

  /** Also discards the later entries that depend on `entry` or were merged into it. */
  discardEntry(entry: OutboxEntry): Promise<void> {
    let entries = [entry];
    if (entry.operation === 'create') entries = this.listRecordEntries(entry);
    if (entry.operation === 'update') entries = this.listOpenWrites(entry);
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
    const mergedWrites = this.listOpenWrites(mutation).map((entry): OutboxEntry => ({
      ...entry,
      fields: { ...entry.fields, ...mutation.fields },
      status: 'queued',
    }));
    const isNewEntryNeeded = mergedWrites.at(-1)?.mayBeApplied ?? true;
    return this.commitChanges(
      isNewEntryNeeded ? [this.buildEntry(mutation), ...mergedWrites] : mergedWrites,
    );
  }

  /** Cancels the record's open entries, and sends the delete only if the server may have it. */
  private enqueueDelete(mutation: Mutation): Promise<void> {
    const openEntries = this.listRecordEntries(mutation).filter(
      ({ status }) => status !== 'acknowledged',
    );
    const isLocalOnly = openEntries.some(
      (entry) => entry.operation === 'create' && !entry.mayBeApplied,
    );
    return this.commitChanges(
      isLocalOnly ? [] : [this.buildEntry(mutation)],
      openEntries.map(({ id }) => id),
    );
  }

  private listRecordEntries({ recordId }: Mutation): OutboxEntry[] {
    return this.entries.filter((entry) => entry.recordId === recordId);
  }

  private listOpenWrites(mutation: Mutation): OutboxEntry[] {
    return this.listRecordEntries(mutation).filter(
      (entry) => hasContent(entry) && entry.status !== 'acknowledged',
    );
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
    const keyPrefix = buildScopePrefix('outbox', this.scope);
    const entriesById = new Map(this.entries.map((entry) => [entry.id, entry]));
    for (const entry of savedEntries) {
      await this.store.setItem(keyPrefix + entry.id, JSON.stringify(entry));
      entriesById.set(entry.id, entry);
    }
    for (const entryId of removedIds) {
      await this.store.removeItem(keyPrefix + entryId);
      entriesById.delete(entryId);
    }
    this.state.setState({ entries: Array.from(entriesById.values()) });
  }
}
