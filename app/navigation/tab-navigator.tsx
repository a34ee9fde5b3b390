import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HomeScreen } from '@/app/home/home-screen';
import { MeScreen } from '@/app/me/me-screen';
import { MemoriesScreen } from '@/app/memories/memories-screen';
import { PlansScreen } from '@/app/plans/plans-screen';
import { TogetherScreen } from '@/app/together/together-screen';
import { WidgetUpdater } from '@/app/widgets/widget-updater';
import { Deferred } from '@/components/deferred';
import { LanguageBoundary } from '@/components/language-boundary';
import { useIdlePrefetch } from '@/hooks/use-idle-prefetch';
import type { CacheName } from '@/services/sync/record-cache';

import type { TabParamList } from './stack';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

/** The lists with which Memories and Plans open. */
const PREFETCHED_COLLECTIONS: CacheName[] = ['memories', 'photoPreviews', 'visionCards'];

export function TabNavigator(): ReactElement {
  useIdlePrefetch(PREFETCHED_COLLECTIONS);
  return (
    <>
      <LanguageBoundary>
        <Deferred>
          <WidgetUpdater />
        </Deferred>
      </LanguageBoundary>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <LanguageBoundary>{children}</LanguageBoundary>}
        tabBar={(props) => (
          <LanguageBoundary>
            <TabBar {...props} />
          </LanguageBoundary>
        )}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Memories" component={MemoriesScreen} />
        <Tab.Screen name="Together" component={TogetherScreen} />
        <Tab.Screen name="Plans" component={PlansScreen} />
        <Tab.Screen name="Me" component={MeScreen} />
      </Tab.Navigator>
    </>
  );
}
