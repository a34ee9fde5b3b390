import type { QueryClient } from '@tanstack/react-query';

import type { PlatformAdapters } from '@/services/platform/adapters';
import { removeItemsByPrefix } from '@/services/platform/storage';

/** Removes everything that came from the server. Unsent work stays, keyed by its user. */
export async function clearLocalData(
  adapters: PlatformAdapters,
  queryClient: QueryClient,
): Promise<void> {
  queryClient.clear();
  // One failing step must prevent neither the others nor the sign-out.
  await Promise.allSettled([
    removeItemsByPrefix(adapters.keyValueStore, 'cache/'),
    adapters.fileStore.clearCaches(),
    adapters.notifications.clearNotifications(),
    adapters.widgets.updateWidgets(null),
  ]);
}
