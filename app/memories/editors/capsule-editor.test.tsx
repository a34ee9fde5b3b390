import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { TODAY } from '@/testing/fixtures';
import { addPhotos, CREATE_MEMORY, openMemories, waitForRequestBody } from '@/testing/memories';
import { fillField, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const NOTE = 'Look in your left boot';

let environment;

async function sealCapsule() {
  await pressButton('Seal');
  await pressButton('Seal it');
}

async function pickOpenDate(date) {
  await pressButton(/^Opens on:/);
  await fillField('Opens on', date);
}

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.user.timeZone = 'America/New_York';
  environment.adapters.clock.getTimeZone.mockReturnValue('America/New_York');
  await openMemories(environment, 'New time capsule');
  await fillField('Title', 'For next year');
  await fillField('Note', NOTE);
  await addPhotos(environment, 1);
});

test("a capsule opens at 09:00 in the author's time zone", async () => {
  await pickOpenDate('2027-07-01');

  await sealCapsule();

  const { opensAt } = await waitForRequestBody(environment, CREATE_MEMORY);
  expect(opensAt).toBe('2027-07-01T13:00:00.000Z');
});

test('an open date of today is refused', async () => {
  await pickOpenDate(TODAY);

  await pressButton('Seal');

  expect(await screen.findByText('Choose tomorrow or later.')).toBeOnTheScreen();
});

test('declining the confirmation returns to the editor', async () => {
  await pressButton('Seal');

  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  expect(environment.api.listRequestBodies(CREATE_MEMORY)).toEqual([]);
});

test('a chosen photo bypasses the image cache', async () => {
  expect(await screen.findByTestId('local-image')).toHaveProp('cachePolicy', 'none');
});

test('no contents stay on the phone after the capsule syncs', async () => {
  const { fileStore, keyValueStore } = environment.adapters;

  await sealCapsule();

  await waitFor(() => expect(fileStore.paths.size).toBe(0));
  expect([...keyValueStore.items.values()].join()).not.toContain(NOTE);
});

describe('a refused capsule', () => {
  beforeEach(async () => {
    const { api } = environment;
    const handler = jest.fn((body) => api.addRecord('memories', body));
    handler.mockReturnValueOnce(buildErrorResponse(422, 'invalid_open_date'));
    api.setHandler(CREATE_MEMORY, handler);
    await sealCapsule();
  });

  async function sealWithAnotherDate() {
    await pressButton(/Not sealed/);
    await pressButton('Edit time capsule');
    await pickOpenDate('2029-01-01');
    await sealCapsule();
  }

  test('is marked "Not sealed"', async () => {
    expect(await screen.findByText('Not sealed')).toBeOnTheScreen();
  });

  test('keeps its contents when it is sealed with another date', async () => {
    const { photoKeys } = await waitForRequestBody(environment, CREATE_MEMORY);

    await sealWithAnotherDate();

    const body = await waitForRequestBody(environment, CREATE_MEMORY, 1);
    expect(body).toMatchObject({ note: NOTE, photoKeys, opensAt: '2029-01-01T14:00:00.000Z' });
  });

  test('is replaced by the sealed capsule', async () => {
    await sealWithAnotherDate();
    await screen.findByRole('img', { name: 'Sealed' });

    await pressButton('Back');

    expect(await screen.findByText('1 capsule')).toBeOnTheScreen();
  });
});
