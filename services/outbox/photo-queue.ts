import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { ApiClient } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { uploadPhoto } from '@/services/api/upload-photo';
import type { FileStore } from '@/services/platform/file-store';
import {
  buildPhotoDirectory,
  QUEUED_PHOTO_DIRECTORY,
  type StorageScope,
} from '@/services/storage-keys';

import type { Fields, OutboxEntry } from './outbox-entry';

/** Until it is uploaded, a photo's key is the relative path of its file. */
export function isLocalPhotoKey(photoKey: unknown): photoKey is string {
  return typeof photoKey === 'string' && photoKey.startsWith(`${QUEUED_PHOTO_DIRECTORY}/`);
}

export function listLocalPhotoKeys(fields: Fields): string[] {
  return [fields.photoKeys, fields.imageKey].flat().filter(isLocalPhotoKey);
}

export function findPhotoToUpload({ fields, uploadedKeys }: OutboxEntry): string | undefined {
  return listLocalPhotoKeys(fields).find((localKey) => !uploadedKeys[localKey]);
}

/** Returns the fields of `entry` with the server's key in place of each local key. */
export function replaceLocalPhotoKeys({ fields, uploadedKeys }: OutboxEntry): Fields {
  const replaceKey = (photoKey: unknown): unknown =>
    isLocalPhotoKey(photoKey) ? uploadedKeys[photoKey] : photoKey;
  const photoKeys = Array.isArray(fields.photoKeys) ? fields.photoKeys.map(replaceKey) : undefined;
  return { ...fields, photoKeys, imageKey: replaceKey(fields.imageKey) };
}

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
  ) {}

  /** Moves a temporary JPEG into durable storage and returns its local key. */
  async importPhoto(temporaryUri: string): Promise<string> {
    const localKey = `${buildPhotoDirectory(this.scope)}/${randomUUID()}.jpg`;
    await this.fileStore.moveFile(temporaryUri, localKey);
    return localKey;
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

  /** Deletes each of `localKeys` that is not retained and occurs nowhere in `unsentWork`. */
  async deleteUnusedFiles(localKeys: string[], unsentWork: unknown): Promise<void> {
    if (localKeys.length === 0) return;
    const unsentJson = JSON.stringify([unsentWork, ...this.retainedKeyLists]);
    for (const localKey of localKeys) {
      if (!unsentJson.includes(localKey)) await this.fileStore.deleteFile(localKey);
    }
  }
}
