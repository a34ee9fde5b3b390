import { useMemo, useState } from 'react';

import { downloadFile } from '@/services/api/download-file';
import { buildPhotoUrl, type PhotoSize } from '@/services/api/photo-url';
import { uploadPhoto } from '@/services/api/upload-photo';
import { isLocalPhotoKey } from '@/services/outbox/photo-keys';

import { useAccount } from './use-account';
import { useAdapters } from './use-services';

/** Returns the authenticated image source of a photo on the server. */
export function useImageSource(
  photoKey: string,
  size: PhotoSize,
): { uri: string; headers: Record<string, string> } {
  const { api } = useAccount();
  return useMemo(
    () => ({ uri: buildPhotoUrl(api, photoKey, size), headers: api.requestHeaders }),
    [api, photoKey, size],
  );
}

/** Returns a function that opens the share sheet with the full-size photo. */
export function useSharePhoto(photoKey: string): () => Promise<void> {
  const { api } = useAccount();
  const { fileStore, sharing } = useAdapters();

  return async () => {
    const fileUri = isLocalPhotoKey(photoKey)
      ? await fileStore.getFileUri(photoKey)
      : await downloadFile(api, fileStore, {
          url: buildPhotoUrl(api, photoKey, 'full'),
          // The receiving app may read the file later, so it stays until the next share replaces it.
          fileName: 'twinleaf-photo.jpg',
        });
    if (!fileUri) throw new Error(`path=${photoKey} is missing`);
    await sharing.shareFile(fileUri, 'image/jpeg');
  };
}

/** Returns a function that downloads a photo, and resolves to it as a data URI. */
export function usePhotoDataUriLoader(): (
  photoKey: string,
  size: PhotoSize,
  signal: AbortSignal,
) => Promise<string> {
  const { api } = useAccount();
  const { fileStore } = useAdapters();

  return async (photoKey, size, signal) => {
    const url = buildPhotoUrl(api, photoKey, size);
    const fileUri = await downloadFile(api, fileStore, {
      url,
      fileName: `${photoKey}.jpg`,
      signal,
    });
    try {
      return `data:image/jpeg;base64,${await fileStore.readBase64(fileUri)}`;
    } finally {
      await fileStore.deleteTemporaryFile(fileUri);
    }
  };
}

interface PhotoUpload {
  /** Resolves to the photo's key. The file is deleted whether or not the upload succeeds. */
  uploadTemporaryFile: (fileUri: string) => Promise<string>;
  /** From 0 to 1 during the upload, and otherwise null. */
  uploadProgress: number | null;
}

/** Uploads without the outbox. */
export function usePhotoUpload(): PhotoUpload {
  const { api } = useAccount();
  const { fileStore } = useAdapters();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  async function uploadTemporaryFile(fileUri: string): Promise<string> {
    setUploadProgress(0);
    try {
      return await uploadPhoto(api, fileStore, { fileUri, onProgress: setUploadProgress });
    } finally {
      setUploadProgress(null);
      await fileStore.deleteTemporaryFile(fileUri);
    }
  }

  return { uploadTemporaryFile, uploadProgress };
}
