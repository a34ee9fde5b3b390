import { Stack } from '@/app/navigation/stack';
import { WidgetHelpScreen } from '@/app/widgets/widget-help-screen';

import { ActivityScreen } from './activity/activity-screen';
import { CheckInScreen } from './check-ins/check-in-screen';
import { CheckInsScreen } from './check-ins/check-ins-screen';
import { DatesScreen } from './dates/dates-screen';
import { RecentSignalsScreen } from './signals/recent-signals-screen';
import { SignalScreen } from './signals/signal-screen';

export const homeRoutes = (
  <>
    <Stack.Screen name="Dates" component={DatesScreen} />
    <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
    <Stack.Screen name="Signal" component={SignalScreen} />
    <Stack.Screen name="RecentSignals" component={RecentSignalsScreen} />
    <Stack.Screen name="CheckIns" component={CheckInsScreen} />
    <Stack.Screen name="CheckIn" component={CheckInScreen} />
    <Stack.Screen name="Activity" component={ActivityScreen} />
  </>
);
