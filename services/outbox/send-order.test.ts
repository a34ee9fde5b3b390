import { listSendableEntries } from './send-order';

function buildEntry(target: string, recordId: string, fields = {}) {
  return { target, recordId, fields, operation: 'create', status: 'queued' };
}

const QUESTION = buildEntry('customQuestions', 'question-id');
const ANSWER = buildEntry('answers', 'answer-id', { questionId: 'question-id' });
const SIBLING_ANSWER = { ...ANSWER, recordId: 'sibling-id' };

test.each([
  ['an entry', 'its record', ANSWER, { ...ANSWER, operation: 'update', fields: {} }],
  ['an answer', 'its question', QUESTION, ANSWER],
  ['a question', 'its answer', ANSWER, { ...QUESTION, operation: 'delete' }],
  ['an answer', 'a withdrawal', { ...ANSWER, operation: 'delete' }, SIBLING_ANSWER],
  [
    'a reply',
    'its answer',
    ANSWER,
    buildEntry('comments', 'id', { targetCollection: 'answers', targetId: 'answer-id' }),
  ],
  [
    'a reaction',
    'its answer',
    ANSWER,
    buildEntry('reactions', 'id', { targetCollection: 'answers', targetId: 'answer-id' }),
  ],
])('%s waits for the queued entry of %s', (_name, _earlierName, earlierEntry, entry) => {
  expect(listSendableEntries([earlierEntry, entry])).toEqual([earlierEntry]);
});

test('entries with different parents are sent together', () => {
  const entries = [ANSWER, buildEntry('answers', 'other-id', { questionId: 'other-question-id' })];

  expect(listSendableEntries(entries)).toEqual(entries);
});

test('an acknowledged entry blocks nothing', () => {
  expect(listSendableEntries([{ ...QUESTION, status: 'acknowledged' }, ANSWER])).toEqual([ANSWER]);
});

test('a failed entry blocks its own record', () => {
  const update = { ...ANSWER, operation: 'update' };

  expect(listSendableEntries([{ ...update, status: 'failed' }, update])).toEqual([]);
});

test.each([
  ['sibling', SIBLING_ANSWER],
  ['parent', QUESTION],
])('a failed entry does not block its %s', (_name, entry) => {
  expect(listSendableEntries([{ ...ANSWER, status: 'failed' }, entry])).toEqual([entry]);
});

test.each([
  ['create', 0],
  ['update', 1],
])('a failed %s of a question leaves %i of its answers sendable', (operation, expectedCount) => {
  const entries = [{ ...QUESTION, operation, status: 'failed' }, ANSWER];

  expect(listSendableEntries(entries)).toHaveLength(expectedCount);
});
