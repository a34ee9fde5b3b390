import { buildCoverMutation } from '@/services/outbox/outbox-entry';

import { useCouple } from './use-couple';
import { useCoupleSession } from './use-couple-session';

interface CoverPhoto {
  /** A local or a server key. */
  coverPhotoKey: string | null;
  /** Resolves once the write is stored in the outbox. Pass `memoryId` with a memory's photo. */
  setCoverPhoto: (photoKey: string | null, memoryId?: string) => Promise<void>;
}

/** The last choice wins, because a cover holds nothing that someone wrote. */
export function useCoverPhoto(): CoverPhoto {
  const { outbox } = useCoupleSession();
  return {
    // The cache of release 0.1.0 lacks the field.
    coverPhotoKey: useCouple().coverPhotoKey ?? null,
    setCoverPhoto: (coverPhotoKey, memoryId) =>
      outbox.enqueueMutation(buildCoverMutation(coverPhotoKey, memoryId)),
  };
}
