import { QueryClient } from '@tanstack/react-query';

import { FakeApi } from '@/testing/fake-api';
import { SCOPE } from '@/testing/fixtures';
import { MemoryStore } from '@/testing/memory-store';

import { RecordCache } from './record-cache';
import { NEWEST_ITEM_COUNT } from './selections';

const NEWEST_NOTES = [{ name: 'gratitudes' as const, kind: 'newest' as const }];

let api;
let store;

function openCache() {
  return new RecordCache(store, new QueryClient(), SCOPE, () => {});
}

function storeChanges() {
  return openCache().storePage(api.buildSyncPage('cursor'));
}

beforeEach(async () => {
  api = new FakeApi();
  store = new MemoryStore();
  api.addRecord('gratitudes', { id: 'note-id', text: 'For the soup' });
  await storeChanges();
  await openCache().selectItems(NEWEST_NOTES);
});

test('a repeated selection reads no chunk after a restart', async () => {
  const multiGet = jest.spyOn(store, 'multiGet');

  const notes = await openCache().selectItems(NEWEST_NOTES);

  expect(notes).toMatchObject([{ text: 'For the soup' }]);
  expect(multiGet).not.toHaveBeenCalled();
});

test('a deleted record leaves the stored result', async () => {
  api.removeRecord('gratitudes', 'note-id');

  await storeChanges();

  expect(await openCache().selectItems(NEWEST_NOTES)).toEqual([]);
});

test('a full sync discards the stored result', async () => {
  await openCache().storePage(new FakeApi().buildSyncPage());

  expect(await openCache().selectItems(NEWEST_NOTES)).toEqual([]);
});

test('the newest items are limited in number', async () => {
  for (let index = 0; index < NEWEST_ITEM_COUNT; index++) api.addRecord('gratitudes', { text: '' });

  await storeChanges();

  expect(await openCache().selectItems(NEWEST_NOTES)).toHaveLength(NEWEST_ITEM_COUNT);
});

test('a selection with other ids ignores the stored result', async () => {
  await openCache().selectItems([{ name: 'gratitudes', kind: 'ids', ids: ['note-id'] }]);

  const notes = await openCache().selectItems([
    { name: 'gratitudes', kind: 'ids', ids: ['other-id'] },
  ]);

  expect(notes).toEqual([]);
});
