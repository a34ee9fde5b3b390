import type { HttpResponse } from '@/services/api/response-validator';

interface TransferOptions {
  url: string;
  headers: Record<string, string>;
  /** Receives the transferred share, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export interface UploadOptions extends TransferOptions {
  fileUri: string;
}

export interface DownloadOptions extends TransferOptions {
  fileName: string;
}

/** Each `path` is relative to the document directory, whose absolute path changes on iOS updates. */
export interface FileStore {
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to null if the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
  listFilePaths(directoryPath: string): Promise<string[]>;
  readBase64(uri: string): Promise<string>;
  deleteFile(path: string): Promise<void>;
  deleteTemporaryFile(uri: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Posts a JPEG as the multipart field `file`. Rejects only if no response arrives. */
  uploadFile(options: UploadOptions): Promise<HttpResponse>;
  /** Saves the response as the temporary file `uri`. Rejects only if no response arrives. */
  downloadFile(options: DownloadOptions): Promise<HttpResponse & { uri: string }>;
  /** Deletes downloads and cached images. */
  clearCaches(): Promise<void>;
}
