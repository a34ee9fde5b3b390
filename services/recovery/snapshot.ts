import type { Member } from '@/services/api/types';
import {
  type KeyValueStore,
  listKeysByPrefix,
  parseStoredJson,
  removeItemsByPrefix,
} from '@/services/platform/storage';
import { buildScopePrefix, type StorageScope } from '@/services/storage-keys';
import { ChunkedCollection } from '@/services/sync/chunked-collection';

import type { RetainedRecord } from './retained-records';

const SUMMARY_KEY = 'summary';

/** Not a user id: an account that was created after the backup gets a new one at sign-in. */
export interface SnapshotOwner {
  serverUrl: string;
  email: string;
}

/** This is a stored format. */
interface SnapshotSummary extends SnapshotOwner {
  scope: StorageScope;
  partner?: Pick<Member, 'id' | 'displayName'>;
  /** If the server still knows this cursor, it has lost none of the records. */
  cursor: string | null;
  /** True until the restored server reports the couple. A missing couple is not a purged one. */
  isCoupleMissing: boolean;
  /** Whether the user has chosen to send the records again. */
  isApproved: boolean;
}

/** A user's own records from before a restore. It outlives the sign-out that clears the cache. */
export class Snapshot {
  private records?: ChunkedCollection<RetainedRecord>;

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
    public summary: SnapshotSummary,
  ) {}

  async openRecords(): Promise<ChunkedCollection<RetainedRecord>> {
    if (this.records) return this.records;
    const records = new ChunkedCollection<RetainedRecord>(this.store, `${this.keyPrefix}chunks/`);
    await records.loadChunks();
    return (this.records = records);
  }

  async removeRecords(ids: string[]): Promise<void> {
    await (await this.openRecords()).applyChanges([], ids);
  }

  async updateSummary(changes: Partial<SnapshotSummary>): Promise<void> {
    const key = this.keyPrefix + SUMMARY_KEY;
    // Another instance can have changed the stored summary.
    const storedSummary = parseStoredJson<SnapshotSummary>(await this.store.getItem(key));
    const summary = { ...this.summary, ...storedSummary, ...changes };
    await this.store.setItem(key, JSON.stringify(summary));
    this.summary = summary;
  }

  deleteSnapshot(): Promise<void> {
    return removeItemsByPrefix(this.store, this.keyPrefix);
  }
}

/** The summary is stored last. A repeated call replaces only an interrupted one. */
export async function storeSnapshot(
  store: KeyValueStore,
  snapshotId: string,
  summary: SnapshotSummary,
  records: RetainedRecord[],
): Promise<void> {
  const keyPrefix = `${buildScopePrefix('recovery', summary.scope)}${snapshotId}/`;
  if (await store.getItem(keyPrefix + SUMMARY_KEY)) return;
  const snapshot = new Snapshot(store, keyPrefix, summary);
  await snapshot.deleteSnapshot();
  await (await snapshot.openRecords()).applyChanges(records);
  await snapshot.updateSummary(summary);
}

export async function listSnapshots(
  store: KeyValueStore,
  { serverUrl, email }: SnapshotOwner,
): Promise<Snapshot[]> {
  const keys = await listKeysByPrefix(store, 'recovery/');
  const items = await store.multiGet(keys.filter((key) => key.endsWith(`/${SUMMARY_KEY}`)));
  return items.flatMap(([key, json]) => {
    const summary = parseStoredJson<SnapshotSummary>(json);
    if (summary?.serverUrl !== serverUrl || summary.email !== email) return [];
    return new Snapshot(store, key.slice(0, -SUMMARY_KEY.length), summary);
  });
}
