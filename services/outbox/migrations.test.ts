import { SCOPE } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

import { DraftStore } from './draft-store';
import { FORMAT_VERSION, migrateEntry } from './migrations';

const DRAFT_PREFIX = 'drafts/ann-id/couple-id/';

let environment;
let store;

async function loadDrafts() {
  const drafts = new DraftStore(store, SCOPE);
  await drafts.loadDrafts();
  return drafts;
}

beforeEach(() => {
  environment = new TestEnvironment();
  store = environment.adapters.keyValueStore;
});

test.each(['Edited', ''])('a migrated draft that is saved as %j stays so', async (text) => {
  await store.setItem(`${DRAFT_PREFIX}gratitude`, 'Released');

  await (await loadDrafts()).saveDraft('gratitude', text);

  expect((await loadDrafts()).getDraft('gratitude')).toBe(text);
});

test('a saved draft wins over the old one that an interruption left', async () => {
  await (await loadDrafts()).saveDraft('gratitude', 'Edited');
  await store.setItem(`${DRAFT_PREFIX}gratitude`, 'Released');

  expect((await loadDrafts()).getDraft('gratitude')).toBe('Edited');
});

describe.each([
  [
    'an entry',
    'outbox/ann-id/couple-id/entry-id',
    JSON.stringify({ formatVersion: FORMAT_VERSION + 1, sequence: 1, status: 'queued' }),
  ],
  ['a draft', `${DRAFT_PREFIX}v${FORMAT_VERSION + 1}/gratitude`, 'Newer'],
])('%s of a newer format', (_name, storageKey, storedValue) => {
  const photoPath = 'queued-photos/ann-id/couple-id/photo.jpg';
  let session;

  beforeEach(async () => {
    await store.setItem(storageKey, storedValue);
    environment.adapters.fileStore.paths.add(photoPath);
    session = await environment.startCoupleSession();
  });

  test('is not loaded', () => {
    expect([...session.outbox.entries, ...session.drafts.listTexts()]).toEqual([]);
  });

  test('stays in storage', async () => {
    expect(await store.getItem(storageKey)).toBe(storedValue);
  });

  test('keeps the photos that it may refer to', () => {
    expect(environment.adapters.fileStore.paths).toContain(photoPath);
  });
});

test("the draft of a reply's edit moves to the comments collection", async () => {
  await store.setItem(`${DRAFT_PREFIX}form/answerComments/reply-id`, '{"text":"So true"}');

  expect((await loadDrafts()).getDraft('form/comments/reply-id')).toContain('So true');
});

test.each([
  ['create', 'failed', 'not_found', 'queued'],
  ['update', 'failed', 'not_found', 'queued'],
  ['delete', 'acknowledged', null, 'queued'],
  ['create', 'failed', 'not_revealed', 'failed'],
])(
  "a reply's %s that was %s with errorCode=%s is now %s",
  (operation, status, errorCode, expectedStatus) => {
    const entry = {
      formatVersion: 1,
      target: 'answerComments',
      fields: {},
      operation,
      status,
      errorCode,
    };

    expect(migrateEntry(entry)).toMatchObject({ target: 'comments', status: expectedStatus });
  },
);
