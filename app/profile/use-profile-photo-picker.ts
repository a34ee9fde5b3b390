import { type PhotoPickerState, usePhotoPicker } from '@/components/photos/use-photo-picker';
import { usePhotoUpload } from '@/hooks/use-photos';

export interface ProfilePhotoPicker extends PhotoPickerState {
  /** From 0 to 1 during the upload, and otherwise null. */
  uploadProgress: number | null;
}

/** Uploads a picked photo at once, because an unpaired user has no outbox. */
export function useProfilePhotoPicker(onUploaded: (photoKey: string) => void): ProfilePhotoPicker {
  const { uploadTemporaryFile, uploadProgress } = usePhotoUpload();
  const picker = usePhotoPicker({
    maxCount: 1,
    remainingCount: 1,
    async onPicked(photos) {
      for (const { uri } of photos) onUploaded(await uploadTemporaryFile(uri));
    },
  });
  return { ...picker, uploadProgress };
}
