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

interface DownloadOptions extends TransferOptions {
  fileName: string;
}

/** Each `path` is relative to the document directory, whose absolute path changes on iOS updates. */
export interface FileStore {
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to null if the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
  listFilePaths(directoryPath: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  deleteTemporaryFile(uri: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Posts a JPEG as the multipart field `file`. Rejects only if no response arrives. */
  uploadFile(options: UploadOptions): Promise<{ status: number; body: string }>;
  /** Resolves to the URI of a temporary file. Rejects on an error status. */
  downloadFile(options: DownloadOptions): Promise<string>;
  /** Deletes downloads and cached images. */
  clearCaches(): Promise<void>;
}
