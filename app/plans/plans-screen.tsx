import type { ReactElement } from 'react';

import { Header, TabScreen } from '@/components/screen';

export function PlansScreen(): ReactElement {
  return <TabScreen header={<Header title="Plans" />} />;
}
