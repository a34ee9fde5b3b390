import { waitFor } from '@testing-library/react-native';

import { deleteWorkOfPurgedCouples } from '@/services/session/unsent-work';
import { API_HEADERS, FakeApi } from '@/testing/fake-api';
import { BEN, COUPLE_ID, NOW } from '@/testing/fixtures';
import { LongHistory } from '@/testing/long-history';
import { TestEnvironment } from '@/testing/test-environment';

const NOTE = { id: 'note-id', text: 'Thanks for the tea', createdAt: '2027-01-06T09:00:00Z' };

let environment;
let session;
/** The server after the restore. It starts with the same couple and no records. */
let restoredApi;

const readStorage = () => [...environment.adapters.keyValueStore.items.values()].join();
const listLostIds = () => session.recovery.state.getState().changes.map(({ id }) => id);

async function endSession(reason?: string) {
  await session.sync.requestSync();
  environment.api.interceptRequest = () =>
    Response.json({ code: 'invalid_session', reason }, { status: 401, headers: API_HEADERS });
  await session.sync.requestSync();
  await waitFor(() => expect(environment.adapters.fileStore.clearCaches).toHaveBeenCalled());
}

async function syncCouple() {
  const { account } = session.services.session.state.getState();
  session = { services: session.services, account, ...account.state.getState().coupleSession };
  await session.sync?.requestSync();
}

function switchToRestoredApi() {
  environment.api.handleRequest = (request) => restoredApi.handleRequest(request);
}

async function restoreAndSignIn() {
  await endSession('server_restored');
  switchToRestoredApi();
  await session.services.session.signIn({ email: restoredApi.user.email, code: '123456' });
  await syncCouple();
}

async function sendAgain() {
  await session.recovery.sendChanges();
  await session.sender.retryImmediately();
  await session.sync.requestSync();
}

function deletePurgedWork() {
  const { api, state } = session.account;
  return deleteWorkOfPurgedCouples(environment.adapters, api, state.getState().user);
}

async function pairAgain() {
  restoredApi.user.coupleId = restoredApi.couple.id = 'new-couple-id';
  await session.account.reloadUser();
  await syncCouple();
}

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.user.pairingCount = 1;
  environment.api.addRecord('gratitudes', NOTE);
  session = await environment.startCoupleSession();
  restoredApi = new FakeApi();
  restoredApi.setHandler('GET /sync', (_body, query) => {
    const page = restoredApi.buildSyncPage();
    const since = query.get('since');
    const cursor = 'restored-cursor';
    if (page instanceof Response) return page;
    return { ...page, cursor, isFullSync: since !== cursor, isRolledBack: since === 'cursor' };
  });
});

test('an offer is suspended until a later full sync has its history', async () => {
  await restoreAndSignIn();
  const history = new LongHistory(restoredApi, 'gratitudes', []);
  history.failLastPage();
  await session.cache.updateSummary({ cursor: null });

  await session.sync.requestSync();
  expect(listLostIds()).toEqual([]);

  history.serveLastPage();
  await session.sync.requestSync();
  expect(listLostIds()).toEqual([NOTE.id]);
});

test('nothing is sent before the user chooses to', async () => {
  await restoreAndSignIn();
  await session.sender.retryImmediately();

  expect(listLostIds()).toEqual([NOTE.id]);
  expect(restoredApi.listRecords('gratitudes')).toEqual([]);
});

test('a lost record is sent once, with its id and creation time', async () => {
  await restoreAndSignIn();

  await Promise.all([sendAgain(), sendAgain()]);

  expect(restoredApi.listRequestBodies(`POST /couples/${COUPLE_ID}/gratitudes`)).toEqual([NOTE]);
});

test("the sign-out keeps none of the partner's records", async () => {
  environment.api.addRecord('gratitudes', { text: 'From Ben' }, BEN);

  await endSession('server_restored');

  expect(readStorage()).not.toContain('From Ben');
});

test('a revoked session keeps no records', async () => {
  await endSession();

  expect(readStorage()).not.toContain(NOTE.text);
});

test('a rollback without a sign-out leads to the same offer', async () => {
  switchToRestoredApi();

  await session.sync.requestSync();

  expect(listLostIds()).toEqual([NOTE.id]);
});

test('the offer survives a restart', async () => {
  await restoreAndSignIn();
  await session.services.stopServices();

  session = await environment.restoreCoupleSession();

  expect(listLostIds()).toEqual([NOTE.id]);
});

test('a phone that last synced before the backup offers no older version', async () => {
  restoredApi = new FakeApi();
  restoredApi.addRecord('gratitudes', { ...NOTE, text: 'Edited on another phone' });

  await restoreAndSignIn();

  expect(listLostIds()).toEqual([]);
});

test('discarding removes the records from the phone', async () => {
  await restoreAndSignIn();

  await session.recovery.discardChanges(session.recovery.state.getState().changes);

  expect(readStorage()).not.toContain(NOTE.text);
});

test('another account on the same phone is offered nothing', async () => {
  Object.assign(restoredApi.user, { id: 'eve-id', email: 'eve@example.com' });

  await restoreAndSignIn();

  expect(listLostIds()).toEqual([]);
});

test('a deletion that the server lost is repeated, so that no second phone undoes it', async () => {
  environment.api.removeRecord('gratitudes', NOTE.id);

  await restoreAndSignIn();
  await session.sender.retryImmediately();

  const route = `DELETE /couples/${COUPLE_ID}/gratitudes/${NOTE.id}`;
  expect(restoredApi.listRequestBodies(route)).toHaveLength(1);
});

describe('with an unsent change to the lost record', () => {
  async function enqueueChange(operation: string, fields: object) {
    await session.sender.stopSending();
    const mutation = { target: 'gratitudes', recordId: NOTE.id, baseRecord: NOTE };
    await session.outbox.enqueueMutation({ ...mutation, operation, fields });
  }

  test('a deleted record is not offered', async () => {
    await enqueueChange('delete', {});

    await restoreAndSignIn();

    expect(listLostIds()).toEqual([]);
  });

  test('an edited record is sent with the edit', async () => {
    await enqueueChange('update', { text: 'Edited' });
    await restoreAndSignIn();
    await session.sender.retryImmediately();

    await sendAgain();

    expect(restoredApi.listRecords('gratitudes')).toMatchObject([{ text: 'Edited' }]);
    expect(session.outbox.entries).toEqual([]);
  });
});

describe("a reply to the partner's lost answer", () => {
  const answer = { id: 'answer-id', text: 'Tea', revealedAt: NOW };

  beforeEach(async () => {
    environment.api.addRecord('answers', answer, BEN);
    environment.api.addRecord('comments', {
      targetCollection: 'answers',
      targetId: answer.id,
      text: 'Me too',
    });
    await restoreAndSignIn();
    await sendAgain();
  });

  test('waits while the answer is missing', () => {
    expect(session.recovery.state.getState().changes).toMatchObject([{ blocker: 'missingParent' }]);
  });

  test('is sent when the answer is back', async () => {
    restoredApi.addRecord('answers', answer, BEN);

    await session.sync.requestSync();
    await session.sender.retryImmediately();

    expect(restoredApi.listRecords('comments')).toMatchObject([{ text: 'Me too' }]);
  });
});

describe('an account that is newer than the backup', () => {
  beforeEach(async () => {
    await session.sender.stopSending();
    const imageKey = await session.photos.importPhoto('file:///photo.jpg');
    const mutation = { target: 'visionCards', operation: 'create', recordId: 'card-id' };
    await session.outbox.enqueueMutation({ ...mutation, fields: { caption: 'Kyoto', imageKey } });
    await session.drafts.saveDraft('gratitude', 'Half a thought');
    Object.assign(restoredApi.user, { id: 'new-ann-id', coupleId: null });
    await restoreAndSignIn();
  });

  test('sends its unsent record and photo to the new couple', async () => {
    await pairAgain();

    await sendAgain();

    expect(restoredApi.listRecords('visionCards')).toMatchObject([
      { caption: 'Kyoto', imageKey: expect.any(String) },
    ]);
  });

  test('keeps its drafts', async () => {
    await pairAgain();

    expect(session.drafts.getDraft('gratitude')).toBe('Half a thought');
  });

  test('leaves nothing on the phone when it is deleted', async () => {
    restoredApi.setHandler('DELETE /me', () => undefined);

    await session.services.session.deleteAccount(session.account);

    expect(readStorage()).not.toMatch(/Kyoto|Thanks|Half/);
  });
});

test('a rollback to before the pairing keeps the records for the next couple', async () => {
  Object.assign(restoredApi.user, { coupleId: null, pairingCount: 0 });
  switchToRestoredApi();
  await session.account.reloadUser();
  await deletePurgedWork();

  await pairAgain();

  expect(listLostIds()).toEqual([NOTE.id]);
});

describe('a user who unpairs instead of continuing', () => {
  beforeEach(async () => {
    restoredApi.user.restoreStatus = 'unconfirmed';
    await restoreAndSignIn();
    await deletePurgedWork();
    Object.assign(restoredApi.user, { coupleId: null, restoreStatus: null });
    await session.account.reloadUser();
  });

  test('is not offered the records in another couple', async () => {
    await pairAgain();

    expect(listLostIds()).toEqual([]);
  });

  test('loses the records when the couple is purged', async () => {
    await deletePurgedWork();

    expect(readStorage()).not.toContain(NOTE.text);
  });
});
