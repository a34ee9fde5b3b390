import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, getTitleVariant } from '@/components/app-text';
import { Button } from '@/components/button';
import { GradientCard } from '@/components/card';
import { SegmentedControl } from '@/components/segmented-control';
import { SyncBadge } from '@/components/sync-badge';
import { getSpacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-now';
import { useRecordWriter } from '@/hooks/use-records';
import { formatDaysLeft } from '@/utils/relationship-dates';

import { useToggleAction } from '../use-toggle-action';
import { countDaysLeft, formatTargetDate } from './plan-dates';
import { type Plan, PLAN_STATUSES, type PlanStatus, STATUS_STYLES } from './plan-status';
import { useStartMemory } from './use-start-memory';

const TitleCard = styled(GradientCard)`
  padding: ${({ theme }) => theme.spacing.lg + theme.spacing.xs}px;
  gap: ${getSpacing('xs')};
`;

function describeTargetDate(plan: Plan, today: string): string {
  if (!plan.targetDate) return plan.status === 'done' ? t`You did it` : t`No date yet`;
  const dateText = formatTargetDate(plan.targetDate, today);
  const daysLeft = countDaysLeft(plan, today);
  return daysLeft === undefined ? dateText : `${dateText} · ${formatDaysLeft(daysLeft)}`;
}

/** The date, title, note and status at the top of a plan's screen. */
export function PlanOverview({ plan }: { plan: Plan }): ReactElement {
  const today = useToday();
  const startMemory = useStartMemory(plan);
  const { updateRecord } = useRecordWriter('plans');
  const changeStatus = useToggleAction((status: PlanStatus) => updateRecord(plan, { status }));
  return (
    <>
      <TitleCard>
        <AppText variant="label" color="accent">
          {describeTargetDate(plan, today)}
        </AppText>
        <AppText variant={getTitleVariant(plan.title)} role="heading">
          {plan.title}
        </AppText>
        {plan.note ? <AppText selectable>{plan.note}</AppText> : null}
        <SyncBadge status={plan.syncStatus} />
      </TitleCard>
      <SegmentedControl
        radioGroupLabel={t`Status`}
        options={PLAN_STATUSES.map((value) => ({
          value,
          label: i18n._(STATUS_STYLES[value].label),
        }))}
        value={plan.status}
        onChange={(status) => void changeStatus(status)}
      />
      {plan.status === 'done' && (
        <Button
          label={t`Keep as a memory`}
          icon="sparkles"
          variant="tinted"
          onPress={startMemory}
        />
      )}
    </>
  );
}
