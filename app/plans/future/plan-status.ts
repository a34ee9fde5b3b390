import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';
import type { LocalRecord } from '@/services/outbox/pending-records';

export type Plan = LocalRecord<'plans'>;
export type PlanStatus = Plan['status'];

export const PLAN_STATUSES: PlanStatus[] = ['idea', 'planned', 'done'];

export const STATUS_STYLES: Record<
  PlanStatus,
  { label: MessageDescriptor; heading: MessageDescriptor; icon: IconName; tone: Tone }
> = {
  idea: {
    label: msg({ message: 'Idea', context: 'status of one plan' }),
    heading: msg({ message: 'Ideas', context: 'group of plans' }),
    icon: 'bulb-outline',
    tone: 'accent',
  },
  planned: {
    label: msg({ message: 'Planned', context: 'status of one plan' }),
    heading: msg({ message: 'Planned', context: 'group of plans' }),
    icon: 'calendar-outline',
    tone: 'primary',
  },
  done: {
    label: msg({ message: 'Done', context: 'status of one plan' }),
    heading: msg({ message: 'Done', context: 'group of plans' }),
    icon: 'checkmark-done',
    tone: 'primary',
  },
};

/** Returns the status of `plan`, or of a new plan, once it is saved with `targetDate`. */
export function getStatusForDate(plan: Plan | undefined, targetDate: string | null): PlanStatus {
  const status = plan?.status ?? 'idea';
  const hasNewDate = targetDate !== null && targetDate !== plan?.targetDate;
  return status === 'idea' && hasNewDate ? 'planned' : status;
}

/** Sorts after every date that the API accepts. */
const NO_DATE = '9999-12-31';

function compareSoonestFirst(first: Plan, second: Plan): number {
  return Date.parse(first.targetDate ?? NO_DATE) - Date.parse(second.targetDate ?? NO_DATE);
}

function compareLatestFirst(first: Plan, second: Plan): number {
  return (
    Date.parse(second.targetDate ?? second.createdAt) -
    Date.parse(first.targetDate ?? first.createdAt)
  );
}

export function sortPlans(plans: Plan[]): Plan[] {
  return [
    ...plans.filter(({ status }) => status === 'planned').sort(compareSoonestFirst),
    ...plans.filter(({ status }) => status === 'idea').sort(compareSoonestFirst),
    ...plans.filter(({ status }) => status === 'done').sort(compareLatestFirst),
  ];
}
