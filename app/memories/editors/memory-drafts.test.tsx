import { act, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { TODAY } from '@/testing/fixtures';
import {
  addPhotos,
  CREATE_MEMORY,
  MEMORY,
  mockPhotoSelection,
  openMemories,
  waitForRequestBody,
} from '@/testing/memories';
import { fillField, openTab, pressButton, restartApp } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

async function restartOnMemories(...buttonNames) {
  await restartApp(environment);
  await openTab('Memories');
  for (const name of buttonNames) await pressButton(name);
}

beforeEach(() => {
  environment = new TestEnvironment();
});

test('"New memory" resumes the draft of a memory that was started from a plan', async () => {
  environment.api.addRecord('plans', { title: 'See AC/DC', status: 'done', targetDate: null });
  await renderSegment(environment, 'Plans', 'Future');
  await pressButton(/^Keep as a memory/);
  await fillField('Note', 'So loud');

  await restartOnMemories('New memory', 'Save');

  const body = await waitForRequestBody(environment, CREATE_MEMORY);
  expect(body).toMatchObject({ title: 'See AC/DC', note: 'So loud' });
});

test('an autocorrection while a saved editor closes starts no draft', async () => {
  await openMemories(environment, 'New memory');
  await fillField('Title', 'First snwo');
  const { onChangeText } = screen.getByLabelText('Title').props;
  jest.spyOn(Keyboard, 'dismiss').mockImplementationOnce(() => onChangeText('First snow'));
  await pressButton('Save');

  await restartOnMemories('New memory');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('a draft keeps a queued photo whose memory synced while the editor was open', async () => {
  await openMemories(environment, 'New memory');
  await act(() => environment.network.setOnline(false));
  await fillField('Title', 'Beach');
  await addPhotos(environment, 1);
  for (const name of ['Save', /Beach/, 'Edit memory']) await pressButton(name);
  await act(() => environment.network.setOnline(true));
  const { id } = await waitForRequestBody(environment, CREATE_MEMORY);
  const { keyValueStore } = environment.adapters;
  await waitFor(async () =>
    expect((await keyValueStore.getAllKeys()).join()).not.toContain('outbox/'),
  );
  mockPhotoSelection(environment, 1);
  await pressButton('Add photos');
  await screen.findByLabelText('Remove photo 2');

  await restartOnMemories(/Beach/, 'Edit memory', 'Save');

  const body = await waitForRequestBody(environment, `PATCH /couples/couple-id/memories/${id}`);
  expect(body.photoKeys).toHaveLength(2);
});

describe('the draft of a new memory', () => {
  beforeEach(async () => {
    await openMemories(environment, 'New memory');
    await fillField('Title', 'Beach');
  });

  test('is not announced while it is first written', () => {
    expect(screen.queryByText('Draft restored')).toBeNull();
  });

  test('is announced when it returns', async () => {
    await restartOnMemories('New memory');

    expect(await screen.findByText('Draft restored')).toBeOnTheScreen();
  });

  test('keeps its date on a later day', async () => {
    environment.now = new Date('2027-01-09T12:00:00Z');

    await restartOnMemories('New memory', 'Save');

    expect((await waitForRequestBody(environment, CREATE_MEMORY)).happenedOn).toBe(TODAY);
  });

  test('does not return once it is discarded', async () => {
    await restartOnMemories('New memory', 'Discard', 'Discard');

    await restartOnMemories('New memory');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

test('discarding a restored edit brings back the photo that it removed', async () => {
  environment.api.addRecord('memories', { ...MEMORY, photoKeys: ['cover'] });
  await openMemories(environment, /First snow/, 'Edit memory', 'Remove photo 1');

  await restartOnMemories(/First snow/, 'Edit memory', 'Discard', 'Discard');

  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
});
