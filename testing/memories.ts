import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { openTab, pressButton, renderApp } from './render-app';
import type { TestEnvironment } from './test-environment';

export const CREATE_MEMORY = 'POST /couples/couple-id/memories';

export const MEMORY = {
  title: 'First snow',
  note: null,
  happenedOn: '2027-01-03',
  photoKeys: [],
  placeName: null,
  lat: null,
  lng: null,
  isCapsule: false,
  opensAt: null,
};

/** Renders the app, and presses each of `buttonNames` starting from the Memories tab. */
export async function openMemories(environment: TestEnvironment, ...buttonNames) {
  await renderApp(environment);
  await openTab('Memories');
  for (const name of buttonNames) await pressButton(name);
}

/** Each of `files` overrides the fields of a valid, undated file. `isDamaged` fails its decoding. */
export function mockPickedFiles({ adapters: { photoPicker } }: TestEnvironment, files: object[]) {
  const pickedFiles = files.map((fields, index) => ({
    uri: `file:///cache/${index}.jpg`,
    fileName: `${index}.jpg`,
    pixelCount: 1,
    takenAt: null,
    location: null,
    isDamaged: false,
    ...fields,
  }));
  const convertToJpeg = jest.spyOn(photoPicker, 'convertToJpeg').mockImplementation(async (uri) => {
    if (pickedFiles.some((file) => file.uri === uri && file.isDamaged))
      throw new Error(`uri=${uri} cannot be decoded`);
    return uri;
  });
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(2048, 1536));
  const pickFiles = jest.spyOn(photoPicker, 'pickFiles').mockResolvedValue(pickedFiles);
  return { pickFiles, convertToJpeg };
}

export function mockPhotoSelection(
  environment: TestEnvironment,
  photoCount: number,
  extraFiles = [],
) {
  return mockPickedFiles(environment, [...Array(photoCount).fill({}), ...extraFiles]);
}

export async function addPhotos(environment: TestEnvironment, photoCount: number, extraFiles = []) {
  mockPhotoSelection(environment, photoCount, extraFiles);
  await pressButton('Add photos');
  await screen.findByLabelText(`Remove photo ${photoCount}`);
}

/** Resolves to the body of the request at `index` among those to `route`. */
export async function waitForRequestBody({ api }: TestEnvironment, route: string, index = 0) {
  await waitFor(() => expect(api.listRequestBodies(route).length).toBeGreaterThan(index));
  return api.listRequestBodies(route)[index];
}
