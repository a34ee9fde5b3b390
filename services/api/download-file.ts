import type { DownloadOptions, FileStore } from '@/services/platform/file-store';

import type { ApiClient } from './client';
import { NetworkError } from './errors';

/** Resolves to the URI of a temporary file with the API's response to `options.url`. */
export async function downloadFile(
  api: ApiClient,
  fileStore: FileStore,
  options: Omit<DownloadOptions, 'headers'>,
): Promise<string> {
  const response = await fileStore
    .downloadFile({ ...options, headers: api.requestHeaders })
    .catch((cause: unknown) => {
      throw new NetworkError(`Download of fileName=${options.fileName} failed`, { cause });
    });
  await api.validateResponse(response);
  return response.uri;
}
