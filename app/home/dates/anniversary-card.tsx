import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { IconTile } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { useToday } from '@/hooks/use-now';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { formatDate } from '@/utils/date-format';
import { calculateCountdown } from '@/utils/relationship-dates';

import { CountdownText } from './countdown-text';

export type Anniversary = LocalRecord<'anniversaries'>;

export function AnniversaryCard({
  anniversary,
  onEdit,
}: {
  anniversary: Anniversary;
  onEdit: () => void;
}): ReactElement {
  const { title, date, recursYearly, syncStatus } = anniversary;
  const countdown = calculateCountdown(anniversary, useToday());
  return (
    <TouchableCard accessibilityHint={t`Edits this anniversary`} onPress={onEdit}>
      <Row>
        <IconTile
          icon={recursYearly ? 'gift-outline' : 'calendar-outline'}
          tone={recursYearly ? 'accent' : 'primary'}
        />
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">{title}</AppText>
          <Caption>
            {formatDate(date, 'short')} ·{' '}
            {recursYearly
              ? t({ message: 'Yearly', context: 'recurrence' })
              : t({ message: 'Once', context: 'recurrence' })}
          </Caption>
        </FlexColumn>
        {countdown && <CountdownText daysLeft={countdown.daysLeft} />}
      </Row>
      <SyncBadge status={syncStatus} />
    </TouchableCard>
  );
}
