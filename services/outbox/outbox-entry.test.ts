import { getEntryText } from './outbox-entry';

test.each([
  [true, 'Title'],
  [false, 'Title\nNote'],
])('a failed capsule with mayBeApplied=%s has the text %j', (mayBeApplied, expectedText) => {
  const fields = { isCapsule: true, title: 'Title', note: 'Note' };

  expect(getEntryText({ target: 'memories', status: 'failed', mayBeApplied, fields })).toBe(
    expectedText,
  );
});

test('the text of an unsent question includes its choices', () => {
  const fields = { text: 'Dinner?', choices: ['Ramen', 'Udon'] };

  expect(getEntryText({ target: 'customQuestions', fields })).toBe('Dinner?\nRamen\nUdon');
});
