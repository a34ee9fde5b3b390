import { t } from '@lingui/core/macro';

import type { IconName } from '@/components/icon';
import type { Person } from '@/hooks/use-couple';

export interface Mood {
  /** The API's value, which is never shown. */
  value: number;
  label: string;
  icon: IconName;
}

export function listMoods(): Mood[] {
  return [
    { value: 1, label: t({ message: 'Rough', context: 'mood' }), icon: 'rainy-outline' },
    { value: 2, label: t({ message: 'Low', context: 'mood' }), icon: 'cloud-outline' },
    { value: 3, label: t({ message: 'Okay', context: 'mood' }), icon: 'partly-sunny-outline' },
    { value: 4, label: t({ message: 'Good', context: 'mood' }), icon: 'sunny-outline' },
    { value: 5, label: t({ message: 'Great', context: 'mood' }), icon: 'sparkles-outline' },
  ];
}

export function getMood(value: number): Mood {
  const mood = listMoods().find((candidate) => candidate.value === value);
  // A newer server can send a mood that this release does not know.
  return (
    mood ?? {
      value,
      label: t({ message: 'Something else', context: 'mood' }),
      icon: 'ellipse-outline',
    }
  );
}

export function describeCheckIn(mood: number, author: Person): string {
  const moodLabel = getMood(mood).label;
  const authorName = author.displayName;
  return author.isViewer ? t`Your day: ${moodLabel}` : t`${authorName}'s day: ${moodLabel}`;
}
