import { Mutex } from 'async-mutex';
import difference from 'lodash/difference';
import { createStore } from 'zustand';

import { type ApiClient, unwrapResponse } from '@/services/api/client';
import { DraftStore } from '@/services/outbox/draft-store';
import type { Outbox } from '@/services/outbox/outbox';
import type { PhotoQueue } from '@/services/outbox/photo-queue';
import type { PlatformAdapters } from '@/services/platform/adapters';
import { removeItemsByPrefix } from '@/services/platform/storage';
import { buildPhotoDirectory, buildScopePrefix, type StorageScope } from '@/services/storage-keys';
import type { RecordCache } from '@/services/sync/record-cache';

import { listLostChanges, type LostChange } from './lost-changes';
import { listMissingWriteIds } from './missing-writes';
import {
  applyOpenUpdates,
  listOpenUpdates,
  readRecordStates,
  selectRetainedRecords,
} from './retained-records';
import { listSnapshots, type Snapshot, type SnapshotOwner, storeSnapshot } from './snapshot';

interface RecoveryOptions {
  adapters: Pick<PlatformAdapters, 'keyValueStore' | 'fileStore'>;
  api: ApiClient;
  owner: SnapshotOwner;
  scope: StorageScope;
  cache: RecordCache;
  outbox: Outbox;
  drafts: DraftStore;
  photos: PhotoQueue;
}

interface RecoveryState {
  changes: LostChange[];
  summary?: Snapshot['summary'];
}

/** Finds what a restored server has lost of this user's records, and sends it again on request. */
export class Recovery {
  /** Describes one snapshot. Any other follows when that one is settled. */
  readonly state = createStore<RecoveryState>(() => ({ changes: [] }));
  private readonly mutex = new Mutex();
  /** Undefined until it is read from storage. */
  private snapshots?: Snapshot[];
  private readonly resentEntryIds = new Set<string>();

  constructor(private readonly options: RecoveryOptions) {}

  /** Stores the user's own records. Call it before the cache is cleared. */
  takeSnapshot(): Promise<void> {
    const { adapters, owner, scope, cache, outbox } = this.options;
    return this.mutex.runExclusive(async () => {
      const { cursor, members } = cache.summary.getState();
      const partner = members.find(({ id }) => id !== scope.userId);
      const summary = {
        ...owner,
        scope,
        partner: partner && { id: partner.id, displayName: partner.displayName },
        // An acknowledged entry is a write that the cursor does not include.
        cursor: outbox.listAcknowledgedIds().length === 0 ? cursor : null,
        isCoupleMissing: true,
        isApproved: false,
      };
      const states = await readRecordStates(cache);
      const records = selectRetainedRecords(states, outbox.entries, scope.userId);
      await storeSnapshot(adapters.keyValueStore, String(cursor), summary, records);
      this.snapshots = undefined;
    });
  }

  /** Offers nothing until `compareWithServer`: in a partial cache, older records would look lost. */
  suspendOffer(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.snapshots = undefined;
      return this.publishChanges();
    });
  }

  /** Call it after each complete sync. Without a snapshot, it does nothing. */
  compareWithServer(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.loadSnapshots();
      await this.publishChanges();
    });
  }

  /**
   * Removes the entries that were acknowledged before a complete sync started. A rollback to a
   * state after the cursor leaves the cursor valid, so a write that the sync did not bring is sent
   * once more. A server that has the write ignores the replay.
   */
  async settleAcknowledgedEntries(entryIds: string[]): Promise<void> {
    if (entryIds.length === 0) return;
    const { cache, outbox } = this.options;
    const snapshots = await this.mutex.runExclusive(() => this.loadSnapshots());
    // A snapshot has these writes, and sends them only if the user chooses to.
    const checkedIds =
      snapshots.length > 0 ? [] : entryIds.filter((id) => !this.resentEntryIds.has(id));
    const missingIds = await listMissingWriteIds(cache, outbox.entries, checkedIds);
    // Oldest first, because a queued entry is sent at once unless an earlier one is queued.
    for (const entryId of missingIds) {
      await outbox.updateEntry(entryId, { status: 'queued' });
      this.resentEntryIds.add(entryId);
    }
    await outbox.removeEntries(difference(entryIds, missingIds));
  }

  /** A change whose parent is missing is sent after the sync that brings the parent. */
  sendChanges(): Promise<void> {
    return this.changeSnapshot(async (snapshot) => {
      await snapshot.updateSummary({ isApproved: true });
      const changes = await this.findChanges(snapshot);
      await this.enqueueChanges(snapshot, changes);
    });
  }

  discardChanges(changes: LostChange[]): Promise<void> {
    return this.changeSnapshot((snapshot) => snapshot.removeRecords(changes.map(({ id }) => id)));
  }

  private async loadSnapshots(): Promise<Snapshot[]> {
    const { adapters, owner, scope } = this.options;
    this.snapshots ??= (await listSnapshots(adapters.keyValueStore, owner)).filter(
      ({ summary }) => summary.isCoupleMissing || summary.scope.coupleId === scope.coupleId,
    );
    return this.snapshots;
  }

  private changeSnapshot(applyChange: (snapshot: Snapshot) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const snapshot = this.snapshots?.[0];
      if (snapshot) await applyChange(snapshot);
      await this.publishChanges();
    });
  }

  private async publishChanges(): Promise<void> {
    const snapshot = this.snapshots?.[0];
    if (!snapshot) return this.state.setState(this.state.getInitialState(), true);
    if (this.isSameCouple(snapshot)) await this.verifyCursor(snapshot);
    else await this.moveUnsentWork(snapshot);

    let changes = await this.findChanges(snapshot);
    if (snapshot.summary.isApproved) {
      const creates = changes.filter(({ mutation }) => mutation.operation === 'create');
      await this.enqueueChanges(snapshot, creates);
      changes = changes.filter(
        ({ blocker, mutation }) => blocker || mutation.operation !== 'create',
      );
    }
    if (changes.length > 0) return this.state.setState({ changes, summary: snapshot.summary });
    await this.deleteUnusedSnapshot(snapshot);
    this.snapshots?.shift();
    await this.publishChanges();
  }

  private isSameCouple({ summary }: Snapshot): boolean {
    return summary.scope.coupleId === this.options.scope.coupleId;
  }

  /** A phone that last synced before the backup holds only older versions, so it drops them. */
  private async verifyCursor(snapshot: Snapshot): Promise<void> {
    const query = { since: snapshot.summary.cursor };
    const page =
      query.since && (await unwrapResponse(this.options.api.GET('/sync', { params: { query } })));
    if (page && !page.isFullSync) {
      const records = (await snapshot.openRecords()).listItems();
      await snapshot.removeRecords(records.map(({ id }) => id));
    }
    await snapshot.updateSummary({ cursor: null, isCoupleMissing: false });
  }

  /** Moves a missing couple's drafts here. The snapshot already has its outbox entries. */
  private async moveUnsentWork({ summary }: Snapshot): Promise<void> {
    const { adapters, drafts } = this.options;
    const oldDrafts = new DraftStore(adapters.keyValueStore, summary.scope);
    await oldDrafts.loadDrafts();
    for (const [draftKey, text] of Object.entries(oldDrafts.state.getState())) {
      if (!drafts.getDraft(draftKey)) await drafts.saveDraft(draftKey, text);
    }
    await removeItemsByPrefix(adapters.keyValueStore, buildScopePrefix('drafts', summary.scope));
    await removeItemsByPrefix(adapters.keyValueStore, buildScopePrefix('outbox', summary.scope));
  }

  /** Also removes each record that is not lost, so that a later edit does not make it look lost. */
  private async findChanges(snapshot: Snapshot): Promise<LostChange[]> {
    const { cache, outbox, scope } = this.options;
    const records = (await snapshot.openRecords()).listItems();
    const statesById = await readRecordStates(cache);
    const isSameCouple = this.isSameCouple(snapshot);
    const changes = listLostChanges(
      records
        .filter(({ isOnlyQueued }) => !(isOnlyQueued && isSameCouple))
        .map((retained) => applyOpenUpdates(retained, outbox.entries)),
      { userId: scope.userId, statesById, storedPhotoKeys: await this.listPhotoKeys(snapshot) },
    );
    for (const { id, target, record } of records) {
      if (!isSameCouple || record || statesById.has(id)) continue;
      // The server then ignores this record from a second phone that missed its deletion.
      await outbox.enqueueMutation({ target, operation: 'delete', recordId: id, fields: {} });
    }
    const lostIds = new Set(changes.map(({ id }) => id));
    await snapshot.removeRecords(records.map(({ id }) => id).filter((id) => !lostIds.has(id)));
    return changes;
  }

  private async enqueueChanges(snapshot: Snapshot, changes: LostChange[]): Promise<void> {
    const { outbox } = this.options;
    const sendableChanges = changes.filter(({ blocker }) => !blocker);
    for (const { id, mutation } of sendableChanges) {
      // A create includes the record's edits, which the server cannot apply without the record.
      const edits = mutation.operation === 'create' ? listOpenUpdates(outbox.entries, id) : [];
      await outbox.enqueueMutation(mutation);
      await outbox.removeEntries(edits.map((entry) => entry.id));
    }
    await snapshot.removeRecords(sendableChanges.map(({ id }) => id));
  }

  /** A missing couple's snapshot stays while entries or drafts use the photos in its directory. */
  private async deleteUnusedSnapshot(snapshot: Snapshot): Promise<void> {
    if (!this.isSameCouple(snapshot)) {
      await this.options.photos.deleteUnusedFiles(await this.listPhotoKeys(snapshot));
      if ((await this.listPhotoKeys(snapshot)).length > 0) return;
    }
    await snapshot.deleteSnapshot();
  }

  private listPhotoKeys({ summary }: Snapshot): Promise<string[]> {
    return this.options.adapters.fileStore.listFilePaths(buildPhotoDirectory(summary.scope));
  }
}
