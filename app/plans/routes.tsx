import { Stack } from '@/app/navigation/stack';

import { PlaylistScreen } from './playlist/playlist-screen';

export const plansRoutes = <Stack.Screen name="Playlist" component={PlaylistScreen} />;
