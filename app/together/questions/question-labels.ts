import type { Person } from '@/hooks/use-couple';
import type { DailyQuestion } from '@/services/api/types';
import { formatTime } from '@/utils/date-format';
import { getLocalDate, getZonedInstant } from '@/utils/dates';

export const CATEGORY_LABELS: Record<DailyQuestion['category'], string> = {
  about_you: 'About you',
  adventures: 'Adventures',
  appreciation: 'Appreciation',
  everyday: 'Everyday life',
  future: 'The future',
  home: 'At home',
  memories: 'Memories',
  playful: 'Playful',
};

export function formatAsker(asker: Person): string {
  return `Asked by ${asker.inlineLabel}`;
}

/** Says when the question that starts at `startsAt` arrives, for a viewer in `timeZone`. */
export function formatNextQuestionTime(startsAt: string, today: string, timeZone: string): string {
  const date = getLocalDate(startsAt, timeZone);
  const isMidnight = getZonedInstant(date, '00:00', timeZone).getTime() === Date.parse(startsAt);
  if (isMidnight) return 'Next question at midnight';
  const time = formatTime(startsAt, timeZone);
  return date === today ? `Next question at ${time}` : `Next question tomorrow at ${time}`;
}
