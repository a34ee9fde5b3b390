import { act, fireEvent, screen } from '@testing-library/react-native';

import { MEMORY, openMemories } from '@/testing/memories';
import { emitServerEvent } from '@/testing/questions';
import { fillField, findButton, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

test('an empty timeline invites the first memory', async () => {
  await openMemories(environment, 'Add your first memory');

  expect(await screen.findByRole('heading', { name: 'New memory' })).toBeOnTheScreen();
});

test('memories are grouped by year, latest first', async () => {
  for (const happenedOn of ['2025-03-01', '2027-01-03', '2025-09-01'])
    environment.api.addRecord('memories', { ...MEMORY, title: happenedOn, happenedOn });

  await openMemories(environment);

  const texts = (await screen.findAllByText(/^202\d/)).map(({ children }) => children.join(''));
  expect(texts).toEqual(['2027', '2027-01-03', '2025', '2025-09-01', '2025-03-01']);
});

test('search hides the memories that do not match', async () => {
  environment.api.addRecord('memories', MEMORY);
  environment.api.addRecord('memories', { ...MEMORY, title: 'The ferry', placeName: 'Lisbon' });
  await openMemories(environment);

  await fillField('Search titles, notes and places', 'lisbon');

  expect(screen.getByText('The ferry')).toBeOnTheScreen();
  expect(screen.queryByText(MEMORY.title)).toBeNull();
});

describe('an earlier search', () => {
  beforeEach(async () => {
    environment.api.addRecord('memories', { ...MEMORY, id: 'memory-id' });
    await openMemories(environment);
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

describe('a cover photo', () => {
  beforeEach(async () => {
    environment.api.addRecord('memories', { ...MEMORY, photoKeys: ['cover', 'other'] });
    await openMemories(environment);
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
