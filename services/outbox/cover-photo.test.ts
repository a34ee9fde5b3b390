import { buildErrorResponse } from '@/testing/fake-api';
import { COUPLE } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

import { buildCoverMutation, buildStartDateMutation } from './outbox-entry';
import { listSendableEntries } from './send-order';

let environment;
let session;

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.network.setOnline(false);
  session = await environment.startCoupleSession();
});

test('a cover that was chosen offline is uploaded later', async () => {
  const localKey = await session.photos.importPhoto('file:///cache/0.jpg');
  await session.outbox.enqueueMutation(buildCoverMutation(localKey));

  environment.network.setOnline(true);
  await session.sync.requestSync();
  await session.sender.retryImmediately();

  expect(environment.adapters.fileStore.uploadFile).toHaveBeenCalledTimes(1);
  expect(environment.api.couple.coverPhotoKey).not.toMatch('queued-photos');
});

test("a memory's delete waits for the cover that was chosen from it", async () => {
  await session.outbox.enqueueMutation(buildCoverMutation('photo-key', 'memory-id'));

  await session.outbox.enqueueMutation({
    target: 'memories',
    operation: 'delete',
    recordId: 'memory-id',
    fields: {},
  });

  expect(listSendableEntries(session.outbox.entries)).toMatchObject([{ target: 'couple' }]);
});

test('a refused cover does not block a start date that was changed after it', async () => {
  environment.api.setHandler(`PATCH /couples/${COUPLE.id}`, ({ coverPhotoKey, startDate }) => {
    if (coverPhotoKey) return buildErrorResponse(422, 'invalid_photo_key');
    environment.api.couple.startDate = startDate;
  });
  await session.outbox.enqueueMutation(buildCoverMutation('deleted-key'));
  await session.outbox.enqueueMutation(buildStartDateMutation('2020-02-02', COUPLE.startDate));

  environment.network.setOnline(true);
  await session.sync.requestSync();
  await session.sender.retryImmediately();

  expect(environment.api.couple.startDate).toBe('2020-02-02');
});
