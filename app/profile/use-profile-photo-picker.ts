import { useState } from 'react';

import { type PhotoPickerState, usePhotoPicker } from '@/components/photos/use-photo-picker';
import { useAccount } from '@/hooks/use-account';
import { useAdapters } from '@/hooks/use-services';
import { uploadPhoto } from '@/services/api/upload-photo';

export interface ProfilePhotoPicker extends PhotoPickerState {
  /** From 0 to 1 during the upload, and otherwise null. */
  uploadProgress: number | null;
}

/** Uploads a picked photo at once, because an unpaired user has no outbox. */
export function useProfilePhotoPicker(onUploaded: (photoKey: string) => void): ProfilePhotoPicker {
  const { api } = useAccount();
  const { fileStore } = useAdapters();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  async function uploadFile(fileUri: string): Promise<void> {
    setUploadProgress(0);
    try {
      onUploaded(await uploadPhoto(api, fileStore, { fileUri, onProgress: setUploadProgress }));
    } finally {
      setUploadProgress(null);
      await fileStore.deleteTemporaryFile(fileUri);
    }
  }

  const picker = usePhotoPicker({
    maxCount: 1,
    remainingCount: 1,
    async onPicked(uris) {
      await Promise.all(uris.map(uploadFile));
    },
  });
  return { ...picker, uploadProgress };
}
