import { buildTheme } from '@/constants/theme';

import { buildCoverRows, buildGridRows } from './rows';

const METRICS = {
  theme: buildTheme('blossom', 'light'),
  contentWidth: 360,
  fontScale: 1,
  previews: new Map(
    [
      { key: 'landscape', width: 1500, height: 1000, blurhash: '' },
      { key: 'square', width: 1000, height: 1000, blurhash: '' },
      { key: 'strip', width: 10, height: 2000, blurhash: '' },
    ].map((preview) => [preview.key, preview]),
  ),
};

function buildMemories(...fieldSets) {
  return fieldSets.map((fields, index) => ({
    id: `memory-${index}`,
    happenedOn: '2027-01-03',
    photoKeys: [],
    ...fields,
  }));
}

function getRowHeight(photoKey, metrics = METRICS) {
  return buildCoverRows(buildMemories({ photoKeys: [photoKey] }), 2027, metrics)[0].height;
}

test('each earlier year starts with a heading', () => {
  const memories = buildMemories({}, { happenedOn: '2025-09-01' }, { happenedOn: '2025-03-01' });

  const rows = buildCoverRows(memories, 2027, METRICS);

  expect(rows.map(({ key }) => key)).toEqual(['memory-0', '2025', 'memory-1', 'memory-2']);
});

test("a cover has its photo's proportions", () => {
  expect(getRowHeight('square') - getRowHeight('landscape')).toBe(360 - 240);
});

test('the cover of a very tall photo is limited', () => {
  expect(getRowHeight('strip') - getRowHeight('square')).toBe(400 - 360);
});

test('a row grows with the text size', () => {
  expect(getRowHeight('square', { ...METRICS, fontScale: 2 })).toBeGreaterThan(
    getRowHeight('square'),
  );
});

test('the grid has rows of three photos beneath each month', () => {
  const memories = buildMemories(
    { photoKeys: ['a', 'b'] },
    { photoKeys: ['c', 'd'] },
    { happenedOn: '2026-12-01' },
    { happenedOn: '2026-11-01', photoKeys: ['e'] },
  );

  expect(buildGridRows(memories, METRICS)).toMatchObject([
    { text: 'January 2027' },
    { photos: [{ photoKey: 'a' }, { photoKey: 'b' }, { photoKey: 'c' }] },
    { photos: [{ photoKey: 'd', photoIndex: 1 }] },
    { text: 'November 2026' },
    { photos: [{ photoKey: 'e' }] },
  ]);
});
