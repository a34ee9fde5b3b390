import { formatNextQuestionTime, getCategoryLabel } from './question-labels';

const AUCKLAND_MIDNIGHT = '2027-01-09T11:00:00Z';

test.each([
  ['Pacific/Auckland', '2027-01-09', /^Next question at midnight$/],
  ['America/Los_Angeles', '2027-01-08', /^Next question tomorrow at 0?3:00/],
  ['America/Los_Angeles', '2027-01-09', /^Next question at 0?3:00/],
])('a viewer in %s on %s reads %s', (timeZone, today, expectedText) => {
  expect(formatNextQuestionTime(AUCKLAND_MIDNIGHT, today, timeZone)).toMatch(expectedText);
});

test('a known category has a label', () => {
  expect(getCategoryLabel('home')).toBe('At home');
});

test('an unknown category has no label', () => {
  expect(getCategoryLabel('seasons')).toBeUndefined();
});
