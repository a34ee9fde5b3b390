import { listSendableEntries } from './outbox-entry';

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
