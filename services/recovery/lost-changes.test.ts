import { COLLECTIONS, getDefinition, isWritable } from '@/services/sync/collections';
import { API_SCHEMAS } from '@/testing/openapi';

import { listLostChanges } from './lost-changes';

const USER_ID = 'ann-id';

function buildState(target: string, fields: object | null, id = 'id') {
  const author = { [getDefinition(target).authorField]: USER_ID };
  return { id, target, record: fields && { id, ...author, ...fields } };
}

function findChange(retained, ...serverStates) {
  const statesById = new Map(serverStates.map((state) => [state.id, state]));
  const storedPhotoKeys = ['queued-photos/stored.jpg'];
  return listLostChanges([retained], { userId: USER_ID, statesById, storedPhotoKeys })[0];
}

test.each(COLLECTIONS.filter(isWritable))(
  'a lost record of %s is sent with the fields of its create schema',
  (target) => {
    const { schemaName } = getDefinition(target);
    const record = API_SCHEMAS[`${schemaName}Read`].properties;

    const { fields } = findChange({ id: 'id', target, record }).mutation;

    expect(['id', 'createdAt', ...Object.keys(fields)].sort()).toEqual(
      Object.keys(API_SCHEMAS[`${schemaName}Create`].properties).sort(),
    );
  },
);

test('an equal record is not lost', () => {
  const plan = buildState('plans', { title: 'Ramen' });

  expect(findChange(plan, plan)).toBeUndefined();
});

test('an update has only the fields that differ', () => {
  const change = findChange(
    buildState('plans', { title: 'Udon', status: 'idea' }),
    buildState('plans', { title: 'Ramen', status: 'idea' }),
  );

  expect(change.mutation.fields).toEqual({ title: 'Udon' });
});

test('a record with a tombstone on the server is not lost', () => {
  const change = findChange(buildState('plans', { title: 'Ramen' }), buildState('plans', null));

  expect(change).toBeUndefined();
});

test('a deleted record that the restore brought back is a lost delete', () => {
  const change = findChange(buildState('plans', null), buildState('plans', { title: 'Ramen' }));

  expect(change.mutation.operation).toBe('delete');
});

test("a tombstone never deletes the partner's record", () => {
  const change = findChange(buildState('plans', null), buildState('plans', { authorId: 'ben-id' }));

  expect(change).toBeUndefined();
});

describe('a reflection', () => {
  const buildReflection = (text, shared) => buildState('reflections', { text, shared });

  test('that was shared is created as private', () => {
    expect(findChange(buildReflection('New', true)).mutation.fields.shared).toBe(false);
  });

  test('is not shared again by an update', () => {
    const change = findChange(buildReflection('New', true), buildReflection('Old', false));

    expect(change.mutation.fields).toEqual({ text: 'New' });
  });

  test.each([true, false])('that was private stays so if the server has shared=%s', (shared) => {
    const change = findChange(buildReflection('New', false), buildReflection('Old', shared));

    expect(change.mutation.fields).toEqual({ text: 'New', shared: false });
  });
});

describe('photos', () => {
  const buildMemory = (photoKeys) => buildState('memories', { title: 'Snow', photoKeys });

  test('of a lost record are gone unless their file is on the phone', () => {
    const change = findChange(buildMemory(['uploaded', 'queued-photos/stored.jpg']));

    expect(change.mutation.fields.photoKeys).toEqual(['queued-photos/stored.jpg']);
    expect(change.lostPhotoCount).toBe(1);
  });

  test('that were added to an older record are reported as gone', () => {
    const change = findChange(buildMemory(['old', 'new']), buildMemory(['old']));

    expect(change).toMatchObject({ lostPhotoCount: 1, blocker: 'onlyPhotos' });
  });

  test('that were all of a record leave nothing to send', () => {
    const change = findChange(buildState('visionCards', { caption: '', imageKey: 'uploaded' }));

    expect(change.blocker).toBe('onlyPhotos');
  });
});

describe('a sealed capsule', () => {
  const capsule = buildState('memories', { title: 'Later', note: null, isSealed: true });

  test('cannot be sent again', () => {
    expect(findChange(capsule).blocker).toBe('redacted');
  });

  test('does not erase the contents that the server has since opened', () => {
    const opened = buildState('memories', { title: 'Later', note: 'Hello', isSealed: false });

    expect(findChange(capsule, opened)).toBeUndefined();
  });
});

test('a newer text of a revealed answer cannot be sent', () => {
  const change = findChange(
    buildState('answers', { text: 'New' }),
    buildState('answers', { text: 'Old', revealedAt: '2027-01-08T12:00:00Z' }),
  );

  expect(change.blocker).toBe('locked');
});

test.each([
  [null, 'onlyPhotos'],
  [0, undefined],
])('a lost photo answer with choiceIndex=%s has blocker=%s', (choiceIndex, expectedBlocker) => {
  const fields = { questionId: 'question-id', text: null, photoKey: 'uploaded', choiceIndex };

  expect(findChange(buildState('answers', fields)).blocker).toBe(expectedBlocker);
});

describe('a lost cover', () => {
  const buildCover = (coverPhotoKey) => buildState('couple', { coverPhotoKey }, 'cover');

  test("is sent again if it is a photo of one of the server's memories", () => {
    const memory = buildState('memories', { photoKeys: ['new'] });

    const { mutation, blocker } = findChange(buildCover('new'), buildCover('old'), memory);

    expect([mutation.fields, blocker]).toEqual([{ coverPhotoKey: 'new' }, undefined]);
  });

  test('is reported as gone if it was uploaded after the backup', () => {
    const change = findChange(buildCover('new'), buildCover('old'));

    expect(change).toMatchObject({ lostPhotoCount: 1, blocker: 'onlyPhotos' });
  });

  test('removal is sent again', () => {
    const { mutation, blocker } = findChange(buildCover(null), buildCover('old'));

    expect([mutation.fields, blocker]).toEqual([{ coverPhotoKey: null }, undefined]);
  });
});
