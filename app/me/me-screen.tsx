import type { ReactElement } from 'react';

import { Header, TabScreen } from '@/components/screen';

export function MeScreen(): ReactElement {
  return <TabScreen header={<Header title="Me" />} />;
}
