import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { HomeParamList } from '@/app/home/routes';
import type { MeParamList } from '@/app/me/routes';
import type { MemoriesParamList } from '@/app/memories/routes';
import type { NotificationsParamList } from '@/app/notifications/routes';
import type { OnboardingParamList } from '@/app/onboarding/routes';
import type { PlansParamList } from '@/app/plans/routes';
import type { TogetherParamList } from '@/app/together/routes';

export type TabParamList = {
  Home: undefined;
  /** `newMemory` opens the editor with these values. */
  Memories: { newMemory: { title: string; happenedOn: string } } | undefined;
  Together: { segment: 'question' | 'gratitude' | 'reflection' } | undefined;
  Plans: undefined;
  Me: undefined;
};

type StackParamList = OnboardingParamList &
  HomeParamList &
  MemoriesParamList &
  TogetherParamList &
  PlansParamList &
  MeParamList &
  NotificationsParamList & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    UnsentChanges: undefined;
  };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const Stack = createNativeStackNavigator<StackParamList>();
