import debounce from 'lodash/debounce';

import type { FileStore, UploadOptions } from '@/services/platform/file-store';

import type { ApiClient } from './client';
import { NetworkError } from './errors';
import type { Schemas } from './types';

/** A slow upload may take any time, as long as it makes progress. */
export const UPLOAD_STALL_TIMEOUT_MS = 30_000;

/** Uploads the JPEG at `fileUri` and returns its photo key. */
export async function uploadPhoto(
  api: ApiClient,
  fileStore: FileStore,
  { fileUri, signal, onProgress }: Omit<UploadOptions, 'url' | 'headers'>,
): Promise<string> {
  const stallController = new AbortController();
  const restartStallTimer = debounce(() => stallController.abort(), UPLOAD_STALL_TIMEOUT_MS);
  restartStallTimer();
  const response = await fileStore
    .uploadFile({
      fileUri,
      url: `${api.serverUrl}/media`,
      headers: api.requestHeaders,
      signal: signal ? AbortSignal.any([signal, stallController.signal]) : stallController.signal,
      onProgress(progress) {
        restartStallTimer();
        onProgress?.(progress);
      },
    })
    .catch((cause: unknown) => {
      throw new NetworkError('Upload failed', { cause });
    })
    .finally(restartStallTimer.cancel);
  await api.validateResponse(response);
  return (JSON.parse(response.body) as Schemas['PhotoCreated']).key;
}
