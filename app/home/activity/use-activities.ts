import { useMemo } from 'react';

import { usePeople } from '@/hooks/use-couple';
import { useNow } from '@/hooks/use-now';
import { useNewestItems, useSelectedItems } from '@/hooks/use-selections';
import { RECENT_DAY_COUNT } from '@/hooks/use-signals';
import { useUnseenItems } from '@/hooks/use-unseen';
import { DAY_MS } from '@/utils/dates';

import {
  type Activity,
  buildActivities,
  buildSelections,
  getGroupKey,
  type TaggedRecord,
} from './activities';

const CHECK_IN_DAY_COUNT = 2;

function buildSeenActivity(subject: TaggedRecord, visibleAt: string): Activity {
  return { ...subject, id: getGroupKey(subject), visibleAt, unseenIds: [] };
}

/** Returns the partner's latest signal and check-in, while each is recent. */
function useLatestActivities(): Activity[] {
  const partnerId = usePeople().partner.id;
  const nowMs = useNow().getTime();
  const signal = useNewestItems('signals')?.find(({ senderId }) => senderId === partnerId);
  const checkIn = useNewestItems('checkIns')?.find(({ authorId }) => authorId === partnerId);
  const getAgeDays = (instant: string): number => (nowMs - Date.parse(instant)) / DAY_MS;

  const activities: Activity[] = [];
  if (signal && getAgeDays(signal.sentAt) < RECENT_DAY_COUNT) {
    activities.push(buildSeenActivity({ collection: 'signals', record: signal }, signal.sentAt));
  }
  if (checkIn && getAgeDays(checkIn.createdAt) < CHECK_IN_DAY_COUNT) {
    activities.push(
      buildSeenActivity({ collection: 'check-ins', record: checkIn }, checkIn.createdAt),
    );
  }
  return activities;
}

/** Returns the `unseenCount` unseen rows, newest first, and then the latest signal and check-in. */
export function useActivities(): {
  activities: Activity[];
  unseenCount: number;
  isLoading: boolean;
} {
  const { items, isLoading } = useUnseenItems();
  const records = useSelectedItems(...buildSelections(items));
  const unseenActivities = useMemo(() => buildActivities(items, records ?? []), [items, records]);
  const seenActivities = useLatestActivities().filter(
    (latest) => !unseenActivities.some(({ id }) => id === latest.id),
  );
  return {
    activities: [...unseenActivities, ...seenActivities],
    unseenCount: unseenActivities.length,
    isLoading: isLoading || !records,
  };
}
