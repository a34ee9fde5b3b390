import { TODAY } from '@/testing/fixtures';

import { listActiveRounds } from './active-rounds';

const VIEWER_STATE = { draftedKeys: ['drafted'], currentDate: TODAY, unseenItems: [] };
const OLD_ROUND = { id: 'old', questionDate: '2020-01-08' };

test.each(['open', 'waiting', 'yourTurn'])('an old custom question stays while %s', (status) => {
  const rounds = [{ ...OLD_ROUND, status, customQuestion: {} }];

  expect(listActiveRounds(rounds, VIEWER_STATE)).toEqual(rounds);
});

test('an old custom question leaves once its reveal is seen', () => {
  const rounds = [{ ...OLD_ROUND, status: 'revealed', customQuestion: {} }];

  expect(listActiveRounds(rounds, VIEWER_STATE)).toEqual([]);
});

test('a day that both partners skipped is not listed', () => {
  expect(listActiveRounds([{ ...OLD_ROUND, status: 'open' }], VIEWER_STATE)).toEqual([]);
});

test("a draft comes before the viewer's other turns, and only once", () => {
  const rounds = ['old', 'drafted'].map((id) => ({ ...OLD_ROUND, id, status: 'yourTurn' }));

  expect(listActiveRounds(rounds, VIEWER_STATE).map(({ id }) => id)).toEqual(['drafted', 'old']);
});
