import { NOW, SCOPE } from '@/testing/fixtures';

import { applyPendingEntries } from './pending-records';

const PLAN = { id: 'record-id', title: 'Ramen', status: 'idea' };

function applyEntry(records, entry) {
  const defaults = {
    target: 'plans',
    recordId: 'record-id',
    status: 'queued',
    createdAt: NOW,
    fields: {},
  };
  return applyPendingEntries(records, [{ ...defaults, ...entry }], SCOPE);
}

test('a pending create is listed first', () => {
  const records = applyEntry([PLAN], { operation: 'create', recordId: 'new-id' });

  expect(records).toMatchObject([
    { id: 'new-id', authorId: SCOPE.userId, syncStatus: 'pending' },
    PLAN,
  ]);
});

test('a create that has already synced is listed once', () => {
  expect(applyEntry([PLAN], { operation: 'create', status: 'acknowledged' })).toEqual([PLAN]);
});

test('a pending update changes only its own fields', () => {
  const records = applyEntry([PLAN], { operation: 'update', fields: { status: 'done' } });

  expect(records).toEqual([{ ...PLAN, status: 'done', syncStatus: 'pending' }]);
});

test('a failed update of a deleted record stays visible with its text', () => {
  const records = applyEntry([], {
    operation: 'update',
    status: 'failed',
    fields: { title: 'Udon' },
    baseRecord: PLAN,
  });

  expect(records).toEqual([{ ...PLAN, title: 'Udon', syncStatus: 'failed' }]);
});

test('a pending delete hides the record', () => {
  expect(applyEntry([PLAN], { operation: 'delete' })).toEqual([]);
});

test('an edit never changes the text of a revealed answer', () => {
  const answer = { id: 'record-id', text: 'Original', revealedAt: NOW };

  const records = applyEntry([answer], {
    target: 'answers',
    operation: 'update',
    fields: { text: 'Edited' },
  });

  expect(records).toMatchObject([answer]);
});

test.each([
  ['queued', null],
  ['failed', 'Secret'],
])('the note of a %s capsule is %j', (status, expectedNote) => {
  const records = applyEntry([], {
    target: 'memories',
    operation: 'create',
    status,
    fields: { isCapsule: true, note: 'Secret' },
  });

  expect(records[0].note).toBe(expectedNote);
});
