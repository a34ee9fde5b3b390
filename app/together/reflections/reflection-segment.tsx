import type { ReactElement } from 'react';

import { Header, TabScreen } from '@/components/screen';

export function ReflectionSegment({
  segmentControl,
}: {
  segmentControl: ReactElement;
}): ReactElement {
  return (
    <TabScreen
      header={
        <>
          <Header title="Together" />
          {segmentControl}
        </>
      }
    />
  );
}
