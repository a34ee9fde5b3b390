import fc from 'fast-check';

import { MemoryStore } from '@/testing/memory-store';

import { ChunkedCollection, MAX_CHUNK_LENGTH } from './chunked-collection';

function buildItems(itemCount, textLength) {
  return Array.from({ length: itemCount }, (_, index) => ({
    id: String(index),
    text: 'x'.repeat(textLength),
  }));
}

async function loadCollection(store) {
  const collection = new ChunkedCollection(store, 'items/');
  await collection.loadChunks();
  return collection;
}

test('3 MB restores from a store that refuses values over 2 MB', async () => {
  const store = new MemoryStore();
  await (await loadCollection(store)).applyChanges(buildItems(3000, 1000));

  expect((await loadCollection(store)).listItems()).toHaveLength(3000);
});

test('a change rewrites only its own chunk', async () => {
  const store = new MemoryStore();
  const collection = await loadCollection(store);
  await collection.applyChanges(buildItems(3000, 1000));
  const setItem = jest.spyOn(store, 'setItem');

  await collection.applyChanges([{ id: '7', text: 'changed' }]);

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('an interrupted addition leaves the stored items readable', async () => {
  const store = new MemoryStore();
  const collection = await loadCollection(store);
  await collection.applyChanges(buildItems(70, 1000));
  jest
    .spyOn(store, 'setItem')
    .mockImplementationOnce(async (key, value) => void store.items.set(key, value))
    .mockRejectedValue(new Error('Interrupted'));

  await expect(collection.applyChanges(buildItems(500, 1000))).rejects.toThrow();

  expect((await loadCollection(store)).listItems().slice(0, 70)).toEqual(buildItems(70, 1000));
});

test('any sequence of changes and restarts matches a plain map', async () => {
  const changeArbitrary = fc.record({
    id: fc.nat(9).map(String),
    textLength: fc.option(fc.nat(MAX_CHUNK_LENGTH / 2)),
  });
  const property = fc.asyncProperty(
    fc.array(changeArbitrary, { maxLength: 30, size: 'max' }),
    async (changes) => {
      const store = new MemoryStore();
      const expectedLengths = new Map();
      for (const { id, textLength } of changes) {
        const collection = await loadCollection(store);
        if (textLength === null) {
          expectedLengths.delete(id);
          await collection.applyChanges([], [id]);
        } else {
          expectedLengths.set(id, textLength);
          await collection.applyChanges([{ id, text: 'x'.repeat(textLength) }]);
        }
      }

      const items = (await loadCollection(store)).listItems();
      expect(new Map(items.map(({ id, text }) => [id, text.length]))).toEqual(expectedLengths);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 30 });
});
