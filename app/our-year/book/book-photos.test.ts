import range from 'lodash/range';

import { ApiError, NetworkError } from '@/services/api/errors';

import {
  listPhotoRequests,
  loadBookPhotos,
  MAX_INLINED_LENGTH,
  MAX_MEDIUM_PHOTO_COUNT,
  MAX_PHOTO_COUNT,
} from './book-photos';

function buildMonth(...photoKeyLists) {
  return { memories: photoKeyLists.map((photoKeys) => ({ photoKeys })), questions: [] };
}

function createPhotoLoader(dataUri = 'data:') {
  return jest.fn(async (request) => ({ ...request, dataUri, aspectRatio: 1 }));
}

function loadPhotos(photoCount, loadPhoto) {
  const requests = range(photoCount).map((index) => ({
    photoKey: `key-${index}`,
    size: 'thumbnail',
  }));
  return loadBookPhotos(requests, loadPhoto, {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

test('the cover comes first, then months and memories take turns', () => {
  const months = [buildMonth(['a1', 'a2'], ['b1']), buildMonth(['c1', 'c2'], ['d1'])];

  const requests = listPhotoRequests({ coverPhotoKey: 'd1', months });

  expect(requests.map(({ photoKey }) => photoKey)).toEqual(['d1', 'a1', 'c1', 'b1', 'a2', 'c2']);
});

test('the number of medium photos is bounded', () => {
  const months = range(50).map((index) => buildMonth([`key-${index}`]));

  const mediumRequests = listPhotoRequests({ months }).filter(({ size }) => size === 'medium');

  expect(mediumRequests).toHaveLength(MAX_MEDIUM_PHOTO_COUNT);
});

test('no more than MAX_PHOTO_COUNT photos are downloaded', async () => {
  const loadPhoto = createPhotoLoader();

  await loadPhotos(MAX_PHOTO_COUNT + 1, loadPhoto);

  expect(loadPhoto).toHaveBeenCalledTimes(MAX_PHOTO_COUNT);
});

test('photos beyond MAX_INLINED_LENGTH are left out without counting as failures', async () => {
  const { photosByKey, failedCount } = await loadPhotos(
    5,
    createPhotoLoader('x'.repeat(MAX_INLINED_LENGTH / 2)),
  );

  expect([photosByKey.size, failedCount]).toEqual([2, 0]);
});

test('a photo that the server refuses costs no others', async () => {
  const loadPhoto = createPhotoLoader().mockRejectedValueOnce(new ApiError(404, 'not_found', ''));

  const { photosByKey, failedCount } = await loadPhotos(3, loadPhoto);

  expect([photosByKey.size, failedCount]).toEqual([2, 1]);
});

test('a lost connection fails the remaining photos without requesting them', async () => {
  const loadPhoto = createPhotoLoader().mockRejectedValueOnce(new NetworkError());

  const { failedCount } = await loadPhotos(3, loadPhoto);

  expect(failedCount).toBe(3);
  expect(loadPhoto).toHaveBeenCalledTimes(1);
});
