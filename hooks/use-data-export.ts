import { useEffect, useRef, useState } from 'react';

import { downloadFile } from '@/services/api/download-file';

import { useAccount } from './use-account';
import { useAsyncAction } from './use-async-action';
import { useToday } from './use-now';
import { useAdapters } from './use-services';

const EXPORT_FORMATS = {
  json: { path: '/export', mimeType: 'application/json' },
  zip: { path: '/export/archive', mimeType: 'application/zip' },
};

type ExportFormat = keyof typeof EXPORT_FORMATS;

export interface ExportFile {
  uri: string;
  mimeType: string;
}

interface DataExport {
  /** From 0 to 1 during a download, and otherwise null. */
  progress: number | null;
  errorMessage: string | undefined;
  /** The downloaded export, on a phone where the user chooses between saving and sharing it. */
  finishedFile: ExportFile | null;
  /** Downloads the export, then sets `finishedFile` or opens the share sheet. */
  startExport: (format: ExportFormat) => void;
  cancelExport: () => void;
}

/** Unmounting cancels the download, so the share sheet never opens over another screen. */
export function useDataExport(): DataExport {
  const { api } = useAccount();
  const { fileStore, sharing } = useAdapters();
  const today = useToday();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const [isDownloading, setIsDownloading] = useState(false);
  const [finishedFile, setFinishedFile] = useState<ExportFile | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Resolves to the URI of the file, or to null if the download was cancelled. */
  async function downloadExport(format: ExportFormat): Promise<string | null> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    setIsDownloading(true);
    try {
      const fileUri = await downloadFile(api, fileStore, {
        url: api.serverUrl + EXPORT_FORMATS[format].path,
        fileName: `twinleaf-${today}.${format}`,
        onProgress: setProgress,
        signal,
      });
      return signal.aborted ? null : fileUri;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setIsDownloading(false);
    }
  }

  const { runAction, errorMessage } = useAsyncAction(async (format: ExportFormat) => {
    setFinishedFile(null);
    const uri = await downloadExport(format);
    if (!uri) return;
    const { mimeType } = EXPORT_FORMATS[format];
    if (sharing.saveFile) setFinishedFile({ uri, mimeType });
    else await sharing.shareFile(uri, mimeType);
  });

  return {
    progress: isDownloading ? progress : null,
    errorMessage,
    finishedFile,
    startExport: runAction,
    cancelExport: () => abortControllerRef.current?.abort(),
  };
}
