import type { CachedItem } from '@/services/sync/record-cache';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { useCachedItems } from './use-records';

/** The `width` and `height` of a photo in pixels, and its placeholder. */
export type PhotoPreview = CachedItem<'photoPreviews'>;

// Every photo on screen shares one index.
const getIndex = memoizeWeakly(
  (previews: PhotoPreview[]) => new Map(previews.map((preview) => [preview.id, preview])),
);

/** Returns the previews by photo key, or undefined while they are read from storage. */
export function usePhotoPreviews(): ReadonlyMap<string, PhotoPreview> | undefined {
  const previews = useCachedItems('photoPreviews');
  return previews && getIndex(previews);
}

/** Returns undefined for a photo that has not been synced yet. */
export function usePhotoPreview(photoKey: string): PhotoPreview | undefined {
  return usePhotoPreviews()?.get(photoKey);
}
