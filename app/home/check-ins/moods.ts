import type { IconName } from '@/components/icon';

export interface Mood {
  /** The API's value, which is never shown. */
  value: number;
  label: string;
  icon: IconName;
}

export const MOODS: Mood[] = [
  { value: 1, label: 'Rough', icon: 'rainy-outline' },
  { value: 2, label: 'Low', icon: 'cloud-outline' },
  { value: 3, label: 'Okay', icon: 'partly-sunny-outline' },
  { value: 4, label: 'Good', icon: 'sunny-outline' },
  { value: 5, label: 'Great', icon: 'sparkles-outline' },
];

export function getMood(value: number): Mood {
  const mood = MOODS.find((candidate) => candidate.value === value);
  if (!mood) throw new Error(`mood=${value} must be an integer from 1 to 5`);
  return mood;
}
