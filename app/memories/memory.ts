import { plural } from '@lingui/core/macro';

import type { LocalRecord } from '@/services/outbox/pending-records';
import type { Coordinates } from '@/services/platform/location';
import { formatDate } from '@/utils/date-format';

/** For a photo whose dimensions are not known yet. */
export const DEFAULT_ASPECT_RATIO = 4 / 3;

export type Memory = LocalRecord<'memories'>;

/** A `ready` capsule is past its open date, and has not yet been opened on this phone. */
export type CapsuleState = 'refused' | 'sealed' | 'ready' | 'opened';

export function getMemoryPin({ lat, lng }: Memory): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns null for a date after `today`, which means that the camera's clock was wrong. */
export function getPhotoDate(takenAt: string | null, today: string): string | null {
  const date = takenAt?.slice(0, today.length);
  return date && date <= today ? date : null;
}

/** The title of a memory that the user has not named. */
export function formatDefaultTitle(happenedOn: string): string {
  return formatDate(happenedOn);
}

/** Returns the weekday if the title already is the date. */
export function formatDateCaption(
  { title, happenedOn }: Pick<Memory, 'title' | 'happenedOn'>,
  style: 'full' | 'dayMonth',
): string {
  return formatDate(happenedOn, title === formatDefaultTitle(happenedOn) ? 'weekdayName' : style);
}

export function formatPhotoCount(photoCount: number): string {
  return plural(photoCount, { one: '# photo', other: '# photos' });
}
