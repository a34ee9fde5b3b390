import { act, fireEvent, screen } from '@testing-library/react-native';

import { MEMORY, openMemories } from '@/testing/memories';
import { emitServerEvent } from '@/testing/questions';
import { fillField, findButton, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

test.each([
  [['Add your first memory'], 'New memory'],
  [['New time capsule'], 'Time capsule'],
  [['Add old photos'], 'Add old photos'],
  [['New memory', 'New time capsule'], 'Time capsule'],
  [['New memory', 'Add old photos'], 'Add old photos'],
])('on an empty timeline, pressing %j opens "%s"', async (buttonNames, expectedHeading) => {
  await openMemories(environment, ...buttonNames);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('memories are listed latest first', async () => {
  for (const happenedOn of ['2025-03-01', '2027-01-03', '2025-09-01'])
    environment.api.addRecord('memories', { ...MEMORY, title: happenedOn, happenedOn });

  await openMemories(environment);

  const texts = (await screen.findAllByText(/^202\d-/)).map(({ children }) => children.join(''));
  expect(texts).toEqual(['2027-01-03', '2025-09-01', '2025-03-01']);
});

test('search hides the memories that do not match', async () => {
  environment.api.addRecord('memories', MEMORY);
  environment.api.addRecord('memories', { ...MEMORY, title: 'The ferry', placeName: 'Lisbon' });
  await openMemories(environment, 'Search');

  await fillField('Search titles, notes and places', 'lisbon');

  expect(screen.getByText('The ferry')).toBeOnTheScreen();
  expect(screen.queryByText(MEMORY.title)).toBeNull();
});

describe('an earlier search', () => {
  beforeEach(async () => {
    environment.api.addRecord('memories', { ...MEMORY, id: 'memory-id' });
    await openMemories(environment, 'Search');
    await fillField('Search titles, notes and places', 'snow');
  });

  test('ends when its field disappears with the last memory', async () => {
    environment.api.removeRecord('memories', 'memory-id');
    await emitServerEvent(environment);
    await findButton('Add your first memory');

    environment.api.addRecord('memories', { ...MEMORY, title: 'The ferry' });
    await emitServerEvent(environment);

    expect(await screen.findByText('The ferry')).toBeOnTheScreen();
  });

  test('does not hide the memory that the user adds', async () => {
    await pressButton('New memory');
    await fillField('Title', 'The ferry');

    await pressButton('Save');

    expect(await screen.findByText('The ferry')).toBeOnTheScreen();
  });
});

test('"On this day" opens a memory of an earlier year', async () => {
  environment.api.addRecord('memories', { ...MEMORY, happenedOn: '2025-01-08', note: 'So cold' });

  await openMemories(environment, /2 years ago/);

  expect(await screen.findByText('So cold')).toBeOnTheScreen();
});

describe('a ready capsule', () => {
  beforeEach(async () => {
    environment.api.addRecord('memories', MEMORY);
    const capsule = environment.api.addRecord('memories', {
      ...MEMORY,
      title: 'For next year',
      note: 'Look in your boot',
      photoKeys: ['surprise'],
      happenedOn: '2026-01-01',
      isCapsule: true,
      isSealed: false,
      opensAt: '2027-01-01T09:00:00Z',
    });
    environment.api.addUnseenItem('memories', capsule);
    await openMemories(environment);
    await screen.findByText(MEMORY.title);
  });

  function listTitles() {
    return screen.getAllByText(/^(First snow|For next year)$/).map(({ children }) => children[0]);
  }

  test('is above later memories', () => {
    expect(listTitles()).toEqual(['For next year', 'First snow']);
  });

  test('keeps its photos out of the grid', async () => {
    await pressButton('Show all photos');

    expect(screen.queryByTestId('thumbnail-image')).toBeNull();
  });

  test('returns to its date once it is opened', async () => {
    await pressButton(/A time capsule is ready/);
    await pressButton('Open capsule');
    await screen.findByText('Look in your boot');

    await pressButton('Back');

    expect(listTitles()).toEqual(['First snow', 'For next year']);
  });
});

describe('a cover photo', () => {
  beforeEach(async () => {
    environment.api.addRecord('memories', { ...MEMORY, photoKeys: ['cover', 'other'] });
    await openMemories(environment);
  });

  test('shows the number of photos', async () => {
    expect(await screen.findByLabelText('2 photos')).toBeOnTheScreen();
  });

  test('is joined by the other photos in the grid', async () => {
    await pressButton('Show all photos');

    expect(await findButton('First snow, photo 2')).toBeOnTheScreen();
  });

  test('loads as a thumbnail with the bearer header', async () => {
    expect((await screen.findByTestId('thumbnail-image')).props.source).toEqual([
      {
        uri: 'https://twinleaf.test/media/cover?size=thumbnail',
        headers: expect.objectContaining({ Authorization: 'Bearer token-ann-id' }),
      },
    ]);
  });

  test('loads again after reconnecting', async () => {
    const image = await screen.findByTestId('thumbnail-image');
    await act(() => environment.network.setOnline(false));
    await fireEvent(image, 'error', { nativeEvent: { error: 'Offline' } });
    expect(screen.queryByTestId('thumbnail-image')).toBeNull();

    await act(() => environment.network.setOnline(true));

    expect(await screen.findByTestId('thumbnail-image')).toBeOnTheScreen();
  });
});
