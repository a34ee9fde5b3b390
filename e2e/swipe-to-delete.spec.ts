import { expect } from '@playwright/test';

import { swipeRowLeft, test } from './support/lists';

const TEXT = 'Swipe this row';
const FUND_ID = '7d0c9c1e-52f4-4a7b-9d55-0f6a3c1b2e84';
const GOAL = { id: FUND_ID, goalName: 'Japan', goalAmount: '1000', currency: 'EUR' };
const AUTHOR_ONLY_LISTS = [
  {
    tab: 'Together',
    segment: 'Reflection',
    collection: 'reflections',
    fields: { promptText: 'A prompt?', text: TEXT, shared: true },
  },
  { tab: 'Plans', segment: 'Wishlist', collection: 'wish-items', fields: { title: TEXT } },
  {
    tab: 'Plans',
    segment: 'Fund',
    collection: 'contributions',
    fields: { fundId: FUND_ID, amount: '5', note: TEXT },
  },
];

test.beforeEach(({ couple: { ann } }) => ann.createRecord('funds', GOAL));

async function deleteRowBySwiping(app) {
  await swipeRowLeft(app, TEXT);
  await app.pressButton(/^Delete \w+$/);
  await app.pressButton('Delete');
}

function expectDeletion(user, collection: string) {
  return expect
    .poll(async () => (await user.getSyncPage()).tombstones)
    .toMatchObject([{ collection }]);
}

for (const { tab, segment, collection, fields } of AUTHOR_ONLY_LISTS) {
  test(`the author deletes from ${collection}`, async ({ couple: { ann }, openSegment }) => {
    await ann.createRecord(collection, fields);

    await deleteRowBySwiping(await openSegment(ann, tab, segment));

    await expectDeletion(ann, collection);
  });

  test(`the partner cannot swipe ${collection}`, async ({ couple: { ann, ben }, openSegment }) => {
    await ann.createRecord(collection, fields);
    const app = await openSegment(ben, tab, segment);

    await swipeRowLeft(app, TEXT);

    await expect(app.getButton(/^Delete/)).toBeHidden();
  });
}

test('the partner deletes a plan', async ({ couple: { ann, ben }, openSegment }) => {
  await ann.createRecord('plans', { title: TEXT });

  await deleteRowBySwiping(await openSegment(ben, 'Plans', 'Future'));

  await expectDeletion(ann, 'plans');
});

test('the partner deletes a song', async ({ couple: { ann, ben }, openSegment }) => {
  await ann.createRecord('songs', { title: TEXT, artist: 'An artist' });
  const app = await openSegment(ben, 'Plans', 'Vision');
  await app.pressButton(/^Our playlist/);

  await deleteRowBySwiping(app);

  await expectDeletion(ann, 'songs');
});
