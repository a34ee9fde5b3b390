import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';
import type { LocalRecord } from '@/services/outbox/pending-records';

export type Plan = LocalRecord<'plans'>;
export type PlanStatus = Plan['status'];
/** The group `other` holds the plans whose status a newer app has added. */
type PlanGroup = PlanStatus | 'other';

export const PLAN_STATUSES: PlanStatus[] = ['idea', 'planned', 'done'];
export const PLAN_GROUPS: PlanGroup[] = ['idea', 'planned', 'other', 'done'];

export const STATUS_LABELS: Record<PlanStatus, MessageDescriptor> = {
  idea: msg({ message: 'Idea', context: 'status of one plan' }),
  planned: msg({ message: 'Planned', context: 'status of one plan' }),
  done: msg({ message: 'Done', context: 'status of one plan' }),
};

export const GROUP_STYLES: Record<
  PlanGroup,
  { heading: MessageDescriptor; icon: IconName; tone: Tone }
> = {
  idea: {
    heading: msg({ message: 'Ideas', context: 'group of plans' }),
    icon: 'bulb-outline',
    tone: 'warning',
  },
  planned: {
    heading: msg({ message: 'Planned', context: 'group of plans' }),
    icon: 'calendar-outline',
    tone: 'primary',
  },
  other: {
    heading: msg({ message: 'Other', context: 'group of plans' }),
    icon: 'compass-outline',
    tone: 'primary',
  },
  done: {
    heading: msg({ message: 'Done', context: 'group of plans' }),
    icon: 'checkmark-circle-outline',
    tone: 'accent',
  },
};

export function getPlanGroup({ status }: Plan): PlanGroup {
  return PLAN_STATUSES.includes(status) ? status : 'other';
}

/** Sorts after every date that the API accepts. */
const NO_DATE = '9999-12-31';

function compareTargetDates(first: Plan, second: Plan): number {
  const [firstDate, secondDate] = [first.targetDate ?? NO_DATE, second.targetDate ?? NO_DATE];
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

/** Open plans are ordered by target date, with undated ones last. Done plans keep their order. */
export function groupPlans(plans: Plan[]): Record<PlanGroup, Plan[]> {
  return {
    idea: plans.filter(({ status }) => status === 'idea').sort(compareTargetDates),
    planned: plans.filter(({ status }) => status === 'planned').sort(compareTargetDates),
    other: plans.filter((plan) => getPlanGroup(plan) === 'other').sort(compareTargetDates),
    done: plans.filter(({ status }) => status === 'done'),
  };
}
