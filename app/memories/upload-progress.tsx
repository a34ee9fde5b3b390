import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Caption } from '@/components/app-text';
import { useCoupleSession, useOutboxEntries } from '@/hooks/use-couple-session';
import { listLocalPhotoKeys } from '@/services/outbox/photo-keys';

/** Covers the uploads whose photo is not on screen, such as those of a sealed capsule. */
export function UploadProgress({ memoryId }: { memoryId: string }): ReactElement | null {
  const entries = useOutboxEntries(({ recordId }) => recordId === memoryId);
  const localKeys = [...new Set(entries.flatMap(listLocalPhotoKeys))];
  const uploadingIndex = useStore(useCoupleSession().photos.uploads, (uploads) =>
    localKeys.findIndex((localKey) => uploads[localKey]?.progress !== undefined),
  );
  if (uploadingIndex === -1) return null;
  const photoNumber = uploadingIndex + 1;
  const photoCount = localKeys.length;
  return <Caption>{t`Uploading photo ${photoNumber} of ${photoCount}`}</Caption>;
}
