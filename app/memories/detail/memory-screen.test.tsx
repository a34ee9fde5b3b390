import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { API_HEADERS, buildErrorResponse } from '@/testing/fake-api';
import { BEN, COUPLE_ID } from '@/testing/fixtures';
import { MEMORY, openMemories, waitForRequestBody } from '@/testing/memories';
import { fillField, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const CAPSULE = { ...MEMORY, id: 'capsule-id', isCapsule: true, opensAt: '2027-01-08T09:00:00Z' };

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

test('an edit sends only the changed field', async () => {
  environment.api.addRecord('memories', { ...MEMORY, id: 'memory-id', lat: 0, lng: 0 });
  await openMemories(environment, /First snow/, 'Edit memory');
  await fillField('Note', 'So cold');

  await pressButton('Save');

  const body = await waitForRequestBody(environment, 'PATCH /couples/couple-id/memories/memory-id');
  expect(body).toEqual({ note: 'So cold', expectedValues: { note: null } });
});

test.each([
  ['memory', MEMORY],
  ['time capsule', CAPSULE],
])('the author can delete a %s', async (noun, record) => {
  environment.api.addRecord('memories', record);

  await openMemories(environment, /First snow/, `Delete ${noun}`, 'Delete');

  await waitFor(() => expect(environment.api.listRecords('memories')).toEqual([]));
});

test('a capsule whose delete failed can still be opened', async () => {
  const capsule = environment.api.addRecord('memories', { ...CAPSULE, isSealed: false });
  environment.api.addUnseenItem('memories', capsule);
  environment.api.setHandler('DELETE /couples/couple-id/memories/capsule-id', () =>
    buildErrorResponse(422, 'invalid_request'),
  );
  await openMemories(environment, /First snow/, 'Delete time capsule', 'Delete');

  await pressButton(/First snow.*Couldn't sync/);

  expect(await screen.findByRole('button', { name: 'Open capsule' })).toBeOnTheScreen();
});

test('the partner can neither edit nor delete', async () => {
  environment.api.addRecord('memories', MEMORY, BEN);

  await openMemories(environment, /First snow/);

  await screen.findByText(/Added by Ben/);
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test('the author cannot edit a sealed capsule', async () => {
  environment.api.addRecord('memories', CAPSULE);

  await openMemories(environment, /First snow/);

  await screen.findByRole('img', { name: 'Sealed' });
  expect(screen.queryByRole('button', { name: /Edit/ })).toBeNull();
});

describe('the photo viewer', () => {
  beforeEach(async () => {
    environment.api.addRecord('memories', { ...MEMORY, photoKeys: ['cover'] });
    await openMemories(environment, /First snow/);
    await fireEvent(await screen.findByTestId('photo-pager'), 'layout', {
      nativeEvent: { layout: { width: 300, height: 200 } },
    });
    await pressButton('View photo 1');
  });

  test('shares the photo as a file', async () => {
    await pressButton('Share photo');

    expect(environment.adapters.sharing.shareFile).toHaveBeenCalledWith(
      'file:///cache/twinleaf-photo.jpg',
      'image/jpeg',
    );
  });

  test("does not blame the connection for the server's failure", async () => {
    const response = { status: 500, headers: API_HEADERS, body: '{"code":"internal_error"}' };
    environment.adapters.fileStore.downloadFile.mockResolvedValue(response);

    await pressButton('Share photo');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  test('reports a failed download', async () => {
    environment.adapters.fileStore.downloadFile.mockRejectedValue(new Error('Offline'));

    await pressButton('Share photo');

    expect(await screen.findByText(/Couldn't share this photo/)).toBeOnTheScreen();
  });
});

describe('a push for a capsule that the phone has not synced', () => {
  function openPush() {
    const data = { kind: 'capsule', coupleId: COUPLE_ID, memoryId: CAPSULE.id };
    return act(() => environment.adapters.notifications.openNotification(data));
  }

  beforeEach(() => openMemories(environment));

  test('shows the capsule once it arrives', async () => {
    const capsule = environment.api.addRecord('memories', { ...CAPSULE, isSealed: false }, BEN);
    environment.api.addUnseenItem('memories', capsule);

    await openPush();

    expect(await screen.findByRole('button', { name: 'Open capsule' })).toBeOnTheScreen();
  });

  test('asks for a connection while offline', async () => {
    await act(() => environment.network.setOnline(false));

    await openPush();

    expect(await screen.findByText('Connect to open this memory.')).toBeOnTheScreen();
  });

  test('says so if the capsule was deleted', async () => {
    await openPush();

    expect(await screen.findByText('This has been deleted.')).toBeOnTheScreen();
  });
});

test('the viewer zooms without a gesture', async () => {
  environment.api.addRecord('memories', { ...MEMORY, photoKeys: ['photo-key'] });
  await openMemories(environment, /First snow/);
  const layoutEvent = { nativeEvent: { layout: { width: 390, height: 300 } } };
  await fireEvent(screen.getByTestId('photo-pager'), 'layout', layoutEvent);
  await pressButton('View photo 1');

  await pressButton('Zoom in');

  expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});
