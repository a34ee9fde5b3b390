import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Divider, FlexColumn } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getRadius, getSpacing, type Tone } from '@/constants/theme';
import { useToday } from '@/hooks/use-now';
import { formatDate } from '@/utils/date-format';
import { countDaysBetween, getDateFormatter } from '@/utils/dates';
import { formatDaysLeft } from '@/utils/relationship-dates';

import { useStatusChange } from './use-status-change';
import { UnpaddedCard } from '../card-parts';
import { getPlanGroup, GROUP_STYLES, type Plan } from './plan-status';
import { StatusPicker } from './status-picker';

const EditButton = styled(Touchable)`
  padding: ${getSpacing('md')};
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('md')};
`;

const Tile = styled.View<{ $tone: Tone }>`
  min-width: 52px;
  min-height: 52px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('control')};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

/** Shows the month and day, or the status icon for a plan without a date. */
function DateTile({ plan }: { plan: Plan }): ReactElement {
  const { targetDate } = plan;
  const { icon, tone } = GROUP_STYLES[getPlanGroup(plan)];
  return (
    <Tile $tone={tone} aria-hidden>
      {targetDate ? (
        <>
          <AppText variant="tab" color={tone}>
            {getDateFormatter({ month: 'short', timeZone: 'UTC' }).format(new Date(targetDate))}
          </AppText>
          <AppText variant="serif" color={tone} allowFontScaling={false}>
            {getDateFormatter({ day: 'numeric', timeZone: 'UTC' }).format(new Date(targetDate))}
          </AppText>
        </>
      ) : (
        <Icon name={icon} size={24} color={tone} />
      )}
    </Tile>
  );
}

function describeTargetDate({ status, targetDate }: Plan, today: string): string {
  if (!targetDate) return status === 'done' ? t`You did it` : t`No date yet`;
  const dateText = formatDate(targetDate, 'short');
  const dayCount = countDaysBetween(today, targetDate);
  if (status === 'done' || dayCount < 0) return dateText;
  return `${dateText} · ${formatDaysLeft(dayCount)}`;
}

interface PlanCardProps {
  plan: Plan;
  onEdit: (plan: Plan) => void;
}

export const PlanCard = memo(function PlanCard({ plan, onEdit }: PlanCardProps): ReactElement {
  const { title } = plan;
  const today = useToday();
  const changeStatus = useStatusChange(plan);
  return (
    <UnpaddedCard>
      <EditButton accessibilityHint={t`Edits this plan`} onPress={() => onEdit(plan)}>
        <DateTile plan={plan} />
        <FlexColumn $gap="xs">
          <AppText variant="bodyStrong">{title}</AppText>
          <Caption>{describeTargetDate(plan, today)}</Caption>
          <SyncBadge status={plan.syncStatus} />
        </FlexColumn>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </EditButton>
      <Divider />
      <StatusPicker label={t`Status of ${title}`} value={plan.status} onChange={changeStatus} />
    </UnpaddedCard>
  );
});
