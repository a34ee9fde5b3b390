import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { Person } from '@/hooks/use-couple';
import type { DailyQuestion } from '@/services/api/types';
import { formatDate, formatRelativeDate, formatTime } from '@/utils/date-format';
import { countDaysBetween, getLocalDate, getZonedInstant } from '@/utils/dates';
import { getYear } from '@/utils/relationship-dates';

type QuestionCategory = DailyQuestion['category'];

const CATEGORY_LABELS: Record<QuestionCategory, MessageDescriptor> = {
  about_you: msg({ message: 'About you', context: 'question category' }),
  adventures: msg({ message: 'Adventures', context: 'question category' }),
  appreciation: msg({ message: 'Appreciation', context: 'question category' }),
  everyday: msg({ message: 'Everyday life', context: 'question category' }),
  future: msg({ message: 'The future', context: 'question category' }),
  home: msg({ message: 'At home', context: 'question category' }),
  memories: msg({ message: 'Memories', context: 'question category' }),
  playful: msg({ message: 'Playful', context: 'question category' }),
};

/** Returns undefined for a category that a newer server has added. */
export function getCategoryLabel(category: QuestionCategory): string | undefined {
  return category in CATEGORY_LABELS ? i18n._(CATEGORY_LABELS[category]) : undefined;
}

export function formatQuestionAuthor({ isViewer, displayName: partnerName }: Person): string {
  return isViewer ? t`Asked by you` : t`Asked by ${partnerName}`;
}

/** Returns "Today", "Yesterday", a date of this year with its weekday, or one with its year. */
export function formatQuestionDate(date: string, today: string): string {
  const hasWeekday = countDaysBetween(date, today) > 1 && getYear(date) === getYear(today);
  return hasWeekday ? formatDate(date, 'weekday') : formatRelativeDate(date, today);
}

/** Says when the question that starts at `startsAt` arrives, for a viewer in `timeZone`. */
export function formatNextQuestionTime(startsAt: string, today: string, timeZone: string): string {
  const date = getLocalDate(startsAt, timeZone);
  const isMidnight = getZonedInstant(date, '00:00', timeZone).getTime() === Date.parse(startsAt);
  if (isMidnight) return t`Next question at midnight`;
  const time = formatTime(startsAt, timeZone);
  return date === today ? t`Next question at ${time}` : t`Next question tomorrow at ${time}`;
}
