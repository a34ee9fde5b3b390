import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Card, TintGradient } from '@/components/card';
import { IconTile } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { FlexColumn, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { SyncBadge } from '@/components/sync-badge';
import type { LocalFund } from '@/hooks/use-fund';
import { calculateProgress, formatMoney, type MoneyFormat } from '@/utils/money';

/** A longer total does not fit a narrow phone in the display size. */
const MAX_DISPLAY_LENGTH = 10;

interface GoalCardProps {
  fund: LocalFund;
  total: string;
  format: MoneyFormat;
  onEdit: () => void;
}

export function GoalCard({ fund, total, format, onEdit }: GoalCardProps): ReactElement {
  const { percent, isReached, difference } = calculateProgress(total, fund.goalAmount);
  const totalText = formatMoney(total, format);
  const goalAmount = formatMoney(fund.goalAmount, format);
  const differenceAmount = formatMoney(difference, format);

  return (
    <Card style={{ overflow: 'hidden' }}>
      {isReached && <TintGradient />}
      <Row>
        <IconTile
          icon={isReached ? 'sparkles' : 'flag-outline'}
          tone={isReached ? 'accent' : 'primary'}
        />
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">{fund.goalName}</AppText>
          <Caption>{t`Goal ${goalAmount}`}</Caption>
        </FlexColumn>
        <IconButton icon="pencil" label={t`Edit goal`} onPress={onEdit} />
      </Row>
      <Row>
        <FlexColumn>
          <AppText
            variant={totalText.length > MAX_DISPLAY_LENGTH ? 'serif' : 'display'}
            color="primary"
          >
            {totalText}
          </AppText>
        </FlexColumn>
        <AppText variant="title">{t`${percent}%`}</AppText>
      </Row>
      <ProgressBar progress={percent / 100} label={t`Saved so far`} />
      {isReached ? (
        <AppText variant="bodyStrong" color="accent">
          {difference === '0'
            ? t`You reached your goal.`
            : t`You reached your goal, with ${differenceAmount} to spare.`}
        </AppText>
      ) : (
        <Caption>{t`${differenceAmount} to go`}</Caption>
      )}
      <SyncBadge status={fund.syncStatus} />
    </Card>
  );
}
