import { formatYearTitle, getCurrentYearNumber, getRelationshipYear } from './relationship-years';

test.each([
  ['2023-05-20', 1, '2023-05-20', '2024-05-19'],
  ['2023-05-20', 4, '2026-05-20', '2027-05-19'],
  ['2024-02-29', 1, '2024-02-29', '2025-02-27'],
  ['2024-02-29', 4, '2027-02-28', '2028-02-28'],
])('from %s, year %i runs from %s to %s', (startDate, yearNumber, firstDate, lastDate) => {
  expect(getRelationshipYear(startDate, yearNumber)).toEqual({ yearNumber, firstDate, lastDate });
});

test.each([
  ['2023-05-19', 1],
  ['2023-05-20', 1],
  ['2027-05-19', 4],
  ['2027-05-20', 5],
])('on %s, a couple of 2023-05-20 is in year %i', (today, expectedYearNumber) => {
  expect(getCurrentYearNumber('2023-05-20', today)).toBe(expectedYearNumber);
});

test.each([
  [4, 'Our fourth year'],
  [11, 'Our 11th year'],
  [22, 'Our 22nd year'],
])('year %i is titled "%s"', (yearNumber, expectedTitle) => {
  expect(formatYearTitle(getRelationshipYear('2000-01-01', yearNumber))).toBe(expectedTitle);
});
