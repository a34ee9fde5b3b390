import type { FileStore, UploadOptions } from '@/services/platform/file-store';

import type { ApiClient } from './client';
import { NetworkError } from './errors';
import type { Schemas } from './types';

/** Uploads the JPEG at `options.fileUri` and returns its photo key. */
export async function uploadPhoto(
  api: ApiClient,
  fileStore: FileStore,
  options: Omit<UploadOptions, 'url' | 'headers'>,
): Promise<string> {
  const response = await fileStore
    .uploadFile({ ...options, url: `${api.serverUrl}/media`, headers: api.requestHeaders })
    .catch((cause: unknown) => {
      throw new NetworkError('Upload failed', { cause });
    });
  await api.validateResponse(response);
  return (JSON.parse(response.body) as Schemas['PhotoCreated']).key;
}
