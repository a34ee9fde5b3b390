import { TODAY } from '@/testing/fixtures';
import { WIDGET_DATA } from '@/testing/widget-fixtures';

import { buildWidgetContent } from './widget-content';

test('the first day has a singular label', () => {
  expect(buildWidgetContent({ ...WIDGET_DATA, startDate: TODAY }, TODAY)).toMatchObject({
    dayCount: '1',
    dayCountLabel: 'day together',
  });
});

test.each([
  ['2027-02-13', 'First date', 'tomorrow'],
  ['2027-02-14', 'First date', 'today'],
  ['2027-02-15', '1 year together', 'in 317 days'],
])('on %s the next anniversary is "%s", %s', (today, anniversaryTitle, anniversaryCountdown) => {
  expect(buildWidgetContent(WIDGET_DATA, today)).toMatchObject({
    anniversaryTitle,
    anniversaryCountdown,
  });
});
