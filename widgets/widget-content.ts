import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';

import type { PaletteId } from '@/constants/palettes';
import { formatDate } from '@/utils/date-format';
import {
  type AnniversaryFields,
  calculateDaysTogether,
  findNextAnniversary,
  formatDaysLeft,
} from '@/utils/relationship-dates';

/** What the app gives the widgets. The content of any day follows from it. */
export interface WidgetData {
  startDate: string;
  anniversaries: AnniversaryFields[];
  /** The profile's time zone, whose midnight starts a new day. */
  timeZone: string;
  paletteId: PaletteId;
  /** The schedule from today on, latest first. It holds no custom question and no answer. */
  questions: { text: string; startsAt: string; endsAt: string }[];
}

/** The text that the day count widgets show on one day. */
export interface WidgetContent {
  dayCount: string;
  /** Stands below `dayCount`. */
  dayCountLabel: string;
  dayCountAccessibilityLabel: string;
  anniversaryTitle: string;
  anniversaryCountdown: string;
  anniversaryDate: string;
}

export function buildWidgetContent(data: WidgetData, today: string): WidgetContent {
  const dayCount = calculateDaysTogether(data.startDate, today);
  const { title, date, daysLeft } = findNextAnniversary(data.startDate, data.anniversaries, today);
  return {
    dayCount: i18n.number(dayCount),
    dayCountLabel: plural(dayCount, { one: 'day together', other: 'days together' }),
    dayCountAccessibilityLabel: plural(dayCount, {
      one: '# day together',
      other: '# days together',
    }),
    anniversaryTitle: title,
    anniversaryCountdown: formatDaysLeft(daysLeft),
    anniversaryDate: formatDate(date, 'dayMonth'),
  };
}

/** For Android, where the library's exported provider lets any app read a widget's image. */
export function redactTypedText(data: WidgetData): WidgetData {
  const title = t`Next anniversary`;
  return {
    ...data,
    anniversaries: data.anniversaries.map((anniversary) => ({ ...anniversary, title })),
  };
}
