import { useEffect, useMemo, useState } from 'react';

import { useCoupleSession } from '@/hooks/use-couple-session';
import { useDraft } from '@/hooks/use-draft';
import { useAdapters } from '@/hooks/use-services';
import { describeError } from '@/services/api/error-messages';

import { IMPORT_DRAFT_KEY, type ImportDraft, parseImportDraft } from './import-draft';
import { PhotoImporter } from './photo-importer';

export function useImportDraft(): ImportDraft {
  const [text] = useDraft(IMPORT_DRAFT_KEY);
  return useMemo(() => parseImportDraft(text), [text]);
}

export function usePhotoImporter(): PhotoImporter {
  const adapters = useAdapters();
  const session = useCoupleSession();
  return useMemo(() => new PhotoImporter(adapters, session), [adapters, session]);
}

/** Converts the pending files while the component is mounted. A storage failure pauses it. */
export function useConversion(): { errorMessage: string | null; retryConversion: () => void } {
  const importer = usePhotoImporter();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    if (errorMessage) return;
    const controller = new AbortController();
    importer
      .convertPendingFiles(controller.signal)
      .catch((error: unknown) => setErrorMessage(describeError(error)));
    return () => controller.abort();
  }, [importer, errorMessage]);

  return { errorMessage, retryConversion: () => setErrorMessage(null) };
}
