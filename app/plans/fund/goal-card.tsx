import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useConfirm } from '@/components/dialog';
import { IconTile } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { FlexColumn, Row, SpacedRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { ProgressBar } from '@/components/progress-bar';
import { SyncBadge } from '@/components/sync-badge';
import type { Goal } from '@/hooks/use-goals';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { useRecordWriter } from '@/hooks/use-records';
import { calculateProgress, formatMoney } from '@/utils/money';

import { useToggleAction } from '../use-toggle-action';
import type { GoalEditors } from './use-goal-editors';

/** A longer total does not fit a narrow phone in the display size. */
const MAX_DISPLAY_LENGTH = 10;

interface GoalCardProps {
  goal: Goal;
  editors: GoalEditors;
  children?: ReactNode;
}

/** Says how far the goal is, and finishes or reopens it. */
function GoalStatus({ goal: { fund, total }, editors }: GoalCardProps): ReactElement {
  const confirmAction = useConfirm();
  const { updateRecord } = useRecordWriter('funds');
  const setIsFinished = useToggleAction((isFinished: boolean) =>
    updateRecord(fund, { isFinished }),
  );
  const { isReached, difference } = calculateProgress(total, fund.goalAmount);
  const differenceAmount = formatMoney(difference, useMoneyFormat(fund.currency));

  async function finishEarly(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'checkmark-done',
      title: t`Finish this goal?`,
      message: t`It stays under "Earlier goals" with its contributions.`,
      confirmLabel: t`Finish`,
    });
    if (isConfirmed) await setIsFinished(true);
  }

  async function startNextGoal(): Promise<void> {
    if (await setIsFinished(true)) editors.addGoal();
  }

  if (fund.isFinished) {
    return (
      <SpacedRow>
        <Caption>{t`This goal is finished.`}</Caption>
        <PillButton label={t`Reopen goal`} color="primary" onPress={() => setIsFinished(false)} />
      </SpacedRow>
    );
  }
  if (!isReached) {
    return (
      <SpacedRow>
        <Caption>{t`${differenceAmount} to go`}</Caption>
        <PillButton label={t`Finish goal`} color="primary" onPress={finishEarly} />
      </SpacedRow>
    );
  }
  return (
    <>
      <AppText variant="label" color="accent">
        {difference === '0'
          ? t`You reached your goal.`
          : t`You reached your goal, with ${differenceAmount} to spare.`}
      </AppText>
      <Button label={t`Finish, and start a new goal`} onPress={startNextGoal} />
    </>
  );
}

export function GoalCard({ goal, editors, children }: GoalCardProps): ReactElement {
  const { fund, total } = goal;
  const format = useMoneyFormat(fund.currency);
  const { percent } = calculateProgress(total, fund.goalAmount);
  const totalText = formatMoney(total, format);
  const goalAmount = formatMoney(fund.goalAmount, format);

  return (
    <Card>
      <Row>
        <IconTile icon={fund.isFinished ? 'checkmark-done' : 'flag-outline'} />
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">{fund.goalName}</AppText>
          <Caption>{t`Goal ${goalAmount}`}</Caption>
        </FlexColumn>
        <IconButton icon="pencil" label={t`Edit goal`} onPress={() => editors.editGoal(fund)} />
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
        <AppText variant="bodyStrong">{t`${percent}%`}</AppText>
      </Row>
      <ProgressBar progress={percent / 100} label={t`Saved so far`} />
      <GoalStatus {...{ goal, editors }} />
      <SyncBadge status={fund.syncStatus} />
      {children}
    </Card>
  );
}
