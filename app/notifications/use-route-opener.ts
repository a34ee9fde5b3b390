import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useMemo } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { TabParamList } from '@/app/navigation/stack';
import { getQuestionKey } from '@/hooks/use-answers';
import { useAppLock } from '@/hooks/use-app-lock';
import { useTodaysQuestion } from '@/hooks/use-daily-questions';

import type { NotificationRoute } from './notification-route';

interface RouteOpener {
  isRouteVisible(route: NotificationRoute): boolean;
  /** Does nothing if `route` is visible. */
  openRoute(route: NotificationRoute): void;
}

/**
 * For taps outside the app. Returns null while the app is locked, so that no heartbeat or reveal
 * plays beneath the lock screen.
 */
export function useRouteOpener(): RouteOpener | null {
  const navigation = use(NavigationContainerRefContext);
  const isUnlocked = useStore(useAppLock().state, ({ status }) => status === 'unlocked');
  const { question } = useTodaysQuestion();
  const todaysQuestionKey = question && getQuestionKey(question);

  return useMemo(() => {
    if (!navigation || !isUnlocked) return null;

    const isRouteVisible = ({ name, params }: NotificationRoute): boolean => {
      const currentRoute = navigation.getCurrentRoute();
      if (currentRoute?.name === 'Together' && name === 'Question') {
        const segment = (currentRoute.params as TabParamList['Together'])?.segment ?? 'question';
        return segment === 'question' && getQuestionKey(params) === todaysQuestionKey;
      }
      return currentRoute?.name === name && shallow<unknown>(currentRoute.params, params);
    };

    return {
      isRouteVisible,
      openRoute(route) {
        if (isRouteVisible(route)) return;
        // `navigate` would replace the params of an open screen, in which the user may be typing.
        navigation.dispatch(StackActions.push(route.name, route.params));
      },
    };
  }, [navigation, isUnlocked, todaysQuestionKey]);
}
