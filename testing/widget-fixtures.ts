import { addDays } from '@/utils/dates';
import type { WidgetData } from '@/widgets/widget-content';

import { buildQuestion, TODAY } from './fixtures';

/** On `TODAY` this is day 11, and the anniversary is 37 days away. */
export const WIDGET_DATA: WidgetData = {
  startDate: '2026-12-29',
  anniversaries: [{ title: 'First date', date: '2026-02-14', recursYearly: true }],
  timeZone: 'UTC',
  paletteId: 'blossom',
  questions: Array.from({ length: 15 }, (_, index) => {
    const { text, startsAt, endsAt } = buildQuestion(addDays(TODAY, 14 - index));
    return { text, startsAt, endsAt };
  }),
};
