import { addCommentId, type AppRoute, getRecordRoute } from '@/app/navigation/record-route';
import type { SeenCollection } from '@/services/api/types';

import type { Activity, TaggedRecord } from './activities';

/** A group of any other collection opens its newest record. */
const LIST_ROUTES: Partial<Record<SeenCollection, AppRoute>> = {
  'check-ins': { name: 'CheckIns', params: undefined },
  gratitudes: { name: 'Tabs', params: { screen: 'Together', params: { segment: 'gratitude' } } },
  memories: { name: 'Tabs', params: { screen: 'Memories' } },
  plans: { name: 'Tabs', params: { screen: 'Plans', params: { segment: 'future' } } },
  reflections: { name: 'Tabs', params: { screen: 'Together', params: { segment: 'reflection' } } },
  songs: { name: 'Playlist', params: undefined },
  'vision-cards': { name: 'Tabs', params: { screen: 'Plans', params: { segment: 'vision' } } },
  'wish-items': { name: 'Tabs', params: { screen: 'Plans', params: { segment: 'wishlist' } } },
};

function getTaggedRecordRoute({ collection, record }: TaggedRecord): AppRoute {
  switch (collection) {
    case 'answers':
      return getRecordRoute({ collection, ...record });
    case 'contributions':
      return getRecordRoute({ collection: 'funds', id: record.fundId });
    case 'comments':
    case 'reactions':
      throw new Error(`response id=${record.id} has no target`);
    default:
      return getRecordRoute({ collection, id: record.id });
  }
}

export function getActivityRoute(activity: Activity): AppRoute {
  const { collection, unseenIds, target } = activity;
  const listRoute = LIST_ROUTES[collection];
  if (listRoute && unseenIds.length > 1) return listRoute;
  const route = getTaggedRecordRoute(target ?? activity);
  return collection === 'comments' ? addCommentId(route, unseenIds.at(-1)) : route;
}
