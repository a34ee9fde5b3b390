import { plural, t } from '@lingui/core/macro';

import type { IconName } from '@/components/icon';
import { findReactionOption } from '@/components/responses/reaction-options';
import type { Person } from '@/hooks/use-couple';
import type { SeenCollection } from '@/services/api/types';
import type { SyncedRecord } from '@/services/sync/collections';

import type { Activity, TaggedRecord } from './activities';
import { describeCheckIn, getMood } from '../check-ins/moods';
import { describeSignal, SIGNAL_KINDS } from '../signals/signal-kinds';

const COLLECTION_ICONS: Record<Exclude<SeenCollection, 'check-ins' | 'signals'>, IconName> = {
  anniversaries: 'calendar-outline',
  answers: 'chatbubbles-outline',
  comments: 'chatbubble-outline',
  contributions: 'wallet-outline',
  gratitudes: 'flower-outline',
  memories: 'images-outline',
  plans: 'map-outline',
  reactions: 'happy-outline',
  reflections: 'moon-outline',
  songs: 'musical-notes-outline',
  'vision-cards': 'telescope-outline',
  'wish-items': 'gift-outline',
};

export function getActivityIcon({ collection, record }: Activity): IconName {
  if (collection === 'check-ins') return getMood(record.mood).icon;
  if (collection === 'signals') return SIGNAL_KINDS[record.kind].icon;
  if (collection === 'memories' && record.isCapsule) return 'hourglass-outline';
  return COLLECTION_ICONS[collection];
}

/** A capsule shows no photo before the viewer has opened it. */
export function getActivityPhotoKey({ collection, record }: Activity): string | null {
  if (collection === 'check-ins') return record.photoKey;
  if (collection === 'vision-cards') return record.imageKey;
  return collection === 'memories' && !record.isCapsule ? (record.photoKeys[0] ?? null) : null;
}

function getRecordText({ record }: TaggedRecord): string | null {
  if ('title' in record) return record.title;
  if ('text' in record) return record.text;
  if ('caption' in record) return record.caption;
  return 'note' in record ? record.note : null;
}

/** Returns the words that a row quotes. A reveal has none, so that Home does not spoil it. */
export function getActivityQuote(activity: Activity): string | null {
  const { collection, target, unseenIds } = activity;
  if (collection === 'comments') return getRecordText(activity);
  if (collection === 'answers' || unseenIds.length > 1) return null;
  return getRecordText(target ?? activity);
}

function describeMemories(memory: SyncedRecord<'memories'>, count: number): string {
  if (memory.isCapsule) return t`A time capsule is ready to open`;
  const photoCount = memory.photoKeys.length;
  if (count > 1 || photoCount < 2)
    return plural(count, { one: 'A new memory', other: '# new memories' });
  return plural(photoCount, { one: 'A new memory · # photo', other: 'A new memory · # photos' });
}

export function describeActivity(activity: Activity, partner: Person): string {
  const { collection, record, unseenIds } = activity;
  const partnerName = partner.displayName;
  const count = Math.max(1, unseenIds.length);
  switch (collection) {
    case 'anniversaries':
      return plural(count, { one: 'A new date to remember', other: '# new dates to remember' });
    case 'answers':
      return plural(count, { one: 'An answer to read', other: '# answers to read' });
    case 'check-ins':
      if (count === 1) return describeCheckIn(record.mood, partner);
      return plural(count, { one: '# check-in', other: '# check-ins' });
    case 'comments':
      return plural(count, { one: 'A new reply', other: '# new replies' });
    case 'contributions':
      return plural(count, { one: 'A new contribution', other: '# new contributions' });
    case 'gratitudes':
      return plural(count, { one: 'A thank-you', other: '# thank-yous' });
    case 'memories':
      return describeMemories(record, count);
    case 'plans':
      return plural(count, { one: 'A new plan', other: '# new plans' });
    case 'reactions': {
      const option = findReactionOption(record.kind);
      if (count === 1 && option) return option.describeReaction(partnerName);
      return plural(count, { one: 'A reaction', other: '# reactions' });
    }
    case 'reflections':
      return plural(count, { one: 'A shared reflection', other: '# shared reflections' });
    case 'signals':
      if (record.kind === 'thinking') return describeSignal(record, partner);
      return plural(count, { one: 'A heartbeat', other: '# heartbeats' });
    case 'songs':
      return plural(count, { one: 'A new song', other: '# new songs' });
    case 'vision-cards':
      return plural(count, { one: 'A new vision card', other: '# new vision cards' });
    case 'wish-items':
      return plural(count, { one: 'A new wish', other: '# new wishes' });
  }
}
