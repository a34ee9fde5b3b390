import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readOutboxEntries } from '@/services/outbox/outbox';
import { buildUploadResponse } from '@/testing/fake-api';
import { SCOPE } from '@/testing/fixtures';
import { MEMORY, mockPhotoSelection, waitForRequestBody } from '@/testing/memories';
import { fillField, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const UPDATE_COUPLE = 'PATCH /couples/couple-id';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
  environment.api.couple.startDate = '2026-12-29';
});

test("days are counted in the profile's time zone instead of the phone's", async () => {
  environment.api.user.timeZone = 'Pacific/Auckland';

  await renderApp(environment);

  expect(await screen.findByText('Day 12')).toBeOnTheScreen();
});

test('the count advances when the app returns to the foreground on a later day', async () => {
  await renderApp(environment);
  await screen.findByText('Day 11');

  environment.now = new Date('2027-01-10T08:00:00Z');
  await act(() => environment.emitForeground());

  expect(await screen.findByText('Day 13')).toBeOnTheScreen();
});

test("without anniversaries, the countdown is to the start date's", async () => {
  await renderApp(environment);

  expect(await screen.findByLabelText('1 year together · in 355 days')).toBeOnTheScreen();
});

test('an ordinary day has no celebration', async () => {
  await renderApp(environment);

  await screen.findByText(/^1 year together/);
  expect(screen.queryByText('Keep it as a memory')).toBeNull();
});

test('a hundredth day is celebrated', async () => {
  environment.api.couple.startDate = '2026-10-01';

  await renderApp(environment);

  expect(await screen.findByText('100 days together')).toBeOnTheScreen();
});

test('an anniversary appears once on its day', async () => {
  environment.api.addRecord('anniversaries', {
    title: 'We met',
    date: '2020-01-08',
    recursYearly: true,
  });

  await renderApp(environment);

  await screen.findByText('Today · Day 11');
  expect(screen.getAllByText(/We met/)).toHaveLength(1);
});

test('the second countdown is to the nearest plan that is not done', async () => {
  const { api } = environment;
  api.addRecord('plans', { title: 'Booked', targetDate: '2027-01-10', status: 'done' });
  api.addRecord('plans', { title: 'Ben lands', targetDate: '2027-01-20', status: 'planned' });
  api.addRecord('plans', { title: 'Kyoto', targetDate: '2027-04-01', status: 'planned' });

  await renderApp(environment);

  expect(await screen.findByLabelText('Ben lands · in 12 days')).toBeOnTheScreen();
});

describe('the cover photo', () => {
  async function openCoverSheet() {
    environment.api.addRecord('memories', { ...MEMORY, title: 'Snow', photoKeys: ['snow-key'] });
    await renderApp(environment);
    await pressButton(/cover photo$/);
  }

  test('can be chosen from the library', async () => {
    await openCoverSheet();
    mockPhotoSelection(environment, 1);
    await pressButton('Choose a photo');

    await pressButton('Save');

    expect(await waitForRequestBody(environment, UPDATE_COUPLE)).toEqual({
      coverPhotoKey: expect.any(String),
    });
  });

  test('says why its upload failed', async () => {
    environment.adapters.fileStore.uploadFile.mockResolvedValue(
      buildUploadResponse(507, { code: 'storage_unavailable' }),
    );
    await openCoverSheet();
    mockPhotoSelection(environment, 1);
    await pressButton('Choose a photo');

    await pressButton('Save');

    expect(await screen.findByText(/^Your server's storage is full/)).toBeOnTheScreen();
  });

  test('can be chosen from a memory', async () => {
    await openCoverSheet();
    await fireEvent.press(await screen.findByRole('radio', { name: 'Snow, photo 1' }));

    await pressButton('Save');

    expect(await waitForRequestBody(environment, UPDATE_COUPLE)).toEqual({
      coverPhotoKey: 'snow-key',
    });
  });

  test("is queued ahead of its memory's delete, also after the search has changed", async () => {
    await openCoverSheet();
    await fireEvent.press(await screen.findByRole('radio', { name: 'Snow, photo 1' }));
    await fillField('Search your memories', 'Beach');
    await act(async () => environment.network.setOnline(false));

    await pressButton('Save');

    await waitFor(async () =>
      expect(await readOutboxEntries(environment.adapters.keyValueStore, SCOPE)).toMatchObject([
        { parentId: environment.api.listRecords('memories')[0].id },
      ]),
    );
  });

  test('can be removed', async () => {
    environment.api.couple.coverPhotoKey = 'snow-key';
    await openCoverSheet();
    await pressButton('Remove photo 1');

    await pressButton('Save');

    expect(await waitForRequestBody(environment, UPDATE_COUPLE)).toEqual({ coverPhotoKey: null });
  });

  test('cannot come from a capsule that the viewer has not opened', async () => {
    const { api } = environment;
    const capsule = {
      ...MEMORY,
      id: 'capsule-id',
      isCapsule: true,
      isSealed: false,
      photoKeys: ['capsule-key'],
    };
    api.addUnseenItem('memories', api.addRecord('memories', capsule));

    await openCoverSheet();

    expect(await screen.findAllByRole('radio')).toHaveLength(1);
  });
});
