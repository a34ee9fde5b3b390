import type { ReactElement } from 'react';

import { NotificationBanner } from '@/app/notifications/notification-banner';
import { TodaysQuestionCard } from '@/app/together/questions/todays-question-card';
import { AppText } from '@/components/app-text';
import { Row } from '@/components/layout';
import { Logo } from '@/components/logo';
import { TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { usePeople } from '@/hooks/use-couple';

import { DayCountCard } from './day-count-card';

export function HomeScreen(): ReactElement {
  const { viewer, partner } = usePeople();
  return (
    <TabScreen
      header={
        <Row>
          <Logo size={32} />
          <AppText variant="title" role="heading" numberOfLines={1}>
            {viewer.displayName} & {partner.displayName}
          </AppText>
        </Row>
      }
    >
      <ScrollBody>
        <NotificationBanner />
        <DayCountCard />
        <TodaysQuestionCard />
      </ScrollBody>
    </TabScreen>
  );
}
