import { useState } from 'react';

import { useToday } from '@/hooks/use-now';
import type { PhotoMetadata } from '@/services/platform/exif';
import type { Coordinates } from '@/services/platform/location';

import { getPhotoDate } from '../memory';

interface EditorPhotoMetadata {
  /** From the first photo that has a date. */
  photoDate: string | null;
  /** From the first photo that has a location. */
  photoLocation: Coordinates | null;
  storeMetadata: (photoKey: string, metadata: PhotoMetadata) => void;
}

/** The metadata stays out of the form, so that no draft stores a location. */
export function usePhotoMetadata(photoKeys: string[]): EditorPhotoMetadata {
  const today = useToday();
  const [metadataByKey, setMetadataByKey] = useState<Record<string, PhotoMetadata>>({});
  const photos = photoKeys.flatMap((photoKey) => metadataByKey[photoKey] ?? []);
  return {
    photoDate: photos.map(({ takenAt }) => getPhotoDate(takenAt, today)).find(Boolean) ?? null,
    photoLocation: photos.map(({ location }) => location).find(Boolean) ?? null,
    storeMetadata: (photoKey, metadata) =>
      setMetadataByKey((current) => ({ ...current, [photoKey]: metadata })),
  };
}
