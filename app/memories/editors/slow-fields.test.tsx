import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { LISBON } from '@/dev/stand-ins/location';
import { createDeferred } from '@/testing/deferred';
import {
  addPhotos,
  CREATE_MEMORY,
  mockPhotoSelection,
  openMemories,
  waitForRequestBody,
} from '@/testing/memories';
import { fillField, findButton, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const OSLO = { lat: 59.91, lng: 10.75 };

let environment;

/** Returns the function that ends the conversion. */
async function startPhotoConversion() {
  const { promise, resolve } = createDeferred();
  mockPhotoSelection(environment, 1).convertToJpeg.mockReturnValue(promise);
  await pressButton('Add photos');
  return (result = 'file:///cache/slow.jpg') => act(async () => resolve(result));
}

/** Returns the function that ends the lookup. */
async function startLocationLookup() {
  const { promise, resolve } = createDeferred();
  jest.spyOn(environment.adapters.location, 'getCurrentPosition').mockReturnValue(promise);
  await pressButton('Use my location');
  return (result) => act(async () => resolve(result));
}

async function tapMap(pin) {
  await pressButton('Pick on map');
  await fireEvent(await screen.findByTestId('map'), 'pinChange', pin);
}

function waitForSavedMemory() {
  return waitForRequestBody(environment, CREATE_MEMORY);
}

beforeEach(() => {
  environment = new TestEnvironment();
  environment.adapters.MapView = function FakeMap(props) {
    return <View testID="map" {...props} />;
  };
});

test('a capsule is sealed with the photos that were still being added', async () => {
  await openMemories(environment, 'New time capsule');
  await fillField('Title', 'For later');
  const finishConversion = await startPhotoConversion();
  await pressButton('Seal');

  await finishConversion();
  await pressButton('Seal it');

  expect((await waitForSavedMemory()).photoKeys).toHaveLength(1);
});

test('closing an otherwise empty editor asks while photos are being added', async () => {
  await openMemories(environment, 'New memory');
  await startPhotoConversion();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a new memory', () => {
  beforeEach(async () => {
    await openMemories(environment, 'New memory');
    await fillField('Title', 'First snow');
  });

  test('shows the progress of its photos', async () => {
    await startPhotoConversion();

    expect(screen.getByRole('progressbar', { name: 'Adding photo 1 of 1…' })).toBeOnTheScreen();
  });

  test('is saved once its photos have been added', async () => {
    const finishConversion = await startPhotoConversion();
    await pressButton('Save');

    await finishConversion();

    expect((await waitForSavedMemory()).photoKeys).toHaveLength(1);
  });

  test('stays open if a photo is rejected while Save waits', async () => {
    const finishConversion = await startPhotoConversion();
    await pressButton('Save');

    await finishConversion(Promise.reject(new Error('Decoding failed')));

    expect(await findButton('Save')).toBeEnabled();
    expect(environment.api.listRecords('memories')).toEqual([]);
  });

  test('is not saved if it is discarded while Save waits', async () => {
    const finishConversion = await startPhotoConversion();
    for (const name of ['Save', 'Close', 'Discard']) await pressButton(name);

    await finishConversion();

    await findButton('Add your first memory');
    expect(environment.api.listRecords('memories')).toEqual([]);
  });

  test('does not regain a photo that was removed while others were being added', async () => {
    await addPhotos(environment, 1);
    const finishConversion = await startPhotoConversion();
    await pressButton('Remove photo 1');

    await finishConversion();
    await pressButton('Save');

    expect((await waitForSavedMemory()).photoKeys).toHaveLength(1);
  });

  test('is saved once its location is found', async () => {
    const finishLookup = await startLocationLookup();
    await pressButton('Save');

    await finishLookup(LISBON);

    expect(await waitForSavedMemory()).toMatchObject(LISBON);
  });

  test('keeps a pin that was picked while the location was being found', async () => {
    const finishLookup = await startLocationLookup();
    await tapMap(OSLO);
    await pressButton('Done');

    await finishLookup(LISBON);
    await pressButton('Save');

    expect(await waitForSavedMemory()).toMatchObject(OSLO);
  });

  test('asks before closing the map on a new pin', async () => {
    await tapMap(OSLO);

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is hidden from screen readers beneath the map', async () => {
    await pressButton('Pick on map');

    await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  });
});
