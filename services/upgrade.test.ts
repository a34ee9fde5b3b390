/** Opens the storage of release 0.1.0 with the current code. */
import { findOperation, listUnknownFields } from '@/testing/openapi';
import {
  createUpgradedEnvironment,
  ESTABLISHED_COUPLE,
  listLocalRecords,
  NEW_COUPLE,
} from '@/testing/release-storage';

import { getEntryText } from './outbox/outbox-entry';
import { readUnsentTexts } from './session/unsent-work';
import { COLLECTIONS } from './sync/collections';

let environment;
let session;

async function launchApp(fixture) {
  environment = createUpgradedEnvironment(fixture);
  session = await environment.restoreCoupleSession();
}

async function sendOutbox() {
  environment.network.setOnline(true);
  await session.sync.requestSync();
  await session.sender.retryImmediately();
}

async function listValues(name: string, fieldName: string) {
  return (await listLocalRecords(session, name)).map((record) => record[fieldName]).sort();
}

function listWrites() {
  return environment.api.requests.filter(({ route }) => route.includes('/couples/'));
}

function readTexts() {
  return readUnsentTexts(environment.adapters.keyValueStore, session.scope);
}

describe('an established couple', () => {
  beforeEach(() => launchApp(ESTABLISHED_COUPLE));

  test('the session is kept', () => {
    expect(session.account.credentials.token).toBe('release-token');
  });

  test('the preferences are kept', () => {
    expect(session.services.preferences.state.getState()).toMatchObject({
      colorScheme: 'dark',
      paletteId: 'meadow',
      appLockTimeoutMs: 300_000,
    });
  });

  test.each([
    ['anniversaries', 'title', ['Edited anniversary', 'Queued anniversary']],
    [
      'comments',
      'text',
      ['Acknowledged reply', 'Edited reply', 'Failed reply', 'Partner reply', 'Queued reply'],
    ],
    ['reactions', 'kind', ['laugh', 'love', 'wow']],
    [
      'answers',
      'text',
      [
        'Answer withdrawn too late',
        'Edited answer',
        'Locked own answer',
        'Queued answer',
        'Queued custom answer',
        'Revealed own answer',
        'Revealed partner answer',
        'Second partner answer',
        'Third partner answer',
        null,
        null,
        null,
      ],
    ],
    ['checkIns', 'note', ['Edited check-in', 'Queued check-in']],
    ['contributions', 'amount', ['25.5', '350']],
    ['customQuestions', 'text', ['Answered question?', 'Queued question?', 'Synced question?']],
    [
      'gratitudes',
      'text',
      ['Acknowledged gratitude', 'Edited gratitude', 'Queued gratitude', 'Unconfirmed gratitude'],
    ],
    [
      'memories',
      'title',
      [
        'Edited memory',
        'Opened capsule',
        'Queued capsule',
        'Queued memory',
        'Refused capsule',
        'Synced capsule',
      ],
    ],
    ['plans', 'title', ['Edited plan', 'Queued plan', 'Refused plan edit']],
    ['reflections', 'text', ['Edited reflection', 'Queued reflection']],
    ['reflections', 'shared', [false, false]],
    ['signals', 'pattern', [[300, 600]]],
    ['songs', 'title', ['Edited song', 'Queued song']],
    ['visionCards', 'caption', ['Edited card', 'Queued card']],
    ['wishItems', 'currency', ['EUR', 'EUR']],
    ['wishItems', 'price', ['45.5', '89.99']],
  ])('%s keep their %s offline', async (name, fieldName, expectedValues) => {
    expect(await listValues(name, fieldName)).toEqual(expectedValues);
  });

  test('the cached fund is readable offline', async () => {
    expect(await session.cache.listItems('funds')).toMatchObject([
      { id: session.scope.coupleId, goalName: 'Synced goal', currency: 'EUR' },
    ]);
  });

  test('failed entries keep their text and reason', () => {
    const failedEntries = session.outbox.entries.filter(({ status }) => status === 'failed');

    expect(failedEntries.map((entry) => [getEntryText(entry), entry.errorCode])).toEqual([
      ['Refused answer edit', 'answer_locked'],
      ['', 'answer_locked'],
      ['Refused plan edit', 'not_found'],
      ['Refused rewording?', 'question_locked'],
      ['Refused capsule\nRefused capsule note', 'invalid_open_date'],
      ['Failed reply', 'internal_error'],
      ['Edited question?', 'question_locked'],
    ]);
  });

  test('the text of every draft can be copied', async () => {
    const storedTexts = JSON.stringify(ESTABLISHED_COUPLE).match(/Draft [\w -]+/g);

    expect(
      (await readTexts())
        .join('\n')
        .match(/Draft [\w -]+/g)
        .sort(),
    ).toEqual(storedTexts.sort());
  });

  test('every queued photo is kept', () => {
    expect([...environment.adapters.fileStore.paths]).toEqual(ESTABLISHED_COUPLE.filePaths);
  });

  test('no record has hidden text', async () => {
    const records = await Promise.all(COLLECTIONS.map((name) => listLocalRecords(session, name)));

    expect(JSON.stringify(records)).not.toContain('HIDDEN');
  });

  test('the queued capsule has no photo to show', async () => {
    expect(await listLocalRecords(session, 'memories')).toContainEqual(
      expect.objectContaining({ title: 'Queued capsule', isSealed: true, photoKeys: [] }),
    );
  });

  test('hidden text cannot be copied', async () => {
    expect((await readTexts()).join()).not.toContain('HIDDEN');
  });

  describe('once online', () => {
    let queuedCount;

    beforeEach(async () => {
      // A reminder follows an edit of its answer, which must therefore succeed.
      for (const answer of await session.cache.listItems('answers')) {
        environment.api.addRecord('answers', answer);
      }
      // The server has what it acknowledged. A missing write would be sent again.
      for (const { status, target, recordId, fields } of session.outbox.entries) {
        if (status === 'acknowledged')
          environment.api.addRecord(target, { ...fields, id: recordId });
      }
      queuedCount = session.outbox.entries.filter(({ status }) => status === 'queued').length;
      await sendOutbox();
    });

    test('the first sync is a full one', () => {
      const { url } = environment.api.requests.find(({ route }) => route === 'GET /sync');

      expect(url).not.toContain('since');
    });

    test('each queued entry is sent once', () => {
      expect([queuedCount, listWrites().length]).toEqual([49, 49]);
    });

    test('each write has a route and fields that the API knows', () => {
      const invalidWrites = listWrites().filter(({ route, body }) => {
        const [method, path] = route.split(' ');
        return !findOperation(method, path) || listUnknownFields(method, path, body).length > 0;
      });

      expect(invalidWrites).toEqual([]);
    });

    test('a seen reveal and the opened capsules are marked as seen', () => {
      const seenWrites = listWrites().filter(({ route }) => route.endsWith('/seen'));

      expect(new Set(seenWrites.map(({ body }) => body))).toEqual(
        new Set([
          { collection: 'answers', recordIds: ['781b3fec-ac3c-4eb3-b1e5-44382e1451d9'] },
          { collection: 'memories', recordIds: ['631fcd13-866e-4a1f-9704-cc5063143f75'] },
        ]),
      );
    });

    test('the queued capsule is sent with its contents', () => {
      const { body } = listWrites().find((write) => write.body?.title === 'Queued capsule');

      expect(body).toMatchObject({
        note: 'HIDDEN queued capsule note',
        photoKeys: [expect.not.stringContaining('queued-photos')],
      });
    });

    test('only the photos that the release had not uploaded are uploaded', () => {
      expect(environment.adapters.fileStore.uploadFile).toHaveBeenCalledTimes(4);
    });

    test('an earlier sign-out is completed', () => {
      const { headers } = environment.api.requests.find(
        ({ route }) => route === 'POST /auth/logout',
      );

      expect(headers.get('Authorization')).toBe('Bearer signed-out-token');
    });
  });
});

describe('a new couple', () => {
  beforeEach(() => launchApp(NEW_COUPLE));

  test('app lock stays on', () => {
    expect(session.services.preferences.state.getState().isAppLockEnabled).toBe(true);
  });

  test('the queued fund reaches the server with its edit', async () => {
    await sendOutbox();

    expect(environment.api.listRecords('funds')).toMatchObject([
      { goalName: 'Queued goal', goalAmount: '600000', currency: 'JPY' },
    ]);
  });

  test.each([
    ['contributions', { amount: '15000' }],
    ['wishItems', { price: '12000', currency: 'JPY' }],
  ])('%s reach the server with %j', async (name, expectedFields) => {
    await sendOutbox();

    expect(environment.api.listRecords(name)).toMatchObject([expectedFields]);
  });
});
