import { NOW } from '@/testing/fixtures';
import { WIDGET_DATA } from '@/testing/widget-fixtures';

import { findNextRefreshInstant } from './android-refresh';

test.each([
  ["the viewer's midnight", 'Europe/Berlin', NOW, '2027-01-09T00:00+01:00'],
  ["the end of the question's day", 'America/New_York', NOW, '2027-01-09T00:00Z'],
  [
    'midnight beyond the schedule',
    'America/New_York',
    '2027-02-01T12:00Z',
    '2027-02-02T00:00-05:00',
  ],
])('the next refresh is at %s', (_description, timeZone, now, expectedInstant) => {
  expect(findNextRefreshInstant({ ...WIDGET_DATA, timeZone }, new Date(now))).toEqual(
    new Date(expectedInstant),
  );
});
