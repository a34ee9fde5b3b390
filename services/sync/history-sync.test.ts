import { waitFor } from '@testing-library/react-native';

import { listKeysByPrefix } from '@/services/platform/storage';
import { buildErrorResponse } from '@/testing/fake-api';
import { TODAY } from '@/testing/fixtures';
import { LongHistory } from '@/testing/long-history';
import { TestEnvironment } from '@/testing/test-environment';

const CACHE_PREFIX = 'cache/ann-id/couple-id/';
const FIRST_DAY = '2026-06-01';

let environment;
let history;

async function listPlanTitles({ cache }) {
  return (await cache.listItems('plans')).map(({ title }) => title).sort();
}

async function listScheduledDates({ cache }) {
  return (await cache.listItems('schedule')).map(({ questionDate }) => questionDate);
}

function getPartialNames({ cache }) {
  return cache.summary.getState().partialNames;
}

function listRequestedCursors() {
  return environment.api.requests
    .filter(({ route }) => route === 'GET /sync')
    .map(({ url }) => new URL(url).searchParams.get('since'));
}

async function editStoredSummary(changes) {
  const store = environment.adapters.keyValueStore;
  const summary = JSON.parse(await store.getItem(`${CACHE_PREFIX}summary`));
  await store.setItem(`${CACHE_PREFIX}summary`, JSON.stringify({ ...summary, ...changes }));
}

beforeEach(() => {
  environment = new TestEnvironment();
  environment.api.couple.createdOn = FIRST_DAY;
  environment.api.addRecord('plans', { id: 'old-id', title: 'Old' });
  environment.api.addRecord('plans', { id: 'recent-id', title: 'Recent' });
});

describe('a new phone', () => {
  beforeEach(() => {
    history = new LongHistory(environment.api, 'plans', ['old-id']);
    history.failLastPage();
  });

  test('holds the newest records as a partial collection', async () => {
    const session = await environment.startCoupleSession();

    expect(await listPlanTitles(session)).toEqual(['Recent']);
    expect(getPartialNames(session)).toContain('plans');
  });

  test('reads the small collections of Home at once', async () => {
    expect(getPartialNames(await environment.startCoupleSession())).not.toContain('anniversaries');
  });

  test("fetches today's question before those of earlier months", async () => {
    const dates = await listScheduledDates(await environment.startCoupleSession());

    expect(dates).toContain(TODAY);
    expect(dates).not.toContain(FIRST_DAY);
  });

  test('is complete after the last page', async () => {
    history.serveLastPage();

    const session = await environment.startCoupleSession();

    expect(await listPlanTitles(session)).toEqual(['Old', 'Recent']);
    expect(await listScheduledDates(session)).toContain(FIRST_DAY);
    expect(getPartialNames(session)).toEqual([]);
  });

  test('resumes after a restart', async () => {
    await (await environment.startCoupleSession()).services.stopServices();
    environment.api.requests.length = 0;
    history.serveLastPage();

    const session = await environment.restoreCoupleSession();

    expect(new Set(listRequestedCursors())).toEqual(new Set(['cursor', 'history-2']));
    expect(await listPlanTitles(session)).toEqual(['Old', 'Recent']);
  });

  test('starts again if a stored page of the history is corrupt', async () => {
    await (await environment.startCoupleSession()).services.stopServices();
    await environment.adapters.keyValueStore.setItem(`${CACHE_PREFIX}second/chunks/plans/0`, '[{');
    history.serveLastPage();

    expect(await listPlanTitles(await environment.restoreCoupleSession())).toEqual([
      'Old',
      'Recent',
    ]);
  });

  test('syncs a new change between two pages', async () => {
    const session = await environment.startCoupleSession();
    await session.cache.updateSummary({ historyCursor: 'history-1' });
    environment.api.requests.length = 0;
    const unsubscribe = session.sync.status.subscribe(() => {
      unsubscribe();
      void session.sync.requestSync();
    });

    await session.sync.requestSync();

    expect(listRequestedCursors().join()).toContain('history-1,cursor,history-2');
  });

  test('stores consecutive pages together', async () => {
    const { cache, sync } = await environment.startCoupleSession();
    await cache.updateSummary({ historyCursor: 'history-1' });
    const storeHistoryPage = jest.spyOn(cache, 'storeHistoryPage');
    history.serveLastPage();

    await sync.requestSync();

    expect(storeHistoryPage).toHaveBeenCalledTimes(1);
  });

  test('keeps the identity of a couple that a page repeats', async () => {
    const { cache, sync } = await environment.startCoupleSession();
    const { couple } = cache.summary.getState();
    history.serveLastPage();

    await sync.requestSync();

    expect(cache.summary.getState().couple).toBe(couple);
  });

  test('drops a record that is deleted between two pages', async () => {
    history.interceptLastPage = () => void environment.api.removeRecord('plans', 'old-id');

    expect(await listPlanTitles(await environment.startCoupleSession())).toEqual(['Recent']);
  });

  test("fetches today's question again after a rollback between two pages", async () => {
    const session = await environment.startCoupleSession();
    history.rollBackAtLastPage();

    await session.sync.requestSync();

    expect(await listScheduledDates(session)).toContain(TODAY);
  });

  test('sends a write that it makes meanwhile only once', async () => {
    const { outbox, sender, sync } = await environment.startCoupleSession();
    const mutation = { target: 'gratitudes', operation: 'create', recordId: 'note-id' };
    await outbox.enqueueMutation({ ...mutation, fields: { text: 'Thanks' } });
    await sender.retryImmediately();
    await sync.requestSync();
    history.serveLastPage();

    await sync.requestSync();

    expect(outbox.entries).toEqual([]);
    expect(environment.api.listRequestBodies('POST /couples/couple-id/gratitudes')).toHaveLength(1);
  });

  test('keeps no selection result of the partial collection', async () => {
    const selections = [{ name: 'plans', kind: 'ids', ids: ['old-id'] }];
    const { cache, sync } = await environment.startCoupleSession();
    await cache.selectItems(selections);
    history.serveLastPage();

    await sync.requestSync();

    expect(await cache.selectItems(selections)).toMatchObject([{ title: 'Old' }]);
  });

  test('keeps no records after an unpairing between two pages', async () => {
    const { sync } = await environment.startCoupleSession();
    history.interceptLastPage = () => {
      environment.api.user.coupleId = null;
      return buildErrorResponse(403, 'not_paired');
    };

    await sync.requestSync();

    const store = environment.adapters.keyValueStore;
    await waitFor(async () => expect(await listKeysByPrefix(store, CACHE_PREFIX)).toEqual([]));
  });

  test('looks for no lost records in a partial cache', async () => {
    const session = await environment.startCoupleSession();
    const compareWithServer = jest.spyOn(session.recovery, 'compareWithServer');

    await session.sync.requestSync();

    expect(compareWithServer).not.toHaveBeenCalled();
  });
});

describe('an upgraded phone', () => {
  beforeEach(async () => {
    await (await environment.startCoupleSession()).services.stopServices();
    await editStoredSummary({ version: 'older' });
    history = new LongHistory(environment.api, 'plans', ['old-id']);
  });

  test('keeps all its records through an interrupted sync and an offline launch', async () => {
    history.failLastPage();
    await (await environment.restoreCoupleSession()).services.stopServices();
    environment.network.setOnline(false);

    const session = await environment.restoreCoupleSession();

    expect(await listPlanTitles(session)).toEqual(['Old', 'Recent']);
    expect(await listScheduledDates(session)).toContain(FIRST_DAY);
    expect(getPartialNames(session)).toEqual([]);
  });

  test('shows a new record before the history has arrived', async () => {
    history.failLastPage();
    environment.api.addRecord('plans', { title: 'New' });

    expect(await listPlanTitles(await environment.restoreCoupleSession())).toContain('New');
  });

  test('keeps no outdated text in storage afterwards', async () => {
    environment.api.addRecord('plans', { id: 'old-id', title: 'Edited' });
    const store = environment.adapters.keyValueStore;

    const session = await environment.restoreCoupleSession();

    expect(await listPlanTitles(session)).toEqual(['Edited', 'Recent']);
    expect(String(await store.multiGet(await store.getAllKeys()))).not.toContain('"Old"');
  });
});
