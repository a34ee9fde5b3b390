import { getStatusForDate, sortPlans } from './plan-status';

test('planned plans come first by date, then ideas, then done plans from the latest', () => {
  const plans = [
    { title: '6', status: 'done', targetDate: '2026-01-01' },
    { title: '5', status: 'done', targetDate: '2026-06-01' },
    { title: '4', status: 'idea', targetDate: null },
    { title: '3', status: 'planned', targetDate: null },
    { title: '2', status: 'planned', targetDate: '2027-03-01' },
    { title: '1', status: 'planned', targetDate: '2027-02-01' },
  ];

  expect(sortPlans(plans).map(({ title }) => title)).toEqual(['1', '2', '3', '4', '5', '6']);
});

test.each([
  [undefined, null, 'idea'],
  [undefined, '2027-03-01', 'planned'],
  [{ status: 'idea', targetDate: null }, '2027-03-01', 'planned'],
  [{ status: 'idea', targetDate: '2027-03-01' }, '2027-03-01', 'idea'],
  [{ status: 'planned', targetDate: '2027-03-01' }, null, 'planned'],
  [{ status: 'done', targetDate: null }, '2027-03-01', 'done'],
])('the plan %j saved with the date %s is %s', (plan, targetDate, expectedStatus) => {
  expect(getStatusForDate(plan, targetDate)).toBe(expectedStatus);
});
