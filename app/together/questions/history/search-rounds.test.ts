import { searchRounds } from './search-rounds';

const REVEALED_ROUND = {
  text: 'Where to?',
  customQuestion: { choices: ['By train', 'By boat'] },
  ownAnswer: { id: 'own-id', text: 'The café', choiceIndex: 0 },
  partnerAnswer: { text: 'Grandma’s garden', choiceIndex: 0 },
};
const HIDDEN_ROUND = { text: 'Which song?', partnerAnswer: { text: null, choiceIndex: null } };
const ROUNDS = [REVEALED_ROUND, HIDDEN_ROUND];
const REPLY_INDEX = new Map([['own-id', [{ text: 'Bring sandwiches' }]]]);

afterEach(() => jest.restoreAllMocks());

test.each(['WHERE', 'cafe', "grandma's", 'garden where', 'train', 'sandwiches'])(
  '"%s" matches',
  (query) => {
    expect(searchRounds(ROUNDS, REPLY_INDEX, query)).toEqual([REVEALED_ROUND]);
  },
);

test.each(['null', 'undefined', '.*', 'garden song', 'boat'])('"%s" matches nothing', (query) => {
  expect(searchRounds(ROUNDS, REPLY_INDEX, query)).toEqual([]);
});

test('a search stops after maxCount matches', () => {
  expect(searchRounds(ROUNDS, REPLY_INDEX, 'wh', 1)).toEqual([REVEALED_ROUND]);
});

test('a second search of ten years normalizes only the query', () => {
  const rounds = Array.from({ length: 3650 }, () => ({ ...REVEALED_ROUND }));
  searchRounds(rounds, REPLY_INDEX, 'g');
  const normalizeSpy = jest.spyOn(String.prototype, 'normalize');

  searchRounds(rounds, REPLY_INDEX, 'café');

  expect(normalizeSpy).toHaveBeenCalledTimes(1);
});
