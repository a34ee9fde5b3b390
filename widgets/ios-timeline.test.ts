import fc from 'fast-check';

import { NOW } from '@/testing/fixtures';
import { WIDGET_DATA } from '@/testing/widget-fixtures';
import { getLocalDate } from '@/utils/dates';

import { buildIosTimeline } from './ios-timeline';
import { buildWidgetContent } from './widget-content';

/** WidgetKit shows the last entry whose date has been reached. */
function getContentAt(timeline, instant: Date | string) {
  return timeline.findLast(({ date }) => date <= new Date(instant)).props.content;
}

test.each([
  ['2027-01-08T23:59:59+01:00', '11'],
  ['2027-01-09T00:00:00+01:00', '12'],
  ['2027-03-28T23:59:59+02:00', '90'],
  ['2027-03-29T00:00:00+02:00', '91'],
  ['2028-01-09T00:00:00+01:00', '377'],
])('at %s in Berlin the day count is %s', async (instant, expectedDayCount) => {
  const data = { ...WIDGET_DATA, timeZone: 'Europe/Berlin' };

  const timeline = await buildIosTimeline(data, new Date(NOW));

  expect(getContentAt(timeline, instant).dayCount).toBe(expectedDayCount);
});

test.each(['America/Havana', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'for a year, the entry shown in %s is that of the local date',
  async (timeZone) => {
    const data = { ...WIDGET_DATA, timeZone };
    const timeline = await buildIosTimeline(data, new Date(NOW));
    const instants = fc.date({ min: new Date(NOW), max: new Date('2028-01-08T12:00Z') });

    fc.assert(
      fc.property(instants, (instant) => {
        const expectedContent = buildWidgetContent(data, getLocalDate(instant, timeZone));
        expect(getContentAt(timeline, instant)).toEqual(expectedContent);
      }),
      { seed: 1 },
    );
  },
);

test('the timeline holds no null, which UserDefaults rejects', async () => {
  const timeline = await buildIosTimeline({ ...WIDGET_DATA, anniversaries: [] }, new Date(NOW));

  expect(JSON.stringify(timeline, (_key, value) => value ?? null)).not.toContain('null');
});
