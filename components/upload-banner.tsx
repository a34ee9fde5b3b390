import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useCoupleSession, useOutboxEntries } from '@/hooks/use-couple-session';
import { useIsOnline } from '@/hooks/use-services';
import { findPhotoToUpload, listLocalPhotoKeys } from '@/services/outbox/photo-keys';

import { Banner } from './banner';

/** Stays between one entry's photos, and is hidden while a failed upload waits for its retry. */
export function UploadBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const entries = useOutboxEntries(
    (entry) => entry.status === 'queued' && findPhotoToUpload(entry) !== undefined,
  );
  const isUploading = useStore(useCoupleSession().photos.uploads, (uploads) =>
    entries.some((entry) => {
      const startedUploads = listLocalPhotoKeys(entry).flatMap((key) => uploads[key] ?? []);
      return startedUploads.length > 0 && startedUploads.every(({ error }) => !error);
    }),
  );
  if (!isOnline || !isUploading) return null;
  return (
    <Banner
      icon="cloud-upload-outline"
      tone="primary"
      message={t`Uploading photos. Keep Twinleaf open.`}
    />
  );
}
