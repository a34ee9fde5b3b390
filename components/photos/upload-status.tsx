import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Caption, ErrorText } from '@/components/app-text';
import { useCoupleSession, useOutboxEntries } from '@/hooks/use-couple-session';
import { describeError } from '@/services/api/error-messages';
import { ApiError } from '@/services/api/errors';
import { listLocalPhotoKeys } from '@/services/outbox/photo-keys';

/** Says which photo of a queued record is uploading, or why the server did not take it. */
export function UploadStatus({ recordId }: { recordId: string }): ReactElement | null {
  const { uploads } = useCoupleSession().photos;
  const entries = useOutboxEntries(
    (entry) => entry.recordId === recordId && entry.status === 'queued',
  );
  const localKeys = [...new Set(entries.flatMap(listLocalPhotoKeys))];
  const uploadingIndex = useStore(uploads, (states) =>
    localKeys.findIndex((localKey) => states[localKey]?.progress !== undefined),
  );
  const apiError = useStore(uploads, (states) =>
    localKeys.map((localKey) => states[localKey]?.error).find((error) => error instanceof ApiError),
  );
  if (uploadingIndex === -1) return <ErrorText message={apiError && describeError(apiError)} />;
  const photoNumber = uploadingIndex + 1;
  const photoCount = localKeys.length;
  return <Caption>{t`Uploading photo ${photoNumber} of ${photoCount}`}</Caption>;
}
