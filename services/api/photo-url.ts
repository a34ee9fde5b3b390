import type { ApiClient } from './client';

/** At most 480, 1,080 and 2,048 pixels. */
export type PhotoSize = 'thumbnail' | 'medium' | 'full';

/** A request for this URL needs `api.requestHeaders`. */
export function buildPhotoUrl(api: ApiClient, photoKey: string, size: PhotoSize): string {
  return `${api.serverUrl}/media/${photoKey}?size=${size}`;
}
