import { SCOPE } from '@/testing/fixtures';
import { MemoryStore } from '@/testing/memory-store';

import { DraftStore } from './draft-store';

const DRAFT_KEY = 'form/memories/memory-id';
const QUEUED_KEY = 'queued-photos/queued.jpg';
const ADDED_KEY = 'queued-photos/added.jpg';

let drafts;

function buildDraft(originalKey: string) {
  return JSON.stringify({
    photoKeys: [originalKey, ADDED_KEY],
    originalValues: { photoKeys: [originalKey] },
  });
}

beforeEach(() => {
  drafts = new DraftStore(new MemoryStore(), SCOPE);
});

test("a draft gets the server's key of its record's uploaded photo", async () => {
  await drafts.saveDraft(DRAFT_KEY, buildDraft(QUEUED_KEY));

  await drafts.replaceOriginalPhotoKeys({ [QUEUED_KEY]: 'server-key' });

  expect(drafts.getDraft(DRAFT_KEY)).toBe(buildDraft('server-key'));
});

test("a draft that is saved after the upload also gets the server's key", async () => {
  await drafts.replaceOriginalPhotoKeys({ [QUEUED_KEY]: 'server-key' });

  await drafts.saveDraft(DRAFT_KEY, buildDraft(QUEUED_KEY));

  expect(drafts.getDraft(DRAFT_KEY)).toBe(buildDraft('server-key'));
});

test('a photo that the draft adds keeps its local key', async () => {
  await drafts.saveDraft(DRAFT_KEY, buildDraft('server-key'));

  await drafts.replaceOriginalPhotoKeys({ [ADDED_KEY]: 'other-key' });

  expect(drafts.listLocalPhotoKeys()).toEqual([ADDED_KEY]);
});
