import { getEntryText, listSendableEntries } from './outbox-entry';

function buildEntry(recordId: string, questionId: string, status = 'queued') {
  return { recordId, status, fields: { questionId } };
}

test('queued entries with one parent are sent one at a time', () => {
  const entries = [buildEntry('first', 'question-id'), buildEntry('second', 'question-id')];

  expect(listSendableEntries(entries)).toEqual([entries[0]]);
});

test('entries with different parents are sent together', () => {
  const entries = [buildEntry('first', 'question-id'), buildEntry('second', 'other-question-id')];

  expect(listSendableEntries(entries)).toEqual(entries);
});

test('a failed entry does not block another record of its parent', () => {
  const entries = [
    buildEntry('first', 'question-id', 'failed'),
    buildEntry('second', 'question-id'),
  ];

  expect(listSendableEntries(entries)).toEqual([entries[1]]);
});

test.each([
  ['create', 0],
  ['update', 1],
])('a failed %s of a question leaves %i of its answers sendable', (operation, expectedCount) => {
  const questionEntry = { recordId: 'question-id', operation, status: 'failed', fields: {} };

  const sendableEntries = listSendableEntries([questionEntry, buildEntry('answer', 'question-id')]);

  expect(sendableEntries).toHaveLength(expectedCount);
});

test.each([
  [true, 'Title'],
  [false, 'Title\nNote'],
])('a failed capsule with mayBeApplied=%s has the text %j', (mayBeApplied, expectedText) => {
  const fields = { isCapsule: true, title: 'Title', note: 'Note' };

  expect(getEntryText({ status: 'failed', mayBeApplied, fields })).toBe(expectedText);
});
