import { TestEnvironment } from '@/testing/test-environment';

let session;
let localKey;

async function listKeysAfterCleanup() {
  await session.photos.deleteUnusedFiles([localKey]);
  return session.photos.listStoredKeys();
}

function enqueueCardUpdate(fields: object, baseRecord?: object) {
  const mutation = { target: 'visionCards', operation: 'update', recordId: 'card-id' };
  return session.outbox.enqueueMutation({ ...mutation, fields, baseRecord });
}

beforeEach(async () => {
  session = await new TestEnvironment().startCoupleSession();
  await session.sender.stopSending();
  localKey = await session.photos.importPhoto('file:///cache/photo.jpg');
});

test.each([
  ['an entry', () => enqueueCardUpdate({ imageKey: localKey })],
  ["an entry's base record", () => enqueueCardUpdate({ caption: 'Porch' }, { imageKey: localKey })],
  [
    'a form draft',
    () => session.drafts.saveDraft('form/memories/new', JSON.stringify({ photoKeys: [localKey] })),
  ],
  ['an open editor', () => session.photos.retainFiles([localKey])],
])('the photo of %s is kept', async (_name, addReference) => {
  await addReference();

  expect(await listKeysAfterCleanup()).toEqual([localKey]);
});

test('a photo that only a caption mentions is deleted', async () => {
  await enqueueCardUpdate({ caption: localKey });

  expect(await listKeysAfterCleanup()).toEqual([]);
});
