import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  CREATE_MEMORY,
  mockPickedFiles,
  openMemories,
  waitForRequestBody,
} from '@/testing/memories';
import { fillField, findButton, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const JUNE_PHOTO = { takenAt: '2024-06-01T12:00:00', location: { lat: 38.7, lng: -9.1 } };
const DECEMBER_PHOTO = { takenAt: '2023-12-24T23:50:00' };
const UNDATED_PHOTO = { takenAt: null };

let environment;

async function choosePhotos(...files) {
  mockPickedFiles(environment, files);
  await openMemories(environment, 'Add old photos', 'Choose photos');
  await findButton(/^Add .*memor/);
}

beforeEach(() => {
  environment = new TestEnvironment();
});

test('a day becomes a memory, titled with its date and without a location', async () => {
  await choosePhotos(JUNE_PHOTO, JUNE_PHOTO);

  await pressButton('Add 1 memory');

  expect(await waitForRequestBody(environment, CREATE_MEMORY)).toMatchObject({
    title: 'June 1, 2024',
    happenedOn: '2024-06-01',
    photoKeys: [expect.any(String), expect.any(String)],
    lat: null,
  });
});

test('an unticked day is left out', async () => {
  await choosePhotos(JUNE_PHOTO, DECEMBER_PHOTO);

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Include December 24, 2023' }));
  await pressButton('Add 1 memory');

  expect(await screen.findByText('1 memory')).toBeOnTheScreen();
  expect(screen.getByText('June 1, 2024')).toBeOnTheScreen();
});

test('a title and date can be changed', async () => {
  await choosePhotos(JUNE_PHOTO);

  await pressButton('Edit June 1, 2024');
  await fillField('Title', 'Lisbon');
  await pressButton(/^Date:/);
  await fillField('Date', '2024-05-31');
  await pressButton('Done');
  await pressButton('Add 1 memory');

  const body = await waitForRequestBody(environment, CREATE_MEMORY);
  expect(body).toMatchObject({ title: 'Lisbon', happenedOn: '2024-05-31' });
});

test('adding asks for the date of an undated photo', async () => {
  await choosePhotos(JUNE_PHOTO, UNDATED_PHOTO);

  await pressButton('Add 1 memory');
  await pressButton('Set a date');

  expect(await screen.findByRole('heading', { name: 'When was this?' })).toBeOnTheScreen();
});

test('cancelling the review deletes its files', async () => {
  await choosePhotos(JUNE_PHOTO);

  await pressButton('Cancel');
  await pressButton('Discard');

  await waitFor(() => expect(environment.adapters.fileStore.paths.size).toBe(0));
});

describe('an import without a connection', () => {
  beforeEach(async () => {
    await choosePhotos(JUNE_PHOTO, DECEMBER_PHOTO);
    await act(() => environment.network.setOnline(false));
    await pressButton('Add 2 memories');
  });

  test('shows its progress', async () => {
    expect(await screen.findByText('0 of 2 photos uploaded')).toBeOnTheScreen();
  });

  test('can be stopped', async () => {
    await pressButton('Stop');
    await pressButton('Stop adding');

    expect(await findButton('Add your first memory')).toBeOnTheScreen();
  });
});
