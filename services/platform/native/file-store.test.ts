import { posix } from 'node:path';

import { Directory, File } from 'expo-file-system';
import { createDownloadResumable } from 'expo-file-system/legacy';
import { Image } from 'expo-image';

import { nativeFileStore } from './file-store';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { document: '/documents', cache: '/cache' },
  UploadType: { MULTIPART: 1 },
}));
jest.mock('expo-file-system/legacy', () => ({
  createDownloadResumable: jest.fn(),
  FileSystemSessionType: { FOREGROUND: 1 },
}));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const REQUEST = { url: 'https://twinleaf.test/media', headers: { Authorization: 'Bearer token' } };

let existingUris;

/** Like the library, it throws on an entry or a parent directory that does not exist. */
class FakeEntry {
  static upload = jest.fn();
  upload = FakeEntry.upload;

  constructor(...segments) {
    this.uri = posix.join(...segments);
    this.name = posix.basename(this.uri);
  }

  get exists() {
    return existingUris.has(this.uri);
  }

  get parentDirectory() {
    return new FakeEntry(this.uri, '..');
  }

  create() {
    existingUris.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    const uris = [...existingUris].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new FakeEntry(uri));
  }

  delete() {
    for (const { uri } of [this, ...this.list()]) existingUris.delete(uri);
  }

  async text() {
    return 'File contents';
  }

  async move(destination) {
    if (!destination.parentDirectory.exists) throw new Error('The directory does not exist');
    this.delete();
    destination.create();
  }
}

function downloadWithStatus(status: number) {
  createDownloadResumable.mockImplementation((_url, uri) => ({
    async downloadAsync() {
      existingUris.add(uri);
      return { uri, status, headers: { name: 'value' } };
    },
  }));
  return nativeFileStore.downloadFile({ ...REQUEST, fileName: 'export.zip' });
}

beforeEach(() => {
  existingUris = new Set(['/cache/picked.jpg']);
  File.mockImplementation((...segments) => new FakeEntry(...segments));
  Directory.mockImplementation((...segments) => new FakeEntry(...segments));
});

test('a moved file resolves to a URI in the document directory', async () => {
  await nativeFileStore.moveFile('/cache/picked.jpg', 'queue/a.jpg');

  expect(await nativeFileStore.getFileUri('queue/a.jpg')).toBe('/documents/queue/a.jpg');
});

test('files are listed by relative path', async () => {
  await nativeFileStore.moveFile('/cache/picked.jpg', 'queue/a.jpg');

  expect(await nativeFileStore.listFilePaths('queue')).toEqual(['queue/a.jpg']);
});

test.each([
  ['getFileUri', null],
  ['listFilePaths', []],
  ['deleteFile', undefined],
  ['deleteTemporaryFile', undefined],
  ['deleteDirectory', undefined],
])('%s tolerates a missing entry', async (methodName, expectedResult) => {
  expect(await nativeFileStore[methodName]('missing')).toEqual(expectedResult);
});

test('an upload posts the multipart field with the given headers', async () => {
  await nativeFileStore.uploadFile({ ...REQUEST, fileUri: '/cache/picked.jpg' });

  expect(FakeEntry.upload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({ uploadType: 1, fieldName: 'file', headers: REQUEST.headers }),
  );
});

test.each([
  [200, 0.25],
  [0, 0],
  [-1, 0],
])('50 of totalBytes=%i is a progress of %d', async (totalBytes, expectedProgress) => {
  const onProgress = jest.fn();
  FakeEntry.upload.mockImplementationOnce((_url, options) =>
    options.onProgress({ bytesSent: 50, totalBytes }),
  );

  await nativeFileStore.uploadFile({ ...REQUEST, fileUri: '/cache/picked.jpg', onProgress });

  expect(onProgress).toHaveBeenCalledWith(expectedProgress);
});

test.each([
  [200, ''],
  [500, 'File contents'],
])('a download with status %i has its headers and the body %j', async (status, body) => {
  expect(await downloadWithStatus(status)).toMatchObject({
    status,
    body,
    headers: { name: 'value' },
  });
});

test('an abort cancels the download', async () => {
  const abortController = new AbortController();
  const download = {
    downloadAsync: () => new Promise((resolve) => (download.cancelAsync = resolve)),
  };
  createDownloadResumable.mockReturnValue(download);
  const { signal } = abortController;
  const response = nativeFileStore.downloadFile({ ...REQUEST, fileName: 'export.zip', signal });

  abortController.abort();

  await expect(response).rejects.toThrow('cancelled');
});

test('clearing the caches deletes downloads', async () => {
  const { uri } = await downloadWithStatus(200);
  expect(existingUris).toContain(uri);

  await nativeFileStore.clearCaches();

  expect(existingUris).not.toContain(uri);
});

test('clearing the caches clears both image caches', async () => {
  jest.clearAllMocks();

  await nativeFileStore.clearCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
