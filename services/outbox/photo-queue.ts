import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { ApiClient } from '@/services/api/client';
import { downloadFile } from '@/services/api/download-file';
import { ApiError } from '@/services/api/errors';
import { buildPhotoUrl } from '@/services/api/photo-url';
import { uploadPhoto } from '@/services/api/upload-photo';
import type { FileStore } from '@/services/platform/file-store';
import { buildPhotoDirectory, type StorageScope } from '@/services/storage-keys';

import type { DraftStore } from './draft-store';
import type { Outbox } from './outbox';
import type { OutboxEntry } from './outbox-entry';
import { isLocalPhotoKey, listReferencedPhotoKeys } from './photo-keys';

const DOWNLOAD_TIMEOUT_MS = 15_000;

interface UploadState {
  /** From 0 to 1, and present only during the upload. */
  progress?: number;
  /** Spares a later entry with the same local key a second upload. */
  serverKey?: string;
  /** Why the last attempt failed. */
  error?: unknown;
}

/** The photo files that drafts and outbox entries refer to. */
export class PhotoQueue {
  /** Keyed by local photo key. */
  readonly uploads = createStore<Record<string, UploadState>>(() => ({}));
  private readonly retainedKeyLists = new Set<string[]>();

  constructor(
    private readonly api: ApiClient,
    private readonly fileStore: FileStore,
    private readonly scope: StorageScope,
    private readonly outbox: Outbox,
    private readonly drafts: DraftStore,
  ) {}

  /** Moves a temporary JPEG into durable storage and returns its local key. */
  async importPhoto(temporaryUri: string): Promise<string> {
    const localKey = `${buildPhotoDirectory(this.scope)}/${randomUUID()}.jpg`;
    await this.fileStore.moveFile(temporaryUri, localKey);
    return localKey;
  }

  /** Returns the local key of a file with the photo, downloading it if `photoKey` is the server's. */
  async resolveLocalKey(photoKey: string): Promise<string> {
    if (isLocalPhotoKey(photoKey)) return photoKey;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    const temporaryUri = await downloadFile(this.api, this.fileStore, {
      url: buildPhotoUrl(this.api, photoKey, 'full'),
      fileName: `${randomUUID()}.jpg`,
      signal: controller.signal,
    }).finally(() => clearTimeout(timer));
    return this.importPhoto(temporaryUri);
  }

  /** Call it once the server has applied `entry`. A record owns each of its uploads from then on. */
  settleUploads({ uploadedKeys }: OutboxEntry): Promise<void> {
    return this.drafts.replaceOriginalPhotoKeys(uploadedKeys);
  }

  /** Returns the server's key for `localKey`, uploading the file if it has none yet. */
  async resolveServerKey(localKey: string, signal: AbortSignal): Promise<string> {
    const setUploadState = (state: UploadState): void =>
      this.uploads.setState({ [localKey]: state });
    const knownKey = this.uploads.getState()[localKey]?.serverKey;
    if (knownKey) return knownKey;
    try {
      const fileUri = await this.fileStore.getFileUri(localKey);
      if (!fileUri) throw new ApiError(422, 'invalid_photo_key', `path=${localKey} is missing`);
      const onProgress = (progress: number): void => setUploadState({ progress });
      onProgress(0);
      const serverKey = await uploadPhoto(this.api, this.fileStore, {
        fileUri,
        signal,
        onProgress,
      });
      setUploadState({ serverKey });
      return serverKey;
    } catch (error) {
      setUploadState({ error });
      throw error;
    }
  }

  /** Makes the next `resolveServerKey` of each of `localKeys` upload again. */
  resetUploads(localKeys: string[]): void {
    this.uploads.setState(Object.fromEntries(localKeys.map((localKey) => [localKey, {}])));
  }

  listStoredKeys(): Promise<string[]> {
    return this.fileStore.listFilePaths(buildPhotoDirectory(this.scope));
  }

  /** Keeps the files of an open editor, even if their record syncs. Returns the release function. */
  retainFiles(localKeys: string[]): () => void {
    this.retainedKeyLists.add(localKeys);
    return () => void this.retainedKeyLists.delete(localKeys);
  }

  /** Deletes each of `localKeys` that no entry, draft or open editor refers to. */
  async deleteUnusedFiles(localKeys: string[]): Promise<void> {
    // The references of an entry or draft in a newer format are unknown.
    if (localKeys.length === 0 || this.outbox.hasNewerEntries || this.drafts.hasNewerDrafts) return;
    const usedKeys = new Set([
      ...this.outbox.entries.flatMap(listReferencedPhotoKeys),
      ...this.drafts.listLocalPhotoKeys(),
      ...Array.from(this.retainedKeyLists).flat(),
    ]);
    for (const localKey of localKeys) {
      if (!usedKeys.has(localKey)) await this.fileStore.deleteFile(localKey);
    }
  }
}
