import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { nativePhotoPicker } from './photo-picker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

let deletedUris;
let unreleasedObjects;

function buildAsset(fileName, fields = {}) {
  return { uri: `picked/${fileName}`, fileName, fileSize: 100, width: 800, height: 600, ...fields };
}

function createNativeObject(members) {
  const nativeObject = { ...members, release: () => unreleasedObjects.delete(nativeObject) };
  unreleasedObjects.add(nativeObject);
  return nativeObject;
}

/** A saved file is named after its dimensions and format. */
function createContext(asset) {
  let { width, height } = asset;
  const context = createNativeObject({
    resize(dimensions) {
      ({ width, height } = dimensions);
      return context;
    },
    async renderAsync() {
      if (asset.isDamaged) throw new Error('Decoding failed');
      const name = `${width}x${height}`;
      const saveAsync = async ({ format }) => ({ uri: `${name}.${format}` });
      return createNativeObject({ width, height, saveAsync });
    },
  });
  return context;
}

function pickAssets(assets, { source = 'library', maxCount = 10 } = {}) {
  const launchPicker = source === 'library' ? launchImageLibraryAsync : launchCameraAsync;
  launchPicker.mockResolvedValue({ canceled: assets === null, assets });
  ImageManipulator.manipulate.mockImplementation((uri) =>
    createContext(assets.find((asset) => asset.uri === uri)),
  );
  return nativePhotoPicker.pickPhotos(source, maxCount);
}

beforeEach(() => {
  launchCameraAsync.mockReset();
  launchImageLibraryAsync.mockReset();
  deletedUris = [];
  unreleasedObjects = new Set();
  File.mockImplementation((uri) => ({ exists: true, delete: () => deletedUris.push(uri) }));
});

test.each([
  [4032, 3024, '2048x1536.jpeg'],
  [3024, 4032, '1536x2048.jpeg'],
  [800, 600, '800x600.jpeg'],
  [20_000, 1, '2048x1.jpeg'],
])('a PNG of %i by %i pixels becomes %s', async (width, height, expectedUri) => {
  const { uris } = await pickAssets([buildAsset('a.png', { width, height })]);

  expect(uris).toEqual([expectedUri]);
});

test.each([
  ['too_many_bytes', { fileSize: 15 * 1024 * 1024 + 1 }],
  ['too_many_pixels', { width: 8001, height: 8000 }],
  ['unreadable', { isDamaged: true }],
])('a file rejected as %s does not affect the next', async (reason, fields) => {
  const selection = await pickAssets([buildAsset('bad.jpg', fields), buildAsset('good.jpg')]);

  expect(selection).toEqual({
    uris: ['800x600.jpeg'],
    rejections: [{ fileName: 'bad.jpg', reason }],
  });
});

test('maxCount holds when the picker ignores its selection limit', async () => {
  const { rejections } = await pickAssets([buildAsset('a.jpg'), buildAsset('b.jpg')], {
    maxCount: 1,
  });

  expect(rejections).toEqual([{ fileName: 'b.jpg', reason: 'too_many' }]);
});

test("the picker's copies of accepted and rejected files are deleted", async () => {
  await pickAssets([buildAsset('a.jpg'), buildAsset('b.jpg', { isDamaged: true })]);

  expect(deletedUris).toEqual(['picked/a.jpg', 'picked/b.jpg']);
});

test('every bitmap is released', async () => {
  await pickAssets([buildAsset('a.jpg'), buildAsset('b.jpg', { isDamaged: true })]);

  expect(unreleasedObjects.size).toBe(0);
});

test('cancelling gives an empty selection', async () => {
  expect(await pickAssets(null)).toEqual({ uris: [], rejections: [] });
});

test.each([
  [true, { uris: ['800x600.jpeg'], rejections: [] }],
  [false, 'denied'],
])('the camera with granted=%s gives %j', async (granted, expectedResult) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await pickAssets([buildAsset('a.jpg')], { source: 'camera' })).toEqual(expectedResult);
});
