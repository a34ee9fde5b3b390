import { Stack } from '@/app/navigation/stack';

import { PlaylistScreen } from './playlist/playlist-screen';

export type PlansParamList = {
  Playlist: undefined;
};

export const plansRoutes = <Stack.Screen name="Playlist" component={PlaylistScreen} />;
