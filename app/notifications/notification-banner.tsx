import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useAdapters } from '@/hooks/use-services';

/** Shown on Home. */
export function NotificationBanner(): ReactElement | null {
  const { notifications, system } = useAdapters();
  const { data: permission } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
  });
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      message="Notifications are off"
      action={{ label: 'Settings', onPress: system.openSettings }}
    />
  );
}
