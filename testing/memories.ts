import { screen, waitFor } from '@testing-library/react-native';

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

export function mockPhotoSelection(
  { adapters }: TestEnvironment,
  photoCount: number,
  rejections = [],
) {
  const uris = Array.from({ length: photoCount }, (_, index) => `file:///cache/${index}.jpg`);
  return jest.spyOn(adapters.photoPicker, 'pickPhotos').mockResolvedValue({ uris, rejections });
}

export async function addPhotos(environment: TestEnvironment, photoCount: number, rejections = []) {
  mockPhotoSelection(environment, photoCount, rejections);
  await pressButton('Add photos');
  await screen.findByLabelText(`Remove photo ${photoCount}`);
}

/** Resolves to the body of the request at `index` among those to `route`. */
export async function waitForRequestBody({ api }: TestEnvironment, route: string, index = 0) {
  await waitFor(() => expect(api.listRequestBodies(route).length).toBeGreaterThan(index));
  return api.listRequestBodies(route)[index];
}
