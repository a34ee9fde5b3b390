import { Stack } from '@/app/navigation/stack';

import { GoalScreen } from './fund/goal-screen';
import { PlanScreen } from './future/plan-screen';
import { PlaylistScreen } from './playlist/playlist-screen';
import { SongScreen } from './playlist/song-screen';
import { WishScreen } from './wishlist/wish-screen';

export const plansRoutes = (
  <>
    <Stack.Screen name="Goal" component={GoalScreen} />
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Screen name="Playlist" component={PlaylistScreen} />
    <Stack.Screen name="Song" component={SongScreen} />
    <Stack.Screen name="Wish" component={WishScreen} />
  </>
);
