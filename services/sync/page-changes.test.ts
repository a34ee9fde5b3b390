import { mergePages } from './page-changes';

const MEMORY = { id: 'memory-id', title: 'Snow', photoKeys: ['photo-key'] };
const TOMBSTONE = { collection: 'memories', id: MEMORY.id };

function buildPage(fields) {
  return { couple: null, members: [], tombstones: [], photoPreviews: [], ...fields };
}

function mergeFields(earlier, later) {
  return mergePages(buildPage(earlier), buildPage(later));
}

describe('mergePages', () => {
  test('keeps the later version of a record', () => {
    const memories = [{ ...MEMORY, title: 'First snow' }];

    expect(mergeFields({ memories: [MEMORY] }, { memories }).memories).toEqual(memories);
  });

  test('drops a deleted record with its photo preview', () => {
    const earlier = { memories: [MEMORY], photoPreviews: [{ key: 'photo-key' }] };

    const page = mergeFields(earlier, { tombstones: [TOMBSTONE] });

    expect(page).toMatchObject({ memories: [], photoPreviews: [], tombstones: [TOMBSTONE] });
  });

  test('keeps a record that follows its tombstone', () => {
    const page = mergeFields({ tombstones: [TOMBSTONE] }, { memories: [MEMORY] });

    expect(page.memories).toEqual([MEMORY]);
  });

  test('keeps the couple that only the earlier page has', () => {
    const details = { couple: { id: 'couple-id' }, members: [{ id: 'ann-id' }] };

    expect(mergeFields(details, {})).toMatchObject(details);
  });
});
