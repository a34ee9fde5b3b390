import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { CenteredColumn } from '@/components/layout';
import { useCouple } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { formatDate } from '@/utils/date-format';
import { calculateDaysTogether } from '@/utils/relationship-dates';

export function DayCountCard(): ReactElement {
  const { startDate } = useCouple();
  const dayCount = calculateDaysTogether(startDate, useToday());
  return (
    <GradientCard>
      <CenteredColumn $gap="none">
        <AppText variant="hero" color="primary">
          <AppText variant="serif" color="primary" style={{ lineHeight: undefined }}>
            Day{' '}
          </AppText>
          {dayCount.toLocaleString()}
        </AppText>
        <Caption>together since {formatDate(startDate)}</Caption>
      </CenteredColumn>
    </GradientCard>
  );
}
