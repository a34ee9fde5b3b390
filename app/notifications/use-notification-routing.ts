import { useEffect } from 'react';

import { useCoupleSession } from '@/hooks/use-couple-session';
import { useAdapters } from '@/hooks/use-services';

import { getNotificationRoute } from './notification-route';
import { useRouteOpener } from './use-route-opener';

/** Opens the screen of a tapped notification, and shows none about what is already on screen. */
export function useNotificationRouting(): void {
  const { notifications } = useAdapters();
  const { coupleId } = useCoupleSession().scope;
  const routeOpener = useRouteOpener();

  useEffect(() => {
    if (!routeOpener) return;
    notifications.setForegroundFilter((data) => {
      const route = getNotificationRoute(data, coupleId);
      return route !== null && !routeOpener.isRouteVisible(route);
    });
    const removeOpenListener = notifications.addOpenListener((data) => {
      const route = getNotificationRoute(data, coupleId);
      if (route) routeOpener.openRoute(route);
    });
    return () => {
      notifications.setForegroundFilter(null);
      removeOpenListener();
    };
  }, [notifications, coupleId, routeOpener]);
}
