import { plural, t } from '@lingui/core/macro';

import { type DialogOptions, useConfirm } from '@/components/dialog';
import { PALETTES } from '@/constants/palettes';
import { usePeople } from '@/hooks/use-couple';
import { useCoupleNames } from '@/hooks/use-couple-names';
import { useOutboxEntries } from '@/hooks/use-couple-session';
import { type FileExport, useFileExport } from '@/hooks/use-file-export';
import { useToday } from '@/hooks/use-now';
import { usePhotoPreviews } from '@/hooks/use-photo-previews';
import { usePhotoDataUriLoader } from '@/hooks/use-photos';
import { useAdapters, useServices } from '@/hooks/use-services';

import type { YearReview } from '../year-review';
import { renderBook } from './book-document';
import { loadBookFonts } from './book-fonts';
import {
  type BookPhoto,
  listPhotoRequests,
  loadBookPhotos,
  type PhotoRequest,
} from './book-photos';
import { BOOK_PAGE } from './book-styles';

function buildFailedPhotosDialog(failedCount: number): DialogOptions {
  return {
    icon: 'cloud-offline-outline',
    title: plural(failedCount, { one: "Couldn't fetch # photo", other: "Couldn't fetch # photos" }),
    message: t`You may be offline, or your server couldn't send every photo. You can try again later, or save the book now with all of its words.`,
    confirmLabel: plural(failedCount, { one: 'Save without it', other: 'Save without them' }),
  };
}

export function useBookExport(review: YearReview): FileExport {
  const { fileStore, printer } = useAdapters();
  const { preferences } = useServices();
  const { getPerson } = usePeople();
  const names = useCoupleNames();
  const today = useToday();
  const previews = usePhotoPreviews();
  const loadDataUri = usePhotoDataUriLoader();
  const confirmAction = useConfirm();
  const acknowledgedEntries = useOutboxEntries(({ status }) => status === 'acknowledged');

  /** A record that the server has accepted keeps its local photo keys until the next sync. */
  function getServerKey(photoKey: string): string {
    const entry = acknowledgedEntries.find(({ uploadedKeys }) => photoKey in uploadedKeys);
    return entry?.uploadedKeys[photoKey] ?? photoKey;
  }

  return useFileExport(async (task) => {
    async function loadPhoto({ photoKey, size }: PhotoRequest): Promise<BookPhoto> {
      const preview = previews?.get(photoKey);
      const aspectRatio = preview ? preview.width / preview.height : 1;
      return {
        photoKey,
        size,
        aspectRatio,
        dataUri: await loadDataUri(getServerKey(photoKey), size, task.signal),
      };
    }

    const requests = listPhotoRequests(review);
    const { photosByKey, failedCount } = await loadBookPhotos(requests, loadPhoto, task);
    if (task.signal.aborted) return null;
    if (failedCount > 0 && !(await confirmAction(buildFailedPhotosDialog(failedCount))))
      return null;
    const fonts = await loadBookFonts(fileStore);
    const colors = PALETTES[preferences.state.getState().paletteId].light;
    const uri = await printer.createPdf({
      html: renderBook({ review, names, today, colors, fonts, photosByKey, getPerson }),
      page: BOOK_PAGE,
      fileName: `twinleaf-year-${review.year.yearNumber}.pdf`,
    });
    return { uri, mimeType: 'application/pdf' };
  });
}
