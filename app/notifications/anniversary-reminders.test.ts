import { buildAnniversaryReminders } from './anniversary-reminders';

const BIRTHDAY = { title: 'Secret birthday', date: '1994-02-20', recursYearly: true };
const OPTIONS = {
  coupleId: 'couple-id',
  startDate: '2021-05-07',
  anniversaries: [],
  timeZone: 'UTC',
  today: '2027-01-08',
};
const START_DATE_TIMES = ['2027-04-30T09:00', '2027-05-07T09:00'];

function listTimes(options) {
  return buildAnniversaryReminders({ ...OPTIONS, ...options }).map(({ date }) =>
    date.toISOString().slice(0, 16),
  );
}

test('the start date has a reminder a week before and on the day', () => {
  expect(listTimes({})).toEqual(START_DATE_TIMES);
});

test('a couple that starts today is first reminded next year', () => {
  expect(listTimes({ startDate: '2027-01-08' })).toEqual(['2028-01-01T09:00', '2028-01-08T09:00']);
});

test('anniversaries on one date share their reminders', () => {
  const anniversaries = [BIRTHDAY, { ...BIRTHDAY, date: '2022-02-20' }];

  expect(listTimes({ anniversaries })).toEqual([
    ...START_DATE_TIMES,
    '2027-02-13T09:00',
    '2027-02-20T09:00',
  ]);
});

test('a one-time anniversary that has passed has no reminder', () => {
  const anniversaries = [{ ...BIRTHDAY, recursYearly: false }];

  expect(listTimes({ anniversaries })).toEqual(START_DATE_TIMES);
});

test('both reminders are at 09:00 local time across a daylight saving change', () => {
  expect(listTimes({ startDate: '2021-03-30', timeZone: 'Europe/Berlin' })).toEqual([
    '2027-03-23T08:00',
    '2027-03-30T07:00',
  ]);
});

test("no reminder holds an anniversary's title", () => {
  const reminders = buildAnniversaryReminders({ ...OPTIONS, anniversaries: [BIRTHDAY] });

  expect(JSON.stringify(reminders)).not.toContain('Secret');
});
