import { addPhoto, editGroup, sortGroups } from './photo-groups';

function buildGroups(dates) {
  return dates.reduce((groups, date, index) => addPhoto(groups, `photo-${index}`, date), []);
}

test('photos are grouped by day, latest first, with undated ones last', () => {
  const groups = buildGroups([null, '2023-12-24', '2024-06-01', '2023-12-24']);

  expect(sortGroups(groups)).toMatchObject([
    { happenedOn: '2024-06-01', photoKeys: ['photo-2'] },
    { happenedOn: '2023-12-24', photoKeys: ['photo-1', 'photo-3'] },
    { happenedOn: null, photoKeys: ['photo-0'] },
  ]);
});

test('a day of 23 photos becomes groups of 10, 10 and 3', () => {
  const groups = buildGroups(Array(23).fill('2024-06-01'));

  expect(groups.map(({ photoKeys }) => photoKeys.length)).toEqual([10, 10, 3]);
});

describe('a photo that an edit omits', () => {
  const values = { title: 'Lisbon', happenedOn: '2024-09-14', omittedKeys: ['photo-1'] };

  test('is left out if it had a date', () => {
    const groups = buildGroups(['2024-06-01', '2024-06-01']);

    expect(editGroup(groups, groups[0].id, values)).toMatchObject([
      { happenedOn: '2024-09-14', photoKeys: ['photo-0'], isIncluded: true },
      { happenedOn: '2024-06-01', photoKeys: ['photo-1'], isIncluded: false },
    ]);
  });

  test('stays undated if it had none', () => {
    const groups = buildGroups([null, null]);

    const [, remainingGroup] = editGroup(groups, groups[0].id, values);

    expect(remainingGroup).toMatchObject({ happenedOn: null, photoKeys: ['photo-1'] });
  });
});
