import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card, TouchableCard } from '@/components/card';
import { Icon, IconTile } from '@/components/icon';
import { Column, FlexColumn, Row } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { ProgressBar } from '@/components/progress-bar';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSize, getSpacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-now';
import type { PlanStep } from '@/hooks/use-plan-steps';

import { countDaysLeft, formatTargetDate } from './plan-dates';
import { type Plan, STATUS_STYLES } from './plan-status';
import { useStartMemory } from './use-start-memory';

/** What follows the summary moves below it where the title would have too little room. */
const WrappingLine = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  row-gap: ${getSpacing('xs')};
  column-gap: ${getSpacing('sm')};
`;

const SummarySlot = styled.View`
  flex: 1 1 150px;
  min-height: ${getSize('touchTarget')};
  justify-content: center;
`;

function PlanSummary({ plan }: { plan: Plan }): ReactElement {
  const today = useToday();
  const { icon, tone } = STATUS_STYLES[plan.status];
  return (
    <Row>
      <IconTile {...{ icon, tone }} />
      <FlexColumn $gap="none">
        <AppText variant="bodyStrong" numberOfLines={3}>
          {plan.title}
        </AppText>
        {plan.targetDate ? <Caption>{formatTargetDate(plan.targetDate, today)}</Caption> : null}
      </FlexColumn>
    </Row>
  );
}

function StepProgress({ steps }: { steps: PlanStep[] }): ReactElement {
  const stepCount = steps.length;
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <Row>
      <FlexColumn>
        <ProgressBar progress={doneCount / stepCount} label={t`Steps done`} />
      </FlexColumn>
      <Caption>{t`${doneCount} of ${stepCount}`}</Caption>
    </Row>
  );
}

function formatCountdown(daysLeft: number): string {
  if (daysLeft === 0) return t`Today`;
  if (daysLeft === 1) return t`Tomorrow`;
  return plural(daysLeft, { one: 'In # day', other: 'In # days' });
}

/** Its two controls are siblings, because screen readers skip a nested one. */
function DonePlanCard({ plan, onOpen }: { plan: Plan; onOpen: () => void }): ReactElement {
  const { title } = plan;
  const startMemory = useStartMemory(plan);
  return (
    <Card>
      <WrappingLine>
        <SummarySlot>
          <Touchable accessibilityHint={t`Opens this plan`} hitSlop={12} onPress={onOpen}>
            <PlanSummary plan={plan} />
          </Touchable>
        </SummarySlot>
        <PillButton
          label={t`Keep as a memory`}
          aria-label={t`Keep as a memory: ${title}`}
          color="primary"
          onPress={startMemory}
        />
      </WrappingLine>
      <SyncBadge status={plan.syncStatus} />
    </Card>
  );
}

interface PlanCardProps {
  plan: Plan;
  /** Undefined if the plan has none. */
  steps: PlanStep[] | undefined;
}

export const PlanCard = memo(function PlanCard({ plan, steps }: PlanCardProps): ReactElement {
  const navigation = useNavigation();
  const daysLeft = countDaysLeft(plan, useToday());
  const openPlan = (): void => navigation.navigate('Plan', { planId: plan.id });
  if (plan.status === 'done') return <DonePlanCard plan={plan} onOpen={openPlan} />;
  return (
    <TouchableCard accessibilityHint={t`Opens this plan`} onPress={openPlan}>
      <WrappingLine>
        <SummarySlot>
          <PlanSummary plan={plan} />
        </SummarySlot>
        <Column>
          {daysLeft === undefined ? (
            <Icon name="chevron-forward" size={18} color="textMuted" />
          ) : (
            <Badge label={formatCountdown(daysLeft)} />
          )}
        </Column>
      </WrappingLine>
      {steps && <StepProgress steps={steps} />}
      <SyncBadge status={plan.syncStatus} />
    </TouchableCard>
  );
});
