import { screen } from '@testing-library/react-native';

import {
  CREATE_MEMORY,
  MEMORY,
  mockPickedFiles,
  openMemories,
  waitForRequestBody,
} from '@/testing/memories';
import { fillField, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const LISBON = { lat: 38.7057, lng: -9.1455 };
const PHOTO = { takenAt: '2024-09-14T23:50:00', location: LISBON };

let environment;

async function pickPhotos(...files) {
  mockPickedFiles(environment, files);
  await pressButton('Add photos');
  await screen.findByLabelText(`Remove photo ${files.length}`);
}

async function saveMemory(route = CREATE_MEMORY) {
  await pressButton('Save');
  return waitForRequestBody(environment, route);
}

beforeEach(() => {
  environment = new TestEnvironment();
});

describe('a new memory', () => {
  beforeEach(() => openMemories(environment, 'New memory'));

  test('takes its date and title from the first photo', async () => {
    await pickPhotos(PHOTO, { takenAt: '2020-01-01T12:00:00' });

    expect(await saveMemory()).toMatchObject({
      happenedOn: '2024-09-14',
      title: 'September 14, 2024',
    });
  });

  test('keeps a date that the user has set', async () => {
    await pressButton(/^Date:/);
    await fillField('Date', '2026-05-01');

    await pickPhotos(PHOTO);

    expect(await saveMemory()).toMatchObject({ happenedOn: '2026-05-01' });
  });

  test('keeps a title that the user has typed', async () => {
    await fillField('Title', 'The ferry');

    await pickPhotos(PHOTO);

    expect(await saveMemory()).toMatchObject({ title: 'The ferry' });
  });

  test('follows the next photo when the first is removed', async () => {
    await pickPhotos(PHOTO, { takenAt: '2020-01-01T12:00:00' });

    await pressButton('Remove photo 1');

    expect(await saveMemory()).toMatchObject({
      happenedOn: '2020-01-01',
      title: 'January 1, 2020',
    });
  });

  test('ignores a photo dated in the future', async () => {
    await pickPhotos({ takenAt: '2031-01-01T12:00:00' });

    expect(await saveMemory()).toMatchObject({ happenedOn: '2027-01-08' });
  });

  test("leaves out the photo's location", async () => {
    await pickPhotos(PHOTO);

    expect(await saveMemory()).toMatchObject({ lat: null, lng: null });
  });

  test("takes the photo's location when the user asks", async () => {
    await pickPhotos(PHOTO);

    await pressButton("Use the photo's location");

    expect(await saveMemory()).toMatchObject(LISBON);
  });
});

test('an existing memory keeps its date when a photo is added', async () => {
  environment.api.addRecord('memories', { ...MEMORY, id: 'memory-id', authorId: 'ann-id' });
  await openMemories(environment, /First snow/, 'Edit memory');

  await pickPhotos(PHOTO);

  const body = await saveMemory('PATCH /couples/couple-id/memories/memory-id');
  expect(body).not.toHaveProperty('happenedOn');
});
