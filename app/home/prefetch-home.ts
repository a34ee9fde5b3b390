import type { UnseenItem } from '@/services/api/types';
import type { AppServices } from '@/services/app-services';
import type { CacheName } from '@/services/sync/record-cache';

import { buildSelections } from './activity/activities';

const WHOLE_COLLECTIONS: CacheName[] = ['anniversaries', 'plans'];
const NEWEST_ITEM_COLLECTIONS: CacheName[] = [
  'schedule',
  'answers',
  'customQuestions',
  'signals',
  'checkIns',
];
/** Keeps the records of the partner's card until Home has mounted. */
const ACTIVITY_GC_TIME_MS = 5000;

/** Reads what Home and the tab bar show, so that a launch renders them once and nothing shifts. */
export async function prefetchHome({ session, queryClient }: AppServices): Promise<void> {
  const queries = session.state.getState().account?.state.getState().coupleSession?.queries;
  if (!queries) return;

  const prefetchActivities = async (): Promise<void> => {
    const itemsQuery = queries.getCollectionQuery('unseenItems');
    await queryClient.prefetchQuery(itemsQuery);
    const items = queryClient.getQueryData<UnseenItem[]>(itemsQuery.queryKey);
    // A revocation or an unpairing can clear the queries during a launch.
    if (!items) return;
    const query = queries.buildSelectionQuery(buildSelections(items));
    await queryClient.prefetchQuery({ ...query, gcTime: ACTIVITY_GC_TIME_MS });
  };
  const homeQueries = [
    ...WHOLE_COLLECTIONS.map((name) => queries.getCollectionQuery(name)),
    ...NEWEST_ITEM_COLLECTIONS.map((name) => queries.getNewestItemsQuery(name)),
  ];
  await Promise.all([
    prefetchActivities(),
    ...homeQueries.map((query) => queryClient.prefetchQuery(query)),
  ]);
}
