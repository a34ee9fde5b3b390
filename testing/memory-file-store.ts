import { randomUUID } from 'node:crypto';

import type { FileStore } from '@/services/platform/file-store';

import { API_HEADERS, buildUploadResponse } from './fake-api';

export class MemoryFileStore implements FileStore {
  readonly paths = new Set<string>();
  readonly uploadFile = jest.fn(async () => buildUploadResponse(201, { key: randomUUID() }));
  readonly downloadFile = jest.fn(async ({ fileName }) => ({
    status: 200,
    headers: API_HEADERS,
    body: '',
    uri: `file:///cache/${fileName}`,
  }));
  readonly readBase64 = jest.fn(async () => 'AAAA');
  readonly deleteTemporaryFile = jest.fn(async () => {});
  readonly clearCaches = jest.fn(async () => {});

  async moveFile(_sourceUri: string, path: string) {
    this.paths.add(path);
  }

  async getFileUri(path: string) {
    return this.paths.has(path) ? `file:///documents/${path}` : null;
  }

  async listFilePaths(directoryPath: string) {
    return [...this.paths].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async deleteFile(path: string) {
    this.paths.delete(path);
  }

  async deleteDirectory(directoryPath: string) {
    for (const path of await this.listFilePaths(directoryPath)) this.paths.delete(path);
  }
}
