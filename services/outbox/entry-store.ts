import {
  type KeyValueStore,
  parseStoredJson,
  readItemsByPrefix,
} from '@/services/platform/storage';
import { buildScopePrefix, type StorageScope } from '@/services/storage-keys';

import { hasNewerFormat, migrateEntry, type StoredEntry } from './migrations';
import type { OutboxEntry } from './outbox-entry';

/** Stores and indexes outbox entries. A change costs the same however many there are. */
export class EntryStore {
  private readonly entriesById = new Map<string, OutboxEntry>();
  private readonly entriesByRecordId = new Map<string, Map<string, OutboxEntry>>();
  private readonly keyPrefix: string;

  constructor(
    private readonly store: KeyValueStore,
    scope: StorageScope,
  ) {
    this.keyPrefix = buildScopePrefix('outbox', scope);
  }

  /** An entry of an older format stays so in storage until it next changes. */
  async loadEntries(): Promise<{ hasNewerEntries: boolean; lastSequence: number }> {
    const items = await readItemsByPrefix(this.store, this.keyPrefix);
    const storedEntries = Array.from(items.values())
      .flatMap((json) => parseStoredJson<StoredEntry>(json) ?? [])
      .sort((first, second) => first.sequence - second.sequence);
    for (const entry of storedEntries) {
      if (!hasNewerFormat(entry)) this.indexEntry(migrateEntry(entry));
    }
    return {
      hasNewerEntries: storedEntries.some(hasNewerFormat),
      lastSequence: storedEntries.at(-1)?.sequence ?? 0,
    };
  }

  /** Oldest first. */
  listEntries(): OutboxEntry[] {
    return Array.from(this.entriesById.values());
  }

  listRecordEntries(recordId: string): OutboxEntry[] {
    return Array.from(this.entriesByRecordId.get(recordId)?.values() ?? []);
  }

  findEntry(entryId: string): OutboxEntry | undefined {
    return this.entriesById.get(entryId);
  }

  async saveEntry(entry: OutboxEntry): Promise<void> {
    await this.store.setItem(...this.buildItem(entry));
    this.indexEntry(entry);
  }

  /** Makes one storage write. A crash can keep any subset, so `entries` must be independent. */
  async saveEntries(entries: OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await this.store.multiSet(entries.map((entry) => this.buildItem(entry)));
    for (const entry of entries) this.indexEntry(entry);
  }

  async removeEntries(entryIds: string[]): Promise<void> {
    if (entryIds.length === 0) return;
    await this.store.multiRemove(entryIds.map((entryId) => this.keyPrefix + entryId));
    for (const { id, recordId } of entryIds.flatMap((entryId) => this.findEntry(entryId) ?? [])) {
      this.entriesById.delete(id);
      this.entriesByRecordId.get(recordId)?.delete(id);
    }
  }

  private buildItem(entry: OutboxEntry): [key: string, value: string] {
    return [this.keyPrefix + entry.id, JSON.stringify(entry)];
  }

  private indexEntry(entry: OutboxEntry): void {
    const recordEntries = this.entriesByRecordId.get(entry.recordId) ?? new Map();
    this.entriesByRecordId.set(entry.recordId, recordEntries.set(entry.id, entry));
    this.entriesById.set(entry.id, entry);
  }
}
