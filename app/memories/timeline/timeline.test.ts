import { formatMemoryCounts, listMemoriesOnThisDay, searchMemories } from './timeline';

test.each([
  ['ferry', 1],
  ['NOODLES', 1],
  ['sao ferry', 1],
  ['ferry train', 0],
  ['null', 0],
  ['.*', 0],
])('the query %j matches %i memories', (query, expectedCount) => {
  const memories = [
    { title: 'The ferry', note: 'Best noodles', placeName: 'São Paulo' },
    { title: 'First snow', note: null, placeName: null },
  ];

  expect(searchMemories(memories, query)).toHaveLength(expectedCount);
});

test.each([
  ['2025-01-08', '2027-01-08', 1],
  ['2027-01-08', '2027-01-08', 0],
  ['2025-01-09', '2027-01-08', 0],
  ['2024-02-29', '2027-02-28', 1],
  ['2024-02-29', '2028-02-28', 0],
  ['2024-02-29', '2028-02-29', 1],
])('a memory of %s is listed on %s %i times', (happenedOn, today, expectedCount) => {
  expect(listMemoriesOnThisDay([{ happenedOn }], today)).toHaveLength(expectedCount);
});

test('a capsule is never listed on this day', () => {
  const capsule = { happenedOn: '2025-01-08', isCapsule: true };

  expect(listMemoriesOnThisDay([capsule], '2027-01-08')).toEqual([]);
});

test.each([
  [[false, false, true], '2 memories · 1 capsule'],
  [[false], '1 memory'],
  [[], ''],
])('the isCapsule values %j are counted as %j', (values, expectedText) => {
  expect(formatMemoryCounts(values.map((isCapsule) => ({ isCapsule })))).toBe(expectedText);
});
