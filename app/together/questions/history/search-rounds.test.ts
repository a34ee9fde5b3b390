import { searchRounds } from './search-rounds';

const REVEALED_ROUND = {
  text: 'Where to?',
  ownAnswer: { text: 'The café' },
  partnerAnswer: { text: 'Grandma’s garden' },
};
const HIDDEN_ROUND = { text: 'Which song?', partnerAnswer: { text: null } };
const ROUNDS = [REVEALED_ROUND, HIDDEN_ROUND];

afterEach(() => jest.restoreAllMocks());

test.each(['WHERE', 'cafe', "grandma's", 'garden where'])('"%s" matches', (query) => {
  expect(searchRounds(ROUNDS, query)).toEqual([REVEALED_ROUND]);
});

test.each(['null', 'undefined', '.*', 'garden song'])('"%s" matches nothing', (query) => {
  expect(searchRounds(ROUNDS, query)).toEqual([]);
});

test('a second search of ten years normalizes only the query', () => {
  const rounds = Array.from({ length: 3650 }, () => ({ ...REVEALED_ROUND }));
  searchRounds(rounds, 'g');
  const normalizeSpy = jest.spyOn(String.prototype, 'normalize');

  searchRounds(rounds, 'café');

  expect(normalizeSpy).toHaveBeenCalledTimes(1);
});
