import { buildErrorResponse, buildUploadResponse } from '@/testing/fake-api';
import { listLocalRecords } from '@/testing/release-storage';
import { TestEnvironment } from '@/testing/test-environment';

import { isConflict } from './outbox-entry';

let environment;
let session;
let target;

async function startOfflineWithRecord(collection: string, fields) {
  target = collection;
  environment = new TestEnvironment();
  environment.api.addRecord(target, { id: 'record-id', ...fields });
  session = await environment.startCoupleSession();
  environment.network.setOnline(false);
}

async function editOnThisPhone(fields) {
  const [baseRecord] = await listLocalRecords(session, target);
  const mutation = { target, operation: 'update', recordId: 'record-id', fields, baseRecord };
  await session.outbox.enqueueMutation(mutation);
}

function getServerRecord() {
  return environment.api.listRecords(target)[0];
}

function editOnOtherPhone(fields) {
  Object.assign(getServerRecord(), fields);
}

async function sendOutbox() {
  environment.network.setOnline(true);
  await session.sender.retryImmediately();
}

/** Leaves the open entry `mayBeApplied`. The test decides what the server stored. */
async function sendWithoutResponse() {
  environment.api.interceptRequest = () => buildErrorResponse(503, 'service_unavailable');
  await sendOutbox();
  environment.network.setOnline(false);
  environment.api.interceptRequest = undefined;
}

function listConflicts() {
  return session.outbox.entries.filter(isConflict).map(({ fields }) => fields);
}

describe('a plan that was renamed offline', () => {
  beforeEach(async () => {
    await startOfflineWithRecord('plans', { title: 'Ramen', status: 'idea' });
    await editOnThisPhone({ title: 'Udon' });
  });

  describe('and on another phone', () => {
    beforeEach(() => editOnOtherPhone({ title: 'Soba' }));

    test('keeps both titles', async () => {
      await sendOutbox();

      expect([getServerRecord().title, listConflicts()]).toEqual(['Soba', [{ title: 'Udon' }]]);
    });

    test("shows the server's title until the user chooses", async () => {
      await sendOutbox();

      expect(await listLocalRecords(session, target)).toMatchObject([
        { title: 'Soba', syncStatus: 'failed' },
      ]);
    });

    test('still gets the other fields of the edit', async () => {
      await editOnThisPhone({ status: 'done' });

      await sendOutbox();

      expect(getServerRecord()).toMatchObject({ title: 'Soba', status: 'done' });
    });

    test('can be edited while the conflict is open', async () => {
      await sendOutbox();

      await editOnThisPhone({ status: 'done' });
      await sendOutbox();

      expect(getServerRecord()).toMatchObject({ title: 'Soba', status: 'done' });
    });

    test('has no conflict if the rename was undone', async () => {
      await editOnThisPhone({ title: 'Ramen' });

      await sendOutbox();

      expect([getServerRecord().title, listConflicts()]).toEqual(['Soba', []]);
    });
  });

  test('does not conflict with its own write whose response was lost', async () => {
    await sendWithoutResponse();
    await editOnThisPhone({ title: 'Pho' });
    await editOnThisPhone({ title: 'Laksa' });
    editOnOtherPhone({ title: 'Pho' });
    await session.outbox.markEntryAcknowledged(session.outbox.entries[0].id);

    await sendOutbox();

    expect([getServerRecord().title, listConflicts()]).toEqual(['Laksa', []]);
  });
});

describe('the photos of a memory', () => {
  let localKey;

  beforeEach(async () => {
    await startOfflineWithRecord('memories', { photoKeys: ['a', 'b'] });
    environment.adapters.fileStore.uploadFile.mockResolvedValue(
      buildUploadResponse(201, { key: 'own' }),
    );
    localKey = await session.photos.importPhoto('file:///cache/photo.jpg');
  });

  test.each([
    ['both additions', ['a', 'b', 'own'], ['a', 'b', 'c'], ['a', 'b', 'c', 'own']],
    ["the other phone's removal", ['a', 'b', 'own'], ['a'], ['a', 'own']],
    ["this phone's removal", ['a'], ['a', 'b', 'c'], ['a', 'c']],
    ["the other phone's cover", ['a', 'b', 'own'], ['b', 'a'], ['b', 'a', 'own']],
    ["this phone's cover", ['b', 'a'], ['a', 'b', 'c'], ['b', 'a', 'c']],
  ])('keep %s', async (_name, ownKeys, otherKeys, expectedKeys) => {
    await editOnThisPhone({ photoKeys: ownKeys.map((key) => (key === 'own' ? localKey : key)) });
    editOnOtherPhone({ photoKeys: otherKeys });

    await sendOutbox();

    expect(getServerRecord().photoKeys).toEqual(expectedKeys);
  });

  test('lose a photo that this phone removed before its addition had synced', async () => {
    await editOnThisPhone({ photoKeys: ['a', 'b', localKey] });
    await sendWithoutResponse();
    await session.outbox.markEntryAcknowledged(session.outbox.entries[0].id);
    await editOnThisPhone({ photoKeys: ['a', 'b'] });
    editOnOtherPhone({ photoKeys: ['a', 'b', 'own', 'c'] });

    await sendOutbox();

    expect(getServerRecord().photoKeys).toEqual(['a', 'b', 'c']);
  });

  test('conflict if together they exceed the limit', async () => {
    await editOnThisPhone({ photoKeys: ['a', 'b', localKey] });
    editOnOtherPhone({ photoKeys: [...'abcdefghij'] });

    await sendOutbox();

    expect(listConflicts()).toEqual([{ photoKeys: ['a', 'b', localKey] }]);
  });
});

describe('a reflection', () => {
  test('that was shared meanwhile does not get a private edit', async () => {
    await startOfflineWithRecord('reflections', { text: 'Old', shared: false });
    await editOnThisPhone({ text: 'Private' });
    editOnOtherPhone({ shared: true });

    await sendOutbox();

    expect([getServerRecord().text, listConflicts()]).toEqual([
      'Old',
      [{ text: 'Private', shared: false }],
    ]);
  });

  test('that was edited privately meanwhile is not shared', async () => {
    await startOfflineWithRecord('reflections', { text: 'Old', shared: false });
    await editOnThisPhone({ shared: true });
    editOnOtherPhone({ text: 'Private' });

    await sendOutbox();

    expect(getServerRecord()).toMatchObject({ text: 'Private', shared: false });
  });

  test('that was edited meanwhile is still made private', async () => {
    await startOfflineWithRecord('reflections', { text: 'Old', shared: true });
    await editOnThisPhone({ shared: false });
    editOnOtherPhone({ text: 'New' });

    await sendOutbox();

    expect(getServerRecord()).toMatchObject({ text: 'New', shared: false });
  });
});
