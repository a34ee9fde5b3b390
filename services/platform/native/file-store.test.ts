import { posix } from 'node:path';

import { Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';

import { nativeFileStore } from './file-store';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: { document: '/documents', cache: '/cache' },
  UploadType: { MULTIPART: 1 },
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

  async move(destination) {
    if (!destination.parentDirectory.exists) throw new Error('The directory does not exist');
    this.delete();
    destination.create();
  }
}

beforeEach(() => {
  existingUris = new Set(['/cache/picked.jpg']);
  File.mockImplementation((...segments) => new FakeEntry(...segments));
  Directory.mockImplementation((...segments) => new FakeEntry(...segments));
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    destination.create();
    return destination;
  });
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

test('clearing the caches deletes downloads', async () => {
  const uri = await nativeFileStore.downloadFile({ ...REQUEST, fileName: 'export.zip' });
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
