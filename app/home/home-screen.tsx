import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { NotificationBanner } from '@/app/notifications/notification-banner';
import { TodaysQuestionCard } from '@/app/together/questions/todays-question-card';
import { AppText } from '@/components/app-text';
import { FlexColumn, Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Logo } from '@/components/logo';
import { PillButton } from '@/components/pill-button';
import { TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { usePeople } from '@/hooks/use-couple';

import { CheckInSheet } from './check-ins/check-in-sheet';
import { LatestCheckIns } from './check-ins/latest-check-ins';
import { DayCountCard } from './dates/day-count-card';
import { TimeZoneOffer } from './dates/time-zone-offer';
import { LatestSignal } from './signals/latest-signal';
import { SignalButtons } from './signals/signal-buttons';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { viewer, partner } = usePeople();
  const viewerName = viewer.displayName;
  const partnerName = partner.displayName;
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  return (
    <TabScreen
      header={
        <Row $gap="sm">
          <Logo size={32} />
          <FlexColumn>
            <AppText variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {t`${viewerName} & ${partnerName}`}
            </AppText>
          </FlexColumn>
          <PillButton
            label={t`Check in`}
            icon="partly-sunny-outline"
            onPress={() => setIsCheckingIn(true)}
          />
        </Row>
      }
    >
      <ScrollBody>
        <NotificationBanner />
        <TimeZoneOffer />
        <DayCountCard />
        <TodaysQuestionCard />
        <SignalButtons />
        <LatestSignal />
        <LatestCheckIns />
        <RowGroup>
          <ListRow
            title={t`Recent signals`}
            icon="heart-outline"
            tone="accent"
            onPress={() => navigation.navigate('RecentSignals')}
          />
          <ListRow
            title={t`Recent check-ins`}
            icon="partly-sunny-outline"
            onPress={() => navigation.navigate('CheckIns')}
          />
        </RowGroup>
      </ScrollBody>
      {isCheckingIn && <CheckInSheet onClose={() => setIsCheckingIn(false)} />}
    </TabScreen>
  );
}
