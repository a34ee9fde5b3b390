import { del, delMany, get, keys, set } from 'idb-keyval';

import { readHttpResponse } from '@/services/api/response-validator';
import type { FileStore } from '@/services/platform/file-store';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readBase64(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(uri));
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
  });
}

async function listFilePaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Keeps files as blobs in IndexedDB. */
export const browserFileStore: FileStore = {
  listFilePaths,
  readBase64,
  moveFile: async (sourceUri, path) => set(path, await readBlob(sourceUri)),
  deleteFile: (path) => del(path),
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  deleteDirectory: async (path) => delMany(await listFilePaths(path)),

  async getFileUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async uploadFile({ fileUri, url, headers, signal, onProgress }) {
    const body = new FormData();
    body.append('file', await readBlob(fileUri), 'photo.jpg');
    onProgress?.(0);
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    onProgress?.(1);
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  },

  async downloadFile({ url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    const blob = await response.clone().blob();
    onProgress?.(1);
    return { ...(await readHttpResponse(response)), uri: URL.createObjectURL(blob) };
  },

  // Downloads and images live only in memory.
  clearCaches: () => Promise.resolve(),
};
