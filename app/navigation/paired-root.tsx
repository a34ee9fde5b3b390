import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { homeRoutes } from '@/app/home/routes';
import { accountRoutes, coupleSettingsRoutes, publicRoutes } from '@/app/me/routes';
import { memoriesRoutes } from '@/app/memories/routes';
import { NotificationEffects } from '@/app/notifications/notification-effects';
import { notificationsRoutes } from '@/app/notifications/routes';
import { FirstAnswerTransfer } from '@/app/onboarding/use-first-answer';
import { OurYearScreen } from '@/app/our-year/our-year-screen';
import { plansRoutes } from '@/app/plans/routes';
import { LostChangesScreen } from '@/app/restore/lost-changes-screen';
import { FirstSyncScreen } from '@/app/sync/first-sync-screen';
import { togetherRoutes } from '@/app/together/routes';
import { QuestionWidgetRouter } from '@/app/widgets/question-widget-router';
import { useCoupleSession } from '@/hooks/use-couple-session';

import { Stack } from './stack';
import { StackRoot } from './stack-root';
import { TabNavigator } from './tab-navigator';

export function PairedRoot(): ReactElement {
  const isSynced = useStore(
    useCoupleSession().cache.summary,
    (summary) => summary.scheduleTimeZone !== null,
  );
  // A later full sync must not unmount a screen in which the user is typing.
  const [hasSynced, setHasSynced] = useState(isSynced);
  if (isSynced && !hasSynced) setHasSynced(true);

  if (!hasSynced) return <FirstSyncScreen />;
  return (
    <StackRoot
      effects={
        <>
          <FirstAnswerTransfer />
          <NotificationEffects />
          <QuestionWidgetRouter />
        </>
      }
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="LostChanges" component={LostChangesScreen} />
      <Stack.Screen name="OurYear" component={OurYearScreen} />
      {homeRoutes}
      {memoriesRoutes}
      {togetherRoutes}
      {plansRoutes}
      {notificationsRoutes}
      {coupleSettingsRoutes}
      {accountRoutes}
      {publicRoutes}
    </StackRoot>
  );
}
