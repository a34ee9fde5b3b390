import { Stack } from '@/app/navigation/stack';

import { MemoryScreen } from './detail/memory-screen';

export const memoriesRoutes = <Stack.Screen name="Memory" component={MemoryScreen} />;
