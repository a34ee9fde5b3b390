import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { Image } from 'expo-image';

import type { FileStore } from '../file-store';
import { runTransfer } from './transfer';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns the location of `fileName` in the directory that `clearCaches` deletes. */
export function prepareDownloadFile(fileName: string): File {
  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, fileName);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

/** `totalBytes` is 0 or -1 while the length is unknown. */
function calculateProgress(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0;
}

const uploadFile: FileStore['uploadFile'] = ({ fileUri, url, headers, signal, onProgress }) =>
  new File(fileUri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'image/jpeg',
    // A background session waits for connectivity instead of failing, which hides errors.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress?.(calculateProgress(bytesSent, totalBytes)),
  });

const downloadFile: FileStore['downloadFile'] = async ({
  url,
  fileName,
  headers,
  signal,
  onProgress,
}) => {
  const destination = prepareDownloadFile(fileName);
  // Only the legacy download reports the response's status and headers.
  const download = createDownloadResumable(
    url,
    destination.uri,
    { headers, sessionType: FileSystemSessionType.FOREGROUND },
    ({ totalBytesWritten, totalBytesExpectedToWrite }) =>
      onProgress?.(calculateProgress(totalBytesWritten, totalBytesExpectedToWrite)),
  );
  const cancelDownload = (): void => void download.cancelAsync();
  signal?.addEventListener('abort', cancelDownload);
  const response = await download
    .downloadAsync()
    .finally(() => signal?.removeEventListener('abort', cancelDownload));
  if (!response) throw new Error(`Download of fileName=${fileName} was cancelled`);
  return { ...response, body: response.status >= 400 ? await destination.text() : '' };
};

export const nativeFileStore: FileStore = {
  async moveFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
  },

  async getFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async listFilePaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },

  readBase64: (uri) => new File(uri).base64(),

  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),

  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),

  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),

  uploadFile: (options) => runTransfer(() => uploadFile(options), options.signal),

  downloadFile: (options) => runTransfer(() => downloadFile(options), options.signal),

  async clearCaches() {
    deleteIfPresent(new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
