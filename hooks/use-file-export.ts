import { useEffect, useRef, useState } from 'react';

import { useAsyncAction } from './use-async-action';
import { useAdapters } from './use-services';

export interface ExportFile {
  uri: string;
  mimeType: string;
}

export interface ExportTask {
  signal: AbortSignal;
  /** Receives the finished share, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface FileExport<Arguments extends unknown[] = []> {
  /** From 0 to 1 while the file is created, and otherwise null. */
  progress: number | null;
  errorMessage: string | undefined;
  /** The file, on a phone where the user chooses between saving and sharing it. */
  finishedFile: ExportFile | null;
  /** Creates the file, then sets `finishedFile` or opens the share sheet. */
  startExport: (...args: Arguments) => void;
  cancelExport: () => void;
  clearFinishedFile: () => void;
}

/**
 * `createFile` resolves to null if the user declines to continue. Unmounting cancels the export,
 * so the share sheet never opens over another screen.
 */
export function useFileExport<Arguments extends unknown[]>(
  createFile: (task: ExportTask, ...args: Arguments) => Promise<ExportFile | null>,
): FileExport<Arguments> {
  const { sharing } = useAdapters();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const [isCreating, setIsCreating] = useState(false);
  const [finishedFile, setFinishedFile] = useState<ExportFile | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Resolves to null if the export was cancelled. */
  async function runTask(...args: Arguments): Promise<ExportFile | null> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    setIsCreating(true);
    try {
      const file = await createFile({ signal, onProgress: setProgress }, ...args);
      return signal.aborted ? null : file;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setIsCreating(false);
    }
  }

  const { runAction, errorMessage } = useAsyncAction(async (...args: Arguments) => {
    setFinishedFile(null);
    const file = await runTask(...args);
    if (!file) return;
    if (sharing.saveFile) setFinishedFile(file);
    else await sharing.shareFile(file.uri, file.mimeType);
  });

  return {
    progress: isCreating ? progress : null,
    errorMessage,
    finishedFile,
    startExport: runAction,
    cancelExport: () => abortControllerRef.current?.abort(),
    clearFinishedFile: () => setFinishedFile(null),
  };
}
