import { buildQuestion, COUPLE_ID, NOW, TODAY } from '@/testing/fixtures';

import { buildDailyReminders } from './daily-reminders';

/** The questions' days run from midnight to midnight in UTC. */
function getInstantsByQuestionDate(questionDates: string[], time: string, timeZone: string) {
  const reminders = buildDailyReminders({
    coupleId: COUPLE_ID,
    unansweredQuestions: questionDates.map(buildQuestion),
    time,
    timeZone,
    now: new Date(NOW),
  });
  return Object.fromEntries(reminders.map(({ data, date }) => [data.questionDate, date]));
}

test('past days get no reminder', () => {
  expect(getInstantsByQuestionDate(['2027-01-07', TODAY], '20:00', 'UTC')).toEqual({
    [TODAY]: new Date('2027-01-08T20:00Z'),
  });
});

test('a time that has passed today starts tomorrow', () => {
  expect(getInstantsByQuestionDate([TODAY, '2027-01-09'], '08:00', 'UTC')).toEqual({
    '2027-01-09': new Date('2027-01-09T08:00Z'),
  });
});

test('a reminder at midnight belongs to the question that starts then', () => {
  expect(getInstantsByQuestionDate([TODAY, '2027-01-09'], '00:00', 'UTC')).toEqual({
    '2027-01-09': new Date('2027-01-09T00:00Z'),
  });
});

test.each([
  ['Pacific/Auckland', '08:00', '2027-01-09T19:00Z'],
  ['America/Los_Angeles', '20:00', '2027-01-09T04:00Z'],
])("in %s, %s falls within the couple's day of the question", (timeZone, time, expectedInstant) => {
  expect(getInstantsByQuestionDate(['2027-01-09'], time, timeZone)).toEqual({
    '2027-01-09': new Date(expectedInstant),
  });
});

test('the local time stays the same across a daylight-saving change', () => {
  expect(getInstantsByQuestionDate(['2027-03-27', '2027-03-28'], '20:00', 'Europe/Berlin')).toEqual(
    {
      '2027-03-27': new Date('2027-03-27T19:00Z'),
      '2027-03-28': new Date('2027-03-28T18:00Z'),
    },
  );
});
