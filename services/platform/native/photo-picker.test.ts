import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { decode, encode, toRGBA8 } from 'upng-js';

import { convertPickedFiles } from '../photo-picker';
import { nativeFileStore } from './file-store';
import { nativePhotoPicker } from './photo-picker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const OPAQUE_PIXEL = [10, 20, 30, 255];

/** Each image has dimensions, and one RGBA `pixel` that stands for all of them. */
let imagesByUri;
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
function createContext(source) {
  const image = { pixel: OPAQUE_PIXEL, ...(imagesByUri.get(source) ?? source) };
  return createNativeObject({
    resize: (dimensions) => Object.assign(image, dimensions),
    async renderAsync() {
      if (image.isDamaged) throw new Error('Decoding failed');
      async function saveAsync({ format }) {
        const uri = `${image.width}x${image.height}.${format}`;
        imagesByUri.set(uri, { ...image });
        return { uri };
      }
      return createNativeObject({ ...image, saveAsync });
    },
  });
}

/** Its content is a real PNG. */
function createFile(uri) {
  const image = imagesByUri.get(uri);
  return {
    uri,
    exists: true,
    delete: () => imagesByUri.delete(uri),
    async arrayBuffer() {
      const { width, height, pixel } = image;
      const pixels = new Uint8Array(width * height * 4).map((_, index) => pixel[index % 4]);
      return encode([pixels.buffer], width, height, 0);
    },
    write(bytes) {
      image.pixel = [...new Uint8Array(toRGBA8(decode(bytes.buffer))[0], 0, 4)];
    },
  };
}

async function pickAssets(assets, { source = 'library', maxCount = 10 } = {}) {
  const launchPicker = source === 'library' ? launchImageLibraryAsync : launchCameraAsync;
  launchPicker.mockResolvedValue({ canceled: assets === null, assets });
  imagesByUri = new Map(assets?.map((asset) => [asset.uri, asset]));
  const files = await nativePhotoPicker.pickFiles(source, maxCount);
  if (files === 'denied') return files;
  const adapters = { photoPicker: nativePhotoPicker, fileStore: nativeFileStore };
  const { photos, rejections } = await convertPickedFiles(adapters, files, maxCount, jest.fn());
  return { uris: photos.map(({ uri }) => uri), rejections };
}

beforeEach(() => {
  launchCameraAsync.mockReset();
  launchImageLibraryAsync.mockReset();
  unreleasedObjects = new Set();
  ImageManipulator.manipulate.mockImplementation(createContext);
  File.mockImplementation(createFile);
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
  ['too_many_pixels', { width: 8001, height: 8000 }],
  ['unreadable', { isDamaged: true }],
])('a file rejected as %s does not affect the next', async (reason, fields) => {
  const selection = await pickAssets([buildAsset('bad.jpg', fields), buildAsset('good.jpg')]);

  expect(selection).toEqual({
    uris: ['800x600.jpeg'],
    rejections: [{ fileName: 'bad.jpg', reason }],
  });
});

test('a 17 MB camera JPEG is resized and added', async () => {
  const asset = buildAsset('a.jpg', { fileSize: 17_000_000, width: 8000, height: 6000 });

  expect(await pickAssets([asset])).toEqual({ uris: ['2048x1536.jpeg'], rejections: [] });
});

test.each([
  { pixel: [0, 0, 0, 0], expectedPixel: [255, 255, 255, 255] },
  { pixel: [0, 0, 0, 204], expectedPixel: [51, 51, 51, 255] },
  { pixel: OPAQUE_PIXEL, expectedPixel: OPAQUE_PIXEL },
])('the pixel $pixel is saved as $expectedPixel', async ({ pixel, expectedPixel }) => {
  const { uris } = await pickAssets([buildAsset('a.png', { pixel })]);

  expect(imagesByUri.get(uris[0]).pixel).toEqual(expectedPixel);
});

test.each([255, 253])('an image with alpha=%i is not decoded in JavaScript', async (alpha) => {
  File.mockClear();

  await pickAssets([buildAsset('screenshot.png', { pixel: [10, 20, 30, alpha] })]);

  expect(File.mock.calls.flat()).toEqual(['64x64.png', 'picked/screenshot.png']);
});

test('maxCount holds when the picker ignores its selection limit', async () => {
  const { rejections } = await pickAssets([buildAsset('a.jpg'), buildAsset('b.jpg')], {
    maxCount: 1,
  });

  expect(rejections).toEqual([{ fileName: 'b.jpg', reason: 'too_many' }]);
});

test("the picker's copies and every intermediate file are deleted", async () => {
  await pickAssets([
    buildAsset('a.png', { pixel: [0, 0, 0, 0] }),
    buildAsset('b.jpg', { isDamaged: true }),
  ]);

  expect([...imagesByUri.keys()]).toEqual(['800x600.jpeg']);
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

test('a picked file has the time of its EXIF data', async () => {
  launchImageLibraryAsync.mockImplementation(async ({ exif }) => ({
    assets: [buildAsset('a.jpg', { exif: exif && { DateTimeOriginal: '2024:09:14 23:50:00' } })],
  }));

  const [file] = await nativePhotoPicker.pickFiles('library', 10);

  expect(file.takenAt).toBe('2024-09-14T23:50:00');
});

test.each([
  ['ios', 200, 200],
  ['android', 100, 100],
  ['android', 200, 0],
])('on %s, maxCount=%i gives selectionLimit=%i', async (platform, maxCount, expectedLimit) => {
  const replacedProperty = jest.replaceProperty(Platform, 'OS', platform);

  await pickAssets([], { maxCount });
  replacedProperty.restore();

  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(expectedLimit);
});
