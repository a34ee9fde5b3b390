import { waitFor } from '@testing-library/react-native';

import { createDeferred } from '@/testing/deferred';
import { API_HEADERS, buildErrorResponse, buildUploadResponse } from '@/testing/fake-api';
import { TestEnvironment } from '@/testing/test-environment';

import { MAX_CONCURRENT_WRITES } from './outbox-sender';

const CREATE_PLAN = 'POST /couples/couple-id/plans';
const CREATE_CARD = 'POST /couples/couple-id/vision-cards';

let environment;
let session;

async function enqueueOffline(...mutations) {
  environment.network.setOnline(false);
  for (const mutation of mutations) {
    await session.outbox.enqueueMutation({
      target: 'plans',
      operation: 'create',
      recordId: 'plan-id',
      fields: {},
      ...mutation,
    });
  }
}

async function attemptSending(attemptCount = 1) {
  environment.network.setOnline(true);
  for (let attempt = 0; attempt < attemptCount; attempt++) await session.sender.retryImmediately();
}

async function buildCardMutation() {
  const imageKey = await session.photos.importPhoto('file:///cache/photo.jpg');
  return { target: 'visionCards', recordId: 'card-id', fields: { imageKey } };
}

beforeEach(async () => {
  environment = new TestEnvironment();
  session = await environment.startCoupleSession();
});

test.each([401, 408, 429, 500, 503])(
  'status %i is retried with the same Idempotency-Key',
  async (status) => {
    environment.api.setHandler(
      CREATE_PLAN,
      () => new Response('', { status, headers: API_HEADERS }),
    );
    await enqueueOffline({});

    await attemptSending(2);

    const requests = environment.api.requests.filter(({ route }) => route === CREATE_PLAN);
    expect(requests.map(({ headers }) => headers.get('Idempotency-Key'))).toEqual([
      'plan-id',
      'plan-id',
    ]);
  },
);

test.each([
  [422, 'invalid_request', 1],
  [500, 'internal_error', 5],
])('status %i %s fails the entry after %i attempts', async (status, errorCode, attemptCount) => {
  environment.api.setHandler(CREATE_PLAN, () => buildErrorResponse(status, errorCode));
  await enqueueOffline({ fields: { title: 'Ramen' } });

  await attemptSending(attemptCount);

  expect(session.outbox.entries).toMatchObject([
    { status: 'failed', errorCode, fields: { title: 'Ramen' } },
  ]);
});

test.each([
  [500, 'internal_error', ['delete']],
  [422, 'invalid_request', []],
])(
  'deleting a create that failed with %i %s queues %j',
  async (status, errorCode, expectedOperations) => {
    environment.api.setHandler(CREATE_PLAN, () => buildErrorResponse(status, errorCode));
    await enqueueOffline({});
    await attemptSending(5);

    await enqueueOffline({ operation: 'delete' });

    expect(session.outbox.entries.map(({ operation }) => operation)).toEqual(expectedOperations);
  },
);

test('an answer waits for the entry of its custom question', async () => {
  environment.api.setHandler('POST /couples/couple-id/custom-questions', () =>
    buildErrorResponse(503, 'service_unavailable'),
  );
  await enqueueOffline(
    { target: 'customQuestions', recordId: 'question-id' },
    { target: 'answers', recordId: 'answer-id', fields: { questionId: 'question-id' } },
  );

  await attemptSending();

  expect(environment.api.listRecords('answers')).toEqual([]);
});

test('deleting a record that the partner already deleted succeeds', async () => {
  await enqueueOffline({ operation: 'delete' });

  await attemptSending();

  await waitFor(() => expect(session.outbox.entries).toEqual([]));
});

test('an acknowledged entry stays until a later sync succeeds', async () => {
  environment.api.setHandler('GET /sync', () => buildErrorResponse(503, 'service_unavailable'));
  await enqueueOffline({});

  await attemptSending();
  await session.sync.requestSync();

  expect(session.outbox.entries).toMatchObject([{ status: 'acknowledged' }]);
});

test('an acknowledgement is published before its entry is removed', async () => {
  await enqueueOffline({});
  const publishedStatuses = [];
  session.outbox.state.subscribe(({ entries }) => publishedStatuses.push(entries[0]?.status));

  await attemptSending();

  await waitFor(() => expect(session.outbox.entries).toEqual([]));
  expect(publishedStatuses).toContain('acknowledged');
});

test('an acknowledgement is published while its sync is stalled', async () => {
  const syncPage = createDeferred();
  environment.api.setHandler('GET /sync', () => syncPage.promise);
  await enqueueOffline({});

  await attemptSending();

  await waitFor(
    () =>
      expect(session.outbox.state.getState().entries).toMatchObject([{ status: 'acknowledged' }]),
    // Shorter than the request timeout, which would end the sync.
    { timeout: 5000 },
  );
  syncPage.resolve(environment.api.buildSyncPage('cursor'));
});

test('a slow photo delays no other record', async () => {
  environment.adapters.fileStore.uploadFile.mockImplementation(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await enqueueOffline(await buildCardMutation(), {});

  environment.network.setOnline(true);

  await waitFor(() => expect(environment.api.listRecords('plans')).toHaveLength(1));
});

test("a record is sent with the server's key of its photo", async () => {
  environment.adapters.fileStore.uploadFile.mockResolvedValue(
    buildUploadResponse(201, { key: 'server-key' }),
  );
  await enqueueOffline(await buildCardMutation());

  await attemptSending();

  expect(environment.api.listRequestBodies(CREATE_CARD)).toMatchObject([
    { imageKey: 'server-key' },
  ]);
});

test('a photo whose upload has expired is uploaded again', async () => {
  environment.api.setHandler(
    CREATE_CARD,
    jest.fn().mockReturnValueOnce(buildErrorResponse(422, 'invalid_photo_key')),
  );
  await enqueueOffline(await buildCardMutation());

  await attemptSending(2);

  expect(environment.adapters.fileStore.uploadFile).toHaveBeenCalledTimes(2);
});

test('a queued photo file is deleted once its record has synced', async () => {
  await enqueueOffline(await buildCardMutation());

  await attemptSending();

  await waitFor(() => expect(environment.adapters.fileStore.paths.size).toBe(0));
});

test('a reflection that is taken back during an outage is not shared afterwards', async () => {
  const route = 'PATCH /couples/couple-id/reflections/reflection-id';
  const mutation = { target: 'reflections', operation: 'update', recordId: 'reflection-id' };
  environment.api.setHandler(route, () => new Response('', { status: 503 }));
  await enqueueOffline({ ...mutation, fields: { shared: true } });
  await attemptSending();
  await enqueueOffline({ ...mutation, fields: { shared: false } });
  const appliedBodies = [];
  environment.api.setHandler(route, (body) => void appliedBodies.push(body));

  await attemptSending();

  expect(appliedBodies).toEqual([{ shared: false }, { shared: false }]);
});

test.each([
  ['a scheduled question whose day has not started', 'question-2027-01-09', 'queued'],
  ['a deleted custom question', 'custom-id', 'failed'],
])('a refused answer to %s (%s) is %s', async (_name, questionId, status) => {
  environment.api.setHandler('POST /couples/couple-id/answers', () =>
    buildErrorResponse(422, 'question_unavailable'),
  );
  await enqueueOffline({ target: 'answers', fields: { questionId, questionDate: '2027-01-09' } });

  await attemptSending();

  expect(session.outbox.entries).toMatchObject([{ status }]);
});

test('a backlog of entries with one parent does not sync after each', async () => {
  await enqueueOffline(
    ...Array.from({ length: 100 }, (_, index) => ({
      target: 'planSteps',
      recordId: `step-${index}`,
      fields: { planId: 'plan-id' },
    })),
  );
  const requestSync = jest.spyOn(session.sync, 'requestSync');

  await attemptSending();

  expect(environment.api.listRecords('planSteps')).toHaveLength(100);
  expect(requestSync.mock.calls.length).toBeLessThan(25);
});

test("the partner's change arrives while a write is stalled", async () => {
  const response = createDeferred();
  environment.api.setHandler(CREATE_PLAN, () => response.promise);
  await session.outbox.enqueueMutation({
    target: 'plans',
    operation: 'create',
    recordId: 'plan-id',
    fields: {},
  });
  environment.api.addRecord('gratitudes', { text: 'For the tea' });

  environment.network.emitEvent();

  await waitFor(async () => expect(await session.cache.listItems('gratitudes')).toHaveLength(1), {
    timeout: 5000,
  });
  response.resolve();
});

describe('with a backlog', () => {
  beforeEach(() =>
    enqueueOffline(...Array.from({ length: 100 }, (_, index) => ({ recordId: `plan-${index}` }))),
  );

  test('every entry is sent', async () => {
    await attemptSending();

    expect(environment.api.listRecords('plans')).toHaveLength(100);
  });

  test('screens are not updated for each entry', async () => {
    const listener = jest.fn();
    session.outbox.state.subscribe(listener);

    await attemptSending();

    expect(listener.mock.calls.length).toBeLessThan(25);
  });

  test('the socket event of each write does not start a sync', async () => {
    environment.api.setHandler(CREATE_PLAN, () => void environment.network.emitEvent());
    const requestSync = jest.spyOn(session.sync, 'requestSync');

    await attemptSending();

    expect(requestSync.mock.calls.length).toBeLessThan(25);
  });

  describe('and a slow server', () => {
    let responseResolvers;

    beforeEach(async () => {
      responseResolvers = [];
      environment.api.setHandler(
        CREATE_PLAN,
        () => new Promise((resolve) => responseResolvers.push(resolve)),
      );
      environment.network.setOnline(true);
      await waitFor(() =>
        expect(responseResolvers.length).toBeGreaterThanOrEqual(MAX_CONCURRENT_WRITES),
      );
    });

    test('the number of concurrent writes is bounded', () => {
      expect(responseResolvers).toHaveLength(MAX_CONCURRENT_WRITES);
    });

    test('a new save takes the next free slot', async () => {
      await session.outbox.enqueueMutation({
        target: 'plans',
        operation: 'create',
        recordId: 'new-id',
        fields: {},
      });

      responseResolvers[0]();

      await waitFor(() =>
        expect(environment.api.listRequestBodies(CREATE_PLAN).at(-1).id).toBe('new-id'),
      );
    });
  });
});
