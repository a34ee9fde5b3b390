import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { use, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { AppRoute } from '@/app/navigation/record-route';
import type { TabParamList } from '@/app/navigation/stack';
import { useCancelDialogs } from '@/components/dialog';
import { hasOverlay } from '@/components/overlay';
import { getQuestionKey } from '@/hooks/use-answers';
import { useAppLock } from '@/hooks/use-app-lock';
import { useTodaysQuestion } from '@/hooks/use-daily-questions';

interface RouteOpener {
  isRouteVisible(route: AppRoute): boolean;
  /** Brings `route` to the front. Open sheets stay beneath it, and dialogs are cancelled. */
  openRoute(route: AppRoute): void;
}

/**
 * For taps outside the app. Returns null while the app is locked, so that no heartbeat or reveal
 * plays beneath the lock screen.
 */
export function useRouteOpener(): RouteOpener | null {
  const navigation = use(NavigationContainerRefContext);
  const isUnlocked = useStore(useAppLock().state, ({ status }) => status === 'unlocked');
  const cancelDialogs = useCancelDialogs();
  const { question } = useTodaysQuestion();
  const todaysQuestionKey = question && getQuestionKey(question);

  return useMemo(() => {
    if (!navigation || !isUnlocked) return null;

    const isRouteVisible = ({ name, params }: AppRoute): boolean => {
      const topRoute = navigation.getRootState()?.routes.at(-1);
      if (topRoute && hasOverlay(topRoute.key)) return false;
      const currentRoute = navigation.getCurrentRoute();
      if (currentRoute?.name === 'Together' && name === 'Question') {
        const segment = (currentRoute.params as TabParamList['Together'])?.segment ?? 'question';
        return segment === 'question' && getQuestionKey(params) === todaysQuestionKey;
      }
      // `commentId` is a position within a screen.
      const recordParams = omit(params, 'commentId');
      return currentRoute?.name === name && isMatch(currentRoute.params ?? {}, recordParams);
    };

    return {
      isRouteVisible,
      openRoute(route) {
        cancelDialogs();
        if (isRouteVisible(route)) {
          navigation.dispatch(
            CommonActions.setParams(pick(route.params, 'commentId', 'questionDate')),
          );
          return;
        }
        Keyboard.dismiss();
        // `navigate` would replace the params of an open screen, in which the user may be typing.
        navigation.dispatch(StackActions.push(route.name, route.params));
      },
    };
  }, [navigation, isUnlocked, todaysQuestionKey, cancelDialogs]);
}
