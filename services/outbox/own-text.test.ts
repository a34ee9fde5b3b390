import { getDraftText } from './draft-store';
import { getOwnText } from './own-text';

const NOTE = 'Our first dance. You wore green';

test.each([
  [`${NOTE} and I loved it`, 'and I loved it'],
  ['Yes! Our first dance. It rained. You wore green', 'Yes! It rained.'],
  ['Our first dance.', ''],
  ['All new', 'All new'],
])("the edit %j of a shared note has the user's text %j", (note, expectedText) => {
  expect(getOwnText('songs', { note }, { note: NOTE })).toBe(expectedText);
});

test("an edit of the user's own record is kept whole", () => {
  expect(getOwnText('memories', { note: `${NOTE}!` }, { note: NOTE })).toBe(`${NOTE}!`);
});

test('an amount is kept whole', () => {
  expect(getOwnText('funds', { goalAmount: '1500' }, { goalAmount: '500' })).toBe('1500');
});

test("the draft of a shared note has only the user's text", () => {
  const draft = JSON.stringify({ note: `${NOTE} shoes`, originalValues: { note: NOTE } });

  expect(getDraftText('form/songs/song-id', draft)).toBe('shoes');
});

test('the draft of a question includes its choices', () => {
  const draft = JSON.stringify({ text: 'Dinner?', choices: [{ text: 'Ramen' }, { text: '' }] });

  expect(getDraftText('form/customQuestions/new', draft)).toBe('Dinner?\nRamen');
});
