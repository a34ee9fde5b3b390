import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useAppLock } from '@/hooks/use-app-lock';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useAdapters } from '@/hooks/use-services';

import { getNotificationRoute, type NotificationRoute } from './notification-route';

/** Opens the screen of a tapped notification, and shows none for the screen that is open. */
export function useNotificationRouting(): void {
  const { notifications } = useAdapters();
  const { coupleId } = useCoupleSession().scope;
  const navigation = useNavigation();
  const isUnlocked = useStore(useAppLock().state, ({ status }) => status === 'unlocked');

  useEffect(() => {
    // A tap waits for the unlock, so that no heartbeat or reveal plays beneath the lock screen.
    if (!isUnlocked) return;

    function isRouteOpen({ name, params }: NotificationRoute): boolean {
      const openRoute = navigation.getState()?.routes.at(-1);
      return openRoute?.name === name && shallow<unknown>(openRoute.params, params);
    }

    notifications.setForegroundFilter((data) => {
      const route = getNotificationRoute(data, coupleId);
      return route !== null && !isRouteOpen(route);
    });
    const removeOpenListener = notifications.addOpenListener((data) => {
      const route = getNotificationRoute(data, coupleId);
      if (route === null || isRouteOpen(route)) return;
      // `navigate` would replace the params of an open screen, in which the user may be typing.
      navigation.dispatch(StackActions.push(route.name, route.params));
    });
    return () => {
      notifications.setForegroundFilter(null);
      removeOpenListener();
    };
  }, [notifications, coupleId, navigation, isUnlocked]);
}
