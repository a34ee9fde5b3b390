import { type AppRoute, getRecordRoute } from '@/app/navigation/record-route';
import type { SeenCollection } from '@/services/api/types';

import type { Activity } from './activities';

/** A group of any other collection opens its newest record. */
const LIST_ROUTES: Partial<Record<SeenCollection, AppRoute>> = {
  answers: { name: 'QuestionHistory', params: undefined },
  'check-ins': { name: 'CheckIns', params: undefined },
  gratitudes: { name: 'Tabs', params: { screen: 'Together', params: { segment: 'gratitude' } } },
  memories: { name: 'Tabs', params: { screen: 'Memories' } },
  plans: { name: 'Tabs', params: { screen: 'Plans', params: { segment: 'future' } } },
  reflections: { name: 'Tabs', params: { screen: 'Together', params: { segment: 'reflection' } } },
  songs: { name: 'Playlist', params: undefined },
  'vision-cards': { name: 'Tabs', params: { screen: 'Plans', params: { segment: 'vision' } } },
  'wish-items': { name: 'Tabs', params: { screen: 'Plans', params: { segment: 'wishlist' } } },
};

export function getActivityRoute(activity: Activity): AppRoute {
  const listRoute = LIST_ROUTES[activity.collection];
  if (listRoute && activity.unseenIds.length > 1) return listRoute;

  const { collection, record } = activity.target ?? activity;
  switch (collection) {
    case 'answers':
      return getRecordRoute({ collection, ...record });
    case 'contributions':
      return getRecordRoute({ collection: 'funds', id: record.fundId });
    case 'comments':
    case 'reactions':
      throw new Error(`activity id=${activity.id} has no target`);
    default:
      return getRecordRoute({ collection, id: record.id });
  }
}
