import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import { AppText, Caption, SectionLabel } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Divider, FlexColumn, Row } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { useCouple } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { formatDate } from '@/utils/date-format';
import { calculateStartDateCountdown } from '@/utils/relationship-dates';

import { CountdownText } from './countdown-text';
import { StartDateSheet } from './start-date-sheet';

export function StartDateCard(): ReactElement {
  const { startDate, syncStatus } = useCouple();
  const countdown = calculateStartDateCountdown(startDate, useToday());
  const [editor, setEditor] = useState<{ startDate: string } | null>(null);
  return (
    <GradientCard>
      <Row>
        <FlexColumn $gap="none">
          <SectionLabel>{t`Together since`}</SectionLabel>
          <AppText variant="serif">{formatDate(startDate)}</AppText>
        </FlexColumn>
        <IconButton
          icon="pencil"
          label={t`Edit start date`}
          onPress={() => setEditor({ startDate })}
        />
      </Row>
      <Divider />
      <Row>
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">{countdown.title}</AppText>
          <Caption>{formatDate(countdown.date)}</Caption>
        </FlexColumn>
        <CountdownText daysLeft={countdown.daysLeft} />
      </Row>
      <SyncBadge status={syncStatus} />
      {editor && <StartDateSheet {...editor} onClose={() => setEditor(null)} />}
    </GradientCard>
  );
}
