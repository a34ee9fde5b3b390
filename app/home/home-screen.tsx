import { type ReactElement, useState } from 'react';

import { NotificationBanner } from '@/app/notifications/notification-banner';
import { WelcomeCard } from '@/app/onboarding/welcome-card';
import { Deferred } from '@/components/deferred';
import { TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';

import { ActivityCard } from './activity/activity-card';
import { CheckInSheet } from './check-ins/check-in-sheet';
import { OwnCheckIn } from './check-ins/own-check-in';
import { Cover } from './cover/cover';
import { TimeZoneOffer } from './dates/time-zone-offer';
import { HomeHeader } from './home-header';
import { OnThisDay } from './on-this-day';
import { SignalButtons } from './signals/signal-buttons';
import { TodaysQuestionCard } from './todays-question-card';

export function HomeScreen(): ReactElement {
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  return (
    <TabScreen header={<HomeHeader onCheckIn={() => setIsCheckingIn(true)} />}>
      <ScrollBody hasFields={false}>
        <TimeZoneOffer />
        <Cover />
        <ActivityCard />
        <TodaysQuestionCard />
        <SignalButtons />
        <Deferred>
          <WelcomeCard />
          <NotificationBanner />
          <OwnCheckIn />
          <OnThisDay />
        </Deferred>
      </ScrollBody>
      {isCheckingIn && <CheckInSheet onClose={() => setIsCheckingIn(false)} />}
    </TabScreen>
  );
}
