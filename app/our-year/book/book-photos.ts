/** Photos are inlined in one HTML string that is held in memory, so their count and size are bounded. */
import uniq from 'lodash/uniq';

import type { ExportTask } from '@/hooks/use-file-export';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { PhotoSize } from '@/services/api/photo-url';

import { interleaveLists } from '../interleave';
import type { YearMonth, YearReview } from '../year-review';

export const MAX_PHOTO_COUNT = 150;
export const MAX_MEDIUM_PHOTO_COUNT = 20;
/** The total length of the data URIs. */
export const MAX_INLINED_LENGTH = 12_000_000;

export interface PhotoRequest {
  photoKey: string;
  size: PhotoSize;
}

export interface BookPhoto extends PhotoRequest {
  dataUri: string;
  aspectRatio: number;
}

function listCoverKeys({ memories }: YearMonth): string[] {
  return memories.flatMap(({ photoKeys }) => photoKeys.slice(0, 1));
}

function listAnswerKeys({ questions }: YearMonth): string[] {
  return questions.flatMap(({ answers }) => answers.flatMap(({ photoKey }) => photoKey ?? []));
}

function listMemoryKeys({ memories }: YearMonth): string[] {
  return interleaveLists(memories.map(({ photoKeys }) => photoKeys));
}

/** Returns every photo of the year by priority. Months take turns, so a limit affects all equally. */
export function listPhotoRequests({ coverPhotoKey, months }: YearReview): PhotoRequest[] {
  const mediumKeys = uniq([
    ...(coverPhotoKey ? [coverPhotoKey] : []),
    ...interleaveLists(months.map(listCoverKeys)),
  ]).slice(0, MAX_MEDIUM_PHOTO_COUNT);
  const photoKeys = uniq([
    ...mediumKeys,
    ...interleaveLists(months.map(listAnswerKeys)),
    ...interleaveLists(months.map(listMemoryKeys)),
  ]);
  return photoKeys.map((photoKey, index) => ({
    photoKey,
    size: index < mediumKeys.length ? 'medium' : 'thumbnail',
  }));
}

interface LoadedPhotos {
  photosByKey: Map<string, BookPhoto>;
  /** Does not count the photos that a limit left out. */
  failedCount: number;
}

/** Loads `allRequests` in order, until a limit is reached, the connection fails or `signal` aborts. */
export async function loadBookPhotos(
  allRequests: PhotoRequest[],
  loadPhoto: (request: PhotoRequest) => Promise<BookPhoto>,
  { onProgress, signal }: ExportTask,
): Promise<LoadedPhotos> {
  const requests = allRequests.slice(0, MAX_PHOTO_COUNT);
  const photosByKey = new Map<string, BookPhoto>();
  let failedCount = 0;
  let inlinedLength = 0;
  for (const [index, request] of requests.entries()) {
    if (signal.aborted) break;
    try {
      const photo = await loadPhoto(request);
      inlinedLength += photo.dataUri.length;
      if (inlinedLength > MAX_INLINED_LENGTH) break;
      photosByKey.set(photo.photoKey, photo);
    } catch (error) {
      // Each remaining request would wait for its own timeout.
      if (error instanceof NetworkError)
        return { photosByKey, failedCount: requests.length - photosByKey.size };
      if (!(error instanceof ApiError)) throw error;
      failedCount += 1;
    }
    onProgress((index + 1) / requests.length);
  }
  return { photosByKey, failedCount };
}
