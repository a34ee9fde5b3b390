import { useCoupleSession, useOutboxEntries } from '@/hooks/use-couple-session';
import { useRecordWriter } from '@/hooks/use-records';
import { useStoredValue } from '@/hooks/use-stored-value';
import type { OutboxEntry } from '@/services/outbox/outbox-entry';
import { listLocalPhotoKeys } from '@/services/outbox/photo-keys';

import { countPhotos, type PhotoGroup } from './photo-groups';

interface TrackedImport {
  memoryIds: string[];
  photoCount: number;
}

interface ImportUpload {
  /** Whether any imported memory is still queued. */
  isActive: boolean;
  uploadedCount: number;
  photoCount: number;
  /** Adds `groups` to the progress. Call it before they are queued. */
  trackGroups: (groups: PhotoGroup[]) => Promise<void>;
  /** Deletes the imported memories that the server has not confirmed. */
  cancelUpload: () => Promise<void>;
}

const NO_IMPORT: TrackedImport = { memoryIds: [], photoCount: 0 };

/** The progress of the imported memories through the outbox. */
export function useImportUpload(): ImportUpload {
  const { outbox } = useCoupleSession();
  const { deleteRecord } = useRecordWriter('memories');
  const [storedImport, storeImport] = useStoredValue<TrackedImport>('photo-import');
  const trackedImport = storedImport ?? NO_IMPORT;
  const isUnconfirmed = ({ recordId, operation, status }: OutboxEntry): boolean =>
    operation === 'create' &&
    status !== 'acknowledged' &&
    trackedImport.memoryIds.includes(recordId);
  const entries = useOutboxEntries(isUnconfirmed);
  const isActive = entries.some(({ status }) => status === 'queued');
  const remainingKeys = entries.flatMap((entry) =>
    listLocalPhotoKeys(entry).filter((localKey) => !entry.uploadedKeys[localKey]),
  );

  return {
    isActive,
    uploadedCount: Math.max(0, trackedImport.photoCount - remainingKeys.length),
    photoCount: trackedImport.photoCount,
    trackGroups(groups) {
      const { memoryIds, photoCount } = isActive ? trackedImport : NO_IMPORT;
      return storeImport({
        memoryIds: [...memoryIds, ...groups.map(({ id }) => id)],
        photoCount: photoCount + countPhotos(groups),
      });
    },
    async cancelUpload() {
      await Promise.all(
        outbox.entries.filter(isUnconfirmed).map(({ recordId }) => deleteRecord(recordId)),
      );
    },
  };
}
