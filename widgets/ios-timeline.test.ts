import fc from 'fast-check';

import { buildQuestion, NOW } from '@/testing/fixtures';
import { WIDGET_DATA } from '@/testing/widget-fixtures';
import { getLocalDate } from '@/utils/dates';

import { buildDayCountTimeline, buildQuestionTimeline } from './ios-timeline';
import { buildWidgetContent } from './widget-content';

/** The 60 days from here include the spring clock changes of both hemispheres. */
const MARCH_1 = new Date('2027-03-01T12:00Z');

/** WidgetKit shows the last entry whose date has been reached. */
function getPropsAt(timeline, instant: Date | string) {
  return timeline.findLast(({ date }) => date <= new Date(instant)).props;
}

test.each([
  ['2027-03-01T23:59:59+01:00', '63'],
  ['2027-03-02T00:00:00+01:00', '64'],
  ['2027-03-28T23:59:59+02:00', '90'],
  ['2027-03-29T00:00:00+02:00', '91'],
  ['2027-04-29T23:59:59+02:00', '122'],
])('at %s in Berlin the day count is %s', (instant, expectedDayCount) => {
  const timeline = buildDayCountTimeline({ ...WIDGET_DATA, timeZone: 'Europe/Berlin' }, MARCH_1);

  expect(getPropsAt(timeline, instant).content.dayCount).toBe(expectedDayCount);
});

test.each(['America/Havana', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'the entry shown in %s is that of the local date',
  (timeZone) => {
    const data = { ...WIDGET_DATA, timeZone };
    const timeline = buildDayCountTimeline(data, MARCH_1);

    fc.assert(
      fc.property(fc.date({ min: MARCH_1, max: new Date('2027-04-29T12:00Z') }), (instant) => {
        const expectedContent = buildWidgetContent(data, getLocalDate(instant, timeZone));
        expect(getPropsAt(timeline, instant).content).toEqual(expectedContent);
      }),
      { seed: 1 },
    );
  },
);

test('after 60 days an invitation to open the app replaces the count', () => {
  const timeline = buildDayCountTimeline(WIDGET_DATA, MARCH_1);

  expect(getPropsAt(timeline, '2027-04-30T00:00Z')).toEqual({
    expiryMessage: 'Open Twinleaf to see your days',
  });
});

test.each([
  ['2027-01-08T23:59:59Z', buildQuestion('2027-01-08').text],
  ['2027-01-09T00:00:00Z', buildQuestion('2027-01-09').text],
  ['2027-01-22T23:59:59Z', buildQuestion('2027-01-22').text],
  ['2027-01-23T00:00:00Z', "Open Twinleaf to see today's question."],
])('at %s the question widget shows "%s"', (instant, expectedText) => {
  const timeline = buildQuestionTimeline(WIDGET_DATA, new Date(NOW));

  expect(getPropsAt(timeline, instant).content.text).toBe(expectedText);
});

test.each([buildDayCountTimeline, buildQuestionTimeline])(
  '%p returns no null, which UserDefaults rejects',
  (buildTimeline) => {
    const timeline = buildTimeline({ ...WIDGET_DATA, anniversaries: [] }, new Date(NOW));

    expect(JSON.stringify(timeline, (_key, value) => value ?? null)).not.toContain('null');
  },
);
