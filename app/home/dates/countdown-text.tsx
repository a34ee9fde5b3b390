import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';

export function CountdownText({ daysLeft }: { daysLeft: number }): ReactElement {
  if (daysLeft === 0) {
    return (
      <AppText variant="serif" color="accent">
        Today
      </AppText>
    );
  }
  return (
    <AppText variant="serif" color="primary">
      {daysLeft.toLocaleString()}
      <Caption style={{ lineHeight: undefined }}> {daysLeft === 1 ? 'day' : 'days'}</Caption>
    </AppText>
  );
}
