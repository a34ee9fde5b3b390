import { waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { COUPLE_ID, SCOPE } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

import { deleteWorkOfPurgedCouples, listUnsentScopes, readUnsentTexts } from './unsent-work';

const CAPSULE_FIELDS = { title: 'Title', note: 'Note', placeName: 'Place', isCapsule: true };

let environment;
let session;

function enqueueCreate(target: string, fields: object) {
  return session.outbox.enqueueMutation({ target, operation: 'create', recordId: 'id', fields });
}

beforeEach(async () => {
  environment = new TestEnvironment();
  session = await environment.startCoupleSession();
  await session.sender.stopSending();
});

describe('readUnsentTexts', () => {
  const readTexts = () => readUnsentTexts(environment.adapters.keyValueStore, SCOPE);

  test('returns the text fields of a queued entry', async () => {
    await enqueueCreate('memories', { title: 'Title', note: 'Note', happenedOn: '2027-01-03' });

    expect(await readTexts()).toEqual(['Title\nNote']);
  });

  test('returns a plain draft as typed, even if it is valid JSON', async () => {
    await session.drafts.saveDraft('answer', '{"title": "Typed"}');

    expect(await readTexts()).toEqual(['{"title": "Typed"}']);
  });

  test('returns the text fields of a form draft', async () => {
    await session.drafts.saveDraft('form/plans/new', '{"title":"Typed","status":"done"}');

    expect(await readTexts()).toEqual(['Typed']);
  });

  test('returns only the title of a sealed capsule', async () => {
    await enqueueCreate('memories', CAPSULE_FIELDS);

    expect(await readTexts()).toEqual(['Title']);
  });

  test('returns the contents of a capsule that the server refused to seal', async () => {
    await enqueueCreate('memories', CAPSULE_FIELDS);
    await session.outbox.updateEntry(session.outbox.entries[0].id, { status: 'failed' });

    expect(await readTexts()).toEqual(['Title\nNote\nPlace']);
  });

  test('omits the synced fields of an edited record', async () => {
    await session.outbox.enqueueMutation({
      target: 'songs',
      operation: 'update',
      recordId: 'id',
      fields: { title: 'Edited' },
      baseRecord: { title: 'Synced', note: 'Written by the partner' },
    });

    expect(await readTexts()).toEqual(['Edited']);
  });

  test('omits an entry that the server acknowledged', async () => {
    await enqueueCreate('plans', { title: 'Sent' });
    await session.outbox.updateEntry(session.outbox.entries[0].id, { status: 'acknowledged' });

    expect(await readTexts()).toEqual([]);
  });

  test('omits an entry without text', async () => {
    await enqueueCreate('reactions', { kind: 'love' });

    expect(await readTexts()).toEqual([]);
  });
});

describe('with an entry, a draft and a queued photo', () => {
  function countStoredItems() {
    const { keyValueStore, fileStore } = environment.adapters;
    const values = [...keyValueStore.items.values()];
    return values.filter((value) => value.includes('Unsent')).length + fileStore.paths.size;
  }

  function deletePurgedWork() {
    const { api, state } = session.account;
    return deleteWorkOfPurgedCouples(environment.adapters, api, state.getState().user);
  }

  beforeEach(async () => {
    const photoKeys = [await session.photos.importPhoto('file:///photo.jpg')];
    await enqueueCreate('memories', { title: 'Unsent entry', photoKeys });
    await session.drafts.saveDraft('answer', 'Unsent draft');
    environment.api.user.coupleId = null;
    await session.account.reloadUser();
  });

  test('the next foreground after the purge deletes them', async () => {
    environment.emitForeground();

    await waitFor(() => expect(countStoredItems()).toBe(0));
  });

  test('a dissolved couple keeps them', async () => {
    environment.api.setHandler('GET /me/dissolved-couples', () => [{ id: COUPLE_ID }]);

    await deletePurgedWork();

    expect(countStoredItems()).toBe(3);
  });

  test.each([
    { change: 'restored', idBefore: null, idAfter: COUPLE_ID },
    { change: 'dissolved', idBefore: COUPLE_ID, idAfter: null },
  ])('a couple that is $change during the check keeps them', async ({ idBefore, idAfter }) => {
    environment.api.user.coupleId = idBefore;
    environment.api.setHandler('GET /me/dissolved-couples', () => {
      environment.api.user.coupleId = idAfter;
      return [];
    });

    await deletePurgedWork();

    expect(countStoredItems()).toBe(3);
  });

  test('an unavailable server keeps them', async () => {
    environment.api.setHandler('GET /me/dissolved-couples', () =>
      buildErrorResponse(503, 'service_unavailable'),
    );

    await expect(deletePurgedWork()).rejects.toThrow();

    expect(countStoredItems()).toBe(3);
  });

  test('deleting the account deletes them', async () => {
    environment.api.setHandler('DELETE /me', () => undefined);

    await session.services.session.deleteAccount(session.account);

    expect(countStoredItems()).toBe(0);
  });

  test('a refused account deletion keeps them', async () => {
    environment.api.setHandler('DELETE /me', () => buildErrorResponse(409, 'already_paired'));

    await expect(session.services.session.deleteAccount(session.account)).rejects.toThrow();

    expect(countStoredItems()).toBe(3);
  });

  test("deleting the account keeps another account's unsent work", async () => {
    environment.api.setHandler('DELETE /me', () => undefined);
    await environment.adapters.keyValueStore.setItem('drafts/eve-id/other-id/answer', 'Draft');

    await session.services.session.deleteAccount(session.account);

    expect(await listUnsentScopes(environment.adapters, 'eve-id')).toEqual([
      { userId: 'eve-id', coupleId: 'other-id' },
    ]);
  });
});
