import { waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { TestEnvironment } from '@/testing/test-environment';

const PLAN_CHUNK_KEY = 'cache/ann-id/couple-id/chunks/plans/0';

let environment;

async function listPlanTitles({ cache }) {
  return (await cache.listItems('plans')).map(({ title }) => title).sort();
}

function overridePage(fields: object) {
  const page = { ...environment.api.buildSyncPage(), ...fields };
  environment.api.setHandler('GET /sync', () => page);
}

beforeEach(() => {
  environment = new TestEnvironment();
  environment.api.addRecord('plans', { id: 'plan-id', title: 'Ramen' });
});

test('synced records are readable after an offline launch', async () => {
  await (await environment.startCoupleSession()).services.stopServices();
  environment.network.setOnline(false);

  expect(await listPlanTitles(await environment.startCoupleSession())).toEqual(['Ramen']);
});

test('a tombstone removes its record', async () => {
  const session = await environment.startCoupleSession();
  environment.api.removeRecord('plans', 'plan-id');

  await session.sync.requestSync();

  expect(await listPlanTitles(session)).toEqual([]);
});

test('a sync publishes a collection and its selection together', async () => {
  const { queries, services, sync } = await environment.startCoupleSession();
  const { queryClient } = services;
  const planQueries = [queries.getCollectionQuery('plans'), queries.getNewestItemsQuery('plans')];
  await Promise.all(planQueries.map((query) => queryClient.prefetchQuery(query)));
  environment.api.addRecord('plans', { title: 'Udon' });

  void sync.requestSync();
  await new Promise((onFirstChange) => queryClient.getQueryCache().subscribe(onFirstChange));

  const planCounts = planQueries.map(({ queryKey }) => queryClient.getQueryData(queryKey).length);
  expect(planCounts).toEqual([2, 2]);
});

test('every page of a sync is stored', async () => {
  environment.api.setHandler('GET /sync', (_body, query) => {
    const page = environment.api.buildSyncPage(query.get('since'));
    return page.isFullSync
      ? { ...page, hasMore: true }
      : { ...page, plans: [{ id: 'other-id', title: 'Udon' }] };
  });

  expect(await listPlanTitles(await environment.startCoupleSession())).toEqual(['Ramen', 'Udon']);
});

test('a full sync drops records that the server no longer has', async () => {
  const session = await environment.startCoupleSession();
  environment.api.setHandler('GET /sync', () => ({
    ...environment.api.buildSyncPage(),
    plans: [],
  }));

  await session.sync.requestSync();

  expect(await listPlanTitles(session)).toEqual([]);
});

test('the cursor does not advance if storing the records fails', async () => {
  const session = await environment.startCoupleSession();
  environment.api.setHandler('GET /sync', () => ({
    ...environment.api.buildSyncPage('cursor'),
    cursor: 'next',
  }));
  jest
    .spyOn(environment.adapters.keyValueStore, 'setItem')
    .mockRejectedValueOnce(new Error('Disk is full'));

  await session.sync.requestSync();

  expect(session.cache.getCursor()).toBe('cursor');
});

test('an unreadable chunk causes a full sync and leaves the outbox intact', async () => {
  environment.api.setHandler('POST /couples/couple-id/songs', () =>
    buildErrorResponse(503, 'service_unavailable'),
  );
  const firstSession = await environment.startCoupleSession();
  await firstSession.outbox.enqueueMutation({
    target: 'songs',
    operation: 'create',
    recordId: 'song-id',
    fields: {},
  });
  await firstSession.services.stopServices();
  environment.adapters.keyValueStore.items.set(PLAN_CHUNK_KEY, '[{"id":');

  const session = await environment.startCoupleSession();

  await waitFor(async () => expect(await listPlanTitles(session)).toEqual(['Ramen']));
  expect(session.outbox.entries).toMatchObject([{ recordId: 'song-id' }]);
});

test('an entry that is acknowledged during a sync outlives that sync', async () => {
  const { outbox, sender, sync } = await environment.startCoupleSession();
  await sender.stopSending();
  await outbox.enqueueMutation({
    target: 'songs',
    operation: 'create',
    recordId: 'id',
    fields: {},
  });
  environment.api.setHandler('GET /sync', async () => {
    await outbox.updateEntry(outbox.entries[0].id, { status: 'acknowledged' });
    return environment.api.buildSyncPage('cursor');
  });

  await sync.requestSync();

  expect(outbox.entries).toMatchObject([{ status: 'acknowledged' }]);
});

test("another couple's page is not stored", async () => {
  const session = await environment.startCoupleSession();
  const setItem = jest.spyOn(environment.adapters.keyValueStore, 'setItem');
  overridePage({ coupleId: 'other-id', plans: [{ id: 'other-plan-id', title: 'Udon' }] });
  environment.api.user.coupleId = null;

  await session.sync.requestSync();

  expect(setItem).not.toHaveBeenCalledWith(expect.anything(), expect.stringContaining('Udon'));
});

test.each([
  ['lacks a collection', { anniversaries: undefined }],
  ['has an unknown collection', { pets: [{ id: 'pet-id' }] }],
  ['has an unknown tombstone', { tombstones: [{ collection: 'pets', id: 'plan-id' }] }],
])('a page that %s is stored', async (_name, fields) => {
  overridePage(fields);

  expect(await listPlanTitles(await environment.startCoupleSession())).toEqual(['Ramen']);
});

test.each([
  ['the same version', {}, 'cursor'],
  ['another version', { version: 'other' }, null],
])('a cache of %s, changed by %j, has the cursor %j', async (_name, changes, expectedCursor) => {
  const { cache, services } = await environment.startCoupleSession();
  await services.stopServices();
  await cache.updateSummary(changes);
  environment.network.setOnline(false);

  expect((await environment.startCoupleSession()).cache.getCursor()).toBe(expectedCursor);
});

test('a signal of an unknown kind is listed as a known one', async () => {
  environment.api.addRecord('signals', { kind: 'hug' });

  const { cache } = await environment.startCoupleSession();

  expect(await cache.listItems('signals')).toMatchObject([{ kind: 'thinking' }]);
});

test('the schedule is not requested again while it is complete', async () => {
  const session = await environment.startCoupleSession();

  await session.sync.requestSync();

  expect(environment.api.listRequestBodies('GET /daily-questions')).toHaveLength(1);
});

test("the schedule is requested again when the creating partner's time zone changes", async () => {
  const session = await environment.startCoupleSession();
  environment.api.user.timeZone = 'Europe/Berlin';

  await session.sync.requestSync();

  expect(environment.api.listRequestBodies('GET /daily-questions')).toHaveLength(2);
});
