import { buildQuestion, TODAY } from '@/testing/fixtures';

import { getViewerDate } from './use-round-date';

// The couple's days are in UTC.
const AUCKLAND = { timeZone: 'Pacific/Auckland', today: '2027-01-09', currentQuestionDate: TODAY };
const HONOLULU = { timeZone: 'Pacific/Honolulu', today: '2027-01-07', currentQuestionDate: TODAY };

test.each([AUCKLAND, HONOLULU])("the current question is today's in $timeZone", (calendar) => {
  expect(getViewerDate(buildQuestion(TODAY), calendar)).toBe(calendar.today);
});

test.each([
  ['2027-01-07', '2027-01-08'],
  ['2027-01-06', '2027-01-07'],
])('the question of %s is from %s for a viewer 13 hours ahead', (questionDate, expectedDate) => {
  expect(getViewerDate(buildQuestion(questionDate), AUCKLAND)).toBe(expectedDate);
});

test("a custom question is from the viewer's date when it was asked", () => {
  const round = { questionDate: TODAY, customQuestion: { createdAt: '2027-01-08T01:00:00Z' } };

  expect(getViewerDate(round, HONOLULU)).toBe('2027-01-07');
});
