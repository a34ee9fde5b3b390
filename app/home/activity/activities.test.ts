import { NOW } from '@/testing/fixtures';

import { buildActivities, buildSelections } from './activities';
import { getActivityRoute } from './activity-route';
import { getActivityPhotoKey, getActivityQuote } from './activity-text';

const MEMORY = { id: 'memory-id', title: 'First snow', photoKeys: ['photo-key'], isCapsule: false };
const CAPSULE = { ...MEMORY, id: 'capsule-id', isCapsule: true };
const TARGET = { targetCollection: 'memories', targetId: MEMORY.id };
const REPLY = { ...TARGET, id: 'reply-id', text: 'So cold' };

function buildItem(collection, { id, targetCollection = null, targetId = null }) {
  const fields = { id: `item-${id}`, coupleId: 'couple-id', createdAt: NOW };
  return { ...fields, collection, recordId: id, targetCollection, targetId };
}

function buildRows(collection, records, targets = []) {
  const items = records.map((record) => buildItem(collection, record));
  return buildActivities(items, [...records, ...targets]);
}

test('several memories are one row', () => {
  const rows = buildRows('memories', [MEMORY, { ...MEMORY, id: 'second-id' }]);

  expect(rows).toMatchObject([{ unseenIds: ['memory-id', 'second-id'] }]);
});

test('a capsule is never grouped with memories', () => {
  expect(buildRows('memories', [MEMORY, CAPSULE])).toHaveLength(2);
});

test('replies to different records are separate rows', () => {
  const otherReply = { ...REPLY, id: 'other-id', targetId: CAPSULE.id };

  expect(buildRows('comments', [REPLY, otherReply], [MEMORY, CAPSULE])).toHaveLength(2);
});

test('an item whose record is not cached has no row', () => {
  expect(buildActivities([buildItem('memories', MEMORY)], [])).toEqual([]);
});

test('a reply whose target is not cached has no row', () => {
  expect(buildRows('comments', [REPLY])).toEqual([]);
});

test('a reply reads only itself and its target', () => {
  expect(buildSelections([buildItem('comments', REPLY)])).toEqual([
    { name: 'comments', kind: 'ids', ids: ['reply-id'] },
    { name: 'memories', kind: 'ids', ids: ['memory-id'] },
  ]);
});

test('a group opens its list', () => {
  const [row] = buildRows('memories', [MEMORY, { ...MEMORY, id: 'second-id' }]);

  expect(getActivityRoute(row)).toEqual({ name: 'Tabs', params: { screen: 'Memories' } });
});

test('a group of reveals opens the newest, however old its question is', () => {
  const question = { questionId: 'question-id', questionDate: '2025-03-01' };
  const [row] = buildRows('answers', [{ id: 'newest-id', ...question }, { id: 'older-id' }]);

  expect(getActivityRoute(row)).toEqual({ name: 'Question', params: question });
});

test('a reply opens its target', () => {
  const [row] = buildRows('comments', [REPLY], [MEMORY]);

  expect(getActivityRoute(row)).toMatchObject({ name: 'Memory', params: { memoryId: MEMORY.id } });
});

test('a capsule that is ready to open shows no photo', () => {
  const [row] = buildRows('memories', [CAPSULE]);

  expect(getActivityPhotoKey(row)).toBeNull();
});

test('a reveal quotes no answer', () => {
  const [row] = buildRows('answers', [{ id: 'answer-id', text: 'The ferry' }]);

  expect(getActivityQuote(row)).toBeNull();
});
