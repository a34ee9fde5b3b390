import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LISBON } from '@/dev/stand-ins/location';
import { buildUploadResponse } from '@/testing/fake-api';
import { TODAY } from '@/testing/fixtures';
import {
  addPhotos,
  CREATE_MEMORY,
  MEMORY,
  openMemories,
  waitForRequestBody,
} from '@/testing/memories';
import { fillField, openTab, pressButton, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;
let fileStore;

async function startMemory() {
  await openMemories(environment, 'New memory');
  await fillField('Title', MEMORY.title);
}

async function saveMemory() {
  await pressButton('Save');
  return waitForRequestBody(environment, CREATE_MEMORY);
}

beforeEach(() => {
  environment = new TestEnvironment();
  fileStore = environment.adapters.fileStore;
});

test('a memory needs a title', async () => {
  await openMemories(environment, 'New memory', 'Save');

  expect(await screen.findByText('Give it a title.')).toBeOnTheScreen();
});

test('a title alone makes a memory of today', async () => {
  await startMemory();

  expect(await saveMemory()).toMatchObject({ ...MEMORY, happenedOn: TODAY });
});

describe('photos', () => {
  beforeEach(startMemory);

  test('the chosen cover is saved first', async () => {
    fileStore.uploadFile.mockImplementation(async ({ fileUri }) =>
      buildUploadResponse(201, { key: fileUri }),
    );
    await addPhotos(environment, 2);
    const [firstKey, secondKey] = [...fileStore.paths].map((path) => `file:///documents/${path}`);

    await fireEvent.press(screen.getByLabelText('Use photo 2 as the cover'));

    expect((await saveMemory()).photoKeys).toEqual([secondKey, firstKey]);
  });

  test('a removed photo is not uploaded', async () => {
    await addPhotos(environment, 2);

    await pressButton('Remove photo 1');
    await saveMemory();

    expect(fileStore.uploadFile).toHaveBeenCalledTimes(1);
  });

  test('an eleventh photo is refused with the limit', async () => {
    await addPhotos(environment, 10);

    await pressButton('Camera');

    expect(await screen.findByText(/room for 10 photos/)).toBeOnTheScreen();
  });

  test('a rejected file is named with its cause', async () => {
    await addPhotos(environment, 1, [{ fileName: 'wide.jpg', pixelCount: 64_000_001 }]);

    expect(screen.getByText('wide.jpg is over the limit of 64 megapixels.')).toBeOnTheScreen();
  });

  test('a denied permission leads to Settings', async () => {
    environment.adapters.photoPicker.isPermissionDenied = true;
    await pressButton('Add photos');

    await pressButton('Settings');

    expect(environment.adapters.system.openSettings).toHaveBeenCalled();
  });

  test('a denied permission does not prevent saving', async () => {
    environment.adapters.photoPicker.isPermissionDenied = true;
    await pressButton('Camera');

    expect((await saveMemory()).title).toBe(MEMORY.title);
  });

  test('the photos of a draft survive a restart', async () => {
    await addPhotos(environment, 1);

    await restartApp(environment);
    await openTab('Memories');
    await pressButton('New memory');

    expect(await screen.findByTestId('local-image')).toBeOnTheScreen();
  });

  test('discarding the editor deletes its photo files', async () => {
    await addPhotos(environment, 2);

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(fileStore.paths.size).toBe(0));
  });

  test('an upload shows its progress', async () => {
    fileStore.uploadFile.mockImplementation(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await addPhotos(environment, 2);
    await pressButton('Save');
    await screen.findByText('Uploading photo 1 of 2');

    await act(() => fileStore.uploadFile.mock.lastCall[0].onProgress(0.4));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('an upload that the server cannot store says why', async () => {
    fileStore.uploadFile.mockResolvedValue(
      buildUploadResponse(507, { code: 'storage_unavailable' }),
    );
    await addPhotos(environment, 1);

    await pressButton('Save');

    expect(await screen.findByText(/^Your server's storage is full/)).toBeOnTheScreen();
  });

  test('after a full quota, the memory can be saved with the photo that fitted', async () => {
    fileStore.uploadFile
      .mockResolvedValueOnce(buildUploadResponse(201, { key: 'first' }))
      .mockResolvedValue(buildUploadResponse(413, { code: 'quota_exceeded' }));
    await addPhotos(environment, 2);
    for (const name of ['Save', 'Review', 'Open']) await pressButton(name);
    await screen.findByText(/^Couldn't sync. Your photo storage is full/);

    await pressButton('Edit memory');
    await pressButton('Remove photo 2');

    expect(await saveMemory()).toMatchObject({ title: MEMORY.title, photoKeys: ['first'] });
  });
});

describe('place', () => {
  test("the phone's location is saved with the typed name", async () => {
    await startMemory();
    await fillField('Place', 'The pier');

    await pressButton('Use my location');

    expect(await saveMemory()).toMatchObject({ placeName: 'The pier', ...LISBON });
  });

  test.each([
    ['denied', 'Location access is off. Pick on the map, or skip it.'],
    ['unavailable', "Couldn't find where you are. Pick on the map, or skip it."],
  ])('a location that is %s suggests the map', async (failure, expectedText) => {
    environment.adapters.location.position = failure;

    await openMemories(environment, 'New memory', 'Use my location');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a build without maps shows the pin as coordinates', async () => {
    environment.adapters.MapView = null;

    await openMemories(environment, 'New memory', 'Use my location');

    expect(await screen.findByText('Pinned at 38.7057° N, 9.1455° W')).toBeOnTheScreen();
  });
});
