import type { ApiClient } from './client';

export type PhotoSize = 'thumbnail' | 'full';

/** A request for this URL needs `api.requestHeaders`. */
export function buildPhotoUrl(api: ApiClient, photoKey: string, size: PhotoSize): string {
  return `${api.serverUrl}/media/${photoKey}?size=${size}`;
}
