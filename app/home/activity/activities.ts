/** Turns the viewer's unseen items into the rows of "From Sam". */
import type { SeenCollection, UnseenItem } from '@/services/api/types';
import type { Collection, SyncedRecord } from '@/services/sync/collections';
import type { Selection } from '@/services/sync/selections';

const CACHE_NAMES = {
  anniversaries: 'anniversaries',
  answers: 'answers',
  'check-ins': 'checkIns',
  comments: 'comments',
  contributions: 'contributions',
  gratitudes: 'gratitudes',
  memories: 'memories',
  plans: 'plans',
  reactions: 'reactions',
  reflections: 'reflections',
  signals: 'signals',
  songs: 'songs',
  'vision-cards': 'visionCards',
  'wish-items': 'wishItems',
} as const satisfies Record<SeenCollection, Collection>;

export type TaggedRecord = {
  [Name in SeenCollection]: { collection: Name; record: SyncedRecord<(typeof CACHE_NAMES)[Name]> };
}[SeenCollection];

/** One record, or a group of similar ones of which `record` is the newest. */
export type Activity = TaggedRecord & {
  /** The key that the records of a group share. */
  id: string;
  /** When `record` became visible to the viewer. */
  visibleAt: string;
  /** Empty for a record that has been seen. */
  unseenIds: string[];
  /** What a comment or a reaction belongs to. */
  target?: TaggedRecord;
};

/** Returns the selections that read the records and targets of `items`. */
export function buildSelections(items: UnseenItem[]): Selection[] {
  return Object.entries(CACHE_NAMES).flatMap(([collection, name]): Selection[] => {
    const ids = items.flatMap((item) => {
      if (item.collection === collection) return item.recordId;
      return item.targetCollection === collection ? (item.targetId ?? []) : [];
    });
    return ids.length > 0 ? [{ name, kind: 'ids', ids }] : [];
  });
}

export function getGroupKey({ collection, record }: TaggedRecord): string {
  switch (collection) {
    case 'comments':
      return `comments/${record.targetId}`;
    case 'contributions':
      return `contributions/${record.fundId}`;
    case 'memories':
      return record.isCapsule ? `capsules/${record.id}` : collection;
    case 'signals':
      return `signals/${record.kind}`;
    default:
      return collection;
  }
}

/** `items` and the result are newest first. An item without its record or target is left out. */
export function buildActivities(items: UnseenItem[], records: { id: string }[]): Activity[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));

  function findRecord(collection: string | null, id: string | null): TaggedRecord | undefined {
    const record = id === null ? undefined : recordsById.get(id);
    return record && ({ collection, record } as TaggedRecord);
  }

  const activitiesById = new Map<string, Activity>();
  for (const item of items) {
    const subject = findRecord(item.collection, item.recordId);
    const target = findRecord(item.targetCollection, item.targetId);
    if (!subject || (item.targetId && !target)) continue;
    const id = getGroupKey(subject);
    const activity: Activity = activitiesById.get(id) ?? {
      ...subject,
      id,
      visibleAt: item.createdAt,
      target,
      unseenIds: [],
    };
    activity.unseenIds.push(item.recordId);
    activitiesById.set(id, activity);
  }
  return [...activitiesById.values()];
}
