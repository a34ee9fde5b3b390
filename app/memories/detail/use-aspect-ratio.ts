import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';

import { usePhotoPreview } from '@/hooks/use-photo-previews';
import { useAdapters } from '@/hooks/use-services';
import { isLocalPhotoKey } from '@/services/outbox/photo-keys';

import { DEFAULT_ASPECT_RATIO } from '../memory';

function readAspectRatio(uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve(width / height), reject);
  });
}

/** Uses the synced dimensions, or reads them from the file of a photo that has not synced. */
export function useAspectRatio(photoKey: string): number {
  const { fileStore } = useAdapters();
  const preview = usePhotoPreview(photoKey);
  const { data: fileAspectRatio } = useQuery({
    queryKey: ['photo-aspect-ratio', photoKey],
    async queryFn() {
      const uri = await fileStore.getFileUri(photoKey);
      return uri === null ? null : readAspectRatio(uri);
    },
    enabled: isLocalPhotoKey(photoKey),
    gcTime: 0,
  });
  return preview ? preview.width / preview.height : (fileAspectRatio ?? DEFAULT_ASPECT_RATIO);
}
