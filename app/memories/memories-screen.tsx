import type { ReactElement } from 'react';

import { Header, TabScreen } from '@/components/screen';

export function MemoriesScreen(): ReactElement {
  return <TabScreen header={<Header title="Memories" />} />;
}
