import { MEMORY } from '@/testing/memories';

import { getRelationshipYear } from './relationship-years';
import { buildYearReview } from './year-review';

const YEAR = getRelationshipYear('2023-05-20', 4);

function buildReview(sources, year = YEAR) {
  return buildYearReview(year, {
    ...{ rounds: [], memories: [], gratitudes: [], songs: [], plans: [], reactions: [] },
    ...{ unseenMemoryIds: new Set(), timeZone: 'UTC', today: '2027-01-08' },
    ...sources,
  });
}

function buildMemory(id, fields = {}) {
  return { ...MEMORY, id, isSealed: false, ...fields };
}

test('a year has its first and last day, and neither neighbour', () => {
  const dates = ['2027-05-20', '2027-05-19', '2026-05-20', '2026-05-19'];

  const { months } = buildReview({
    memories: dates.map((date) => buildMemory(date, { happenedOn: date })),
  });

  expect(months.map(({ memories }) => memories.map(({ id }) => id))).toEqual([
    ['2026-05-20'],
    ['2027-05-19'],
  ]);
});

test.each([
  ['Pacific/Auckland', '2026-05-19T13:00:00Z', '2026-05-20'],
  ['Pacific/Honolulu', '2027-05-20T09:00:00Z', '2027-05-19'],
])('in %s, a thank-you of %s is dated %s', (timeZone, createdAt, expectedDate) => {
  const { months } = buildReview({ timeZone, gratitudes: [{ createdAt }] });

  expect(months[0].gratitudes[0].date).toBe(expectedDate);
});

describe('a question of the day before a year', () => {
  function listQuestionDates(year, questionDates) {
    const answer = { revealedAt: '2026-05-21T12:00:00Z' };
    const rounds = questionDates.map((questionDate) => ({
      questionDate,
      ownAnswer: answer,
      partnerAnswer: answer,
    }));
    const { months } = buildReview({ rounds }, year);
    return months.flatMap(({ questions }) => questions.map(({ questionDate }) => questionDate));
  }

  test('opens the first year', () => {
    const firstYear = getRelationshipYear('2026-05-20', 1);

    const dates = listQuestionDates(firstYear, ['2026-05-20', '2026-05-19', '2026-05-18']);

    expect(dates).toEqual(['2026-05-19', '2026-05-20']);
  });

  test('is left out of a later year', () => {
    expect(listQuestionDates(YEAR, ['2026-05-20', '2026-05-19'])).toEqual(['2026-05-20']);
  });
});

test('of the capsules, only one that the viewer has opened is included', () => {
  const { months } = buildReview({
    memories: [
      buildMemory('sealed', { isCapsule: true, isSealed: true }),
      buildMemory('ready', { isCapsule: true }),
      buildMemory('opened', { isCapsule: true }),
    ],
    unseenMemoryIds: new Set(['ready']),
  });

  expect(months[0].memories.map(({ id }) => id)).toEqual(['opened']);
});

test.each([
  ['2026-08-01', '2026-09-05T12:00:00Z', '2026-08-01'],
  ['2026-12-24', '2026-09-05T12:00:00Z', '2026-09-05'],
  [null, '2026-09-05T12:00:00Z', '2026-09-05'],
  ['2026-08-01', null, '2026-08-01'],
  [null, null, '2026-06-10'],
])(
  'a plan with targetDate=%s and doneAt=%s came true on %s',
  (targetDate, doneAt, expectedDate) => {
    const plan = { status: 'done', createdAt: '2026-06-10T12:00:00Z', targetDate, doneAt };

    expect(buildReview({ plans: [plan] }).months[0].plans[0].date).toBe(expectedDate);
  },
);

test('a plan that is not done is left out', () => {
  expect(buildReview({ plans: [{ status: 'planned', targetDate: '2026-08-01' }] }).months).toEqual(
    [],
  );
});

test('a loved memory is the cover, although another has more photos', () => {
  const { coverPhotoKey } = buildReview({
    memories: [
      buildMemory('trip', { photoKeys: ['a', 'b'] }),
      buildMemory('loved', { photoKeys: ['c'] }),
    ],
    reactions: [{ kind: 'love', targetId: 'loved' }],
  });

  expect(coverPhotoKey).toBe('c');
});
