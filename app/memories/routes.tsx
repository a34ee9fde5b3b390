import { Stack } from '@/app/navigation/stack';

import { MemoryScreen } from './detail/memory-screen';
import { ImportScreen } from './import/import-screen';

export const memoriesRoutes = (
  <>
    <Stack.Screen name="Memory" component={MemoryScreen} />
    <Stack.Screen name="PhotoImport" component={ImportScreen} />
  </>
);
