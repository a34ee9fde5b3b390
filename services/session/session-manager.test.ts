import { waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { TestEnvironment } from '@/testing/test-environment';

const PLAN_MUTATION = {
  target: 'plans',
  operation: 'create',
  recordId: 'plan-id',
  fields: { title: 'Unsent' },
};
const CODE_SIGN_IN = { email: 'ann@example.com', code: '123456' };

let environment;
let session;
let manager;

function dumpStorage() {
  return JSON.stringify([...environment.adapters.keyValueStore.items]);
}

function getCoupleSession() {
  return manager.state.getState().account.state.getState().coupleSession;
}

async function signOutWithQueuedWrite() {
  environment.network.setOnline(false);
  await session.outbox.enqueueMutation(PLAN_MUTATION);
  await session.drafts.saveDraft('answer', 'Draft');
  await manager.signOut();
  environment.network.setOnline(true);
}

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.addRecord('gratitudes', { id: 'gratitude-id', text: 'Synced text' });
  session = await environment.startCoupleSession();
  manager = session.services.session;
});

test('the token is kept out of ordinary storage', async () => {
  await manager.signIn(CODE_SIGN_IN);

  expect(dumpStorage()).not.toContain('token-ann-id');
});

test('signing out clears the cache', async () => {
  expect(dumpStorage()).toContain('Synced text');

  await manager.signOut();

  expect(dumpStorage()).not.toContain('Synced text');
});

test('a sync response that arrives after sign-out is discarded', async () => {
  let sendResponse;
  environment.api.setHandler('GET /sync', () => new Promise((resolve) => (sendResponse = resolve)));
  const sync = session.sync.requestSync();
  await waitFor(() => expect(sendResponse).toBeDefined());

  await manager.signOut();
  sendResponse(environment.api.buildSyncPage());
  await sync;

  expect(dumpStorage()).not.toContain('Synced text');
});

test('an offline sign-out revokes the session after reconnecting', async () => {
  await signOutWithQueuedWrite();

  await waitFor(() =>
    expect(environment.api.listRequestBodies('POST /auth/logout')).not.toEqual([]),
  );
});

test('a revoked session signs out', async () => {
  environment.api.setHandler('GET /sync', () => buildErrorResponse(401, 'invalid_session'));

  await session.sync.requestSync();

  await waitFor(() => expect(manager.state.getState().wasRevoked).toBe(true));
});

test('an account that was deleted on another phone leaves no unsent work', async () => {
  await session.drafts.saveDraft('answer', 'Draft');
  environment.api.setHandler('GET /sync', () => buildErrorResponse(401, 'account_deleted'));

  await session.sync.requestSync();

  await waitFor(() => expect(dumpStorage()).not.toContain('Draft'));
});

test.each([401, 403])("a proxy's bare %i keeps the cache", async (status) => {
  environment.api.setHandler('GET /sync', () => new Response('Denied', { status }));

  await session.sync.requestSync();
  await session.account.reloadUser();

  expect(dumpStorage()).toContain('Synced text');
});

test('a queued write is sent when the same user signs in again', async () => {
  await signOutWithQueuedWrite();

  await manager.signIn(CODE_SIGN_IN);

  await waitFor(() =>
    expect(environment.api.listRecords('plans')).toMatchObject([{ title: 'Unsent' }]),
  );
});

test("a second account sees none of the first one's records or unsent work", async () => {
  await signOutWithQueuedWrite();
  environment.api.user.id = 'eve-id';
  environment.api.setHandler('GET /sync', () => buildErrorResponse(503, 'service_unavailable'));

  await manager.signIn(CODE_SIGN_IN);

  const { cache, outbox, drafts } = getCoupleSession();
  expect([await cache.listItems('gratitudes'), outbox.entries, drafts.getDraft('answer')]).toEqual([
    [],
    [],
    '',
  ]);
});

test('a not_paired response clears the cache', async () => {
  environment.api.user.coupleId = null;

  await session.sync.requestSync();

  await waitFor(() => expect(dumpStorage()).not.toContain('Synced text'));
});

test("a write queued for one couple never reaches the user's next couple", async () => {
  environment.api.setHandler('POST /couples/couple-id/plans', () =>
    buildErrorResponse(403, 'not_member'),
  );
  environment.network.setOnline(false);
  await session.outbox.enqueueMutation(PLAN_MUTATION);
  environment.api.user.coupleId = environment.api.couple.id = 'next-couple-id';

  environment.network.setOnline(true);
  await waitFor(() => expect(getCoupleSession().scope.coupleId).toBe('next-couple-id'));
  await getCoupleSession().sender.retryImmediately();

  expect(environment.api.listRecords('plans')).toEqual([]);
});
