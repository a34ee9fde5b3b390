import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NotificationPermission } from '@/services/platform/notifications';

import { useAdapters } from './use-services';

interface PermissionState {
  /** undefined until the first check completes. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt. */
  requestPermission: () => Promise<void>;
}

/** Checks again on foreground, because the user can change the permission in Settings. */
export function useNotificationPermission(): PermissionState {
  const { notifications, system } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
  });
  useEffect(() => system.addForegroundListener(() => void refetch()), [system, refetch]);

  return {
    permission,
    async requestPermission() {
      await notifications.requestPermission();
      await refetch();
    },
  };
}
