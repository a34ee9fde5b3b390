import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';
import type { LocalRecord } from '@/services/outbox/pending-records';

export type Plan = LocalRecord<'plans'>;
export type PlanStatus = Plan['status'];

export const PLAN_STATUSES: PlanStatus[] = ['idea', 'planned', 'done'];

export const STATUS_STYLES: Record<
  PlanStatus,
  { label: string; heading: string; icon: IconName; tone: Tone }
> = {
  idea: { label: 'Idea', heading: 'Ideas', icon: 'bulb-outline', tone: 'warning' },
  planned: { label: 'Planned', heading: 'Planned', icon: 'calendar-outline', tone: 'primary' },
  done: { label: 'Done', heading: 'Done', icon: 'checkmark-circle-outline', tone: 'accent' },
};

/** Sorts after every date that the API accepts. */
const NO_DATE = '9999-12-31';

function compareTargetDates(first: Plan, second: Plan): number {
  const [firstDate, secondDate] = [first.targetDate ?? NO_DATE, second.targetDate ?? NO_DATE];
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

/** Open plans are ordered by target date, with undated ones last. Done plans keep their order. */
export function groupPlans(plans: Plan[]): Record<PlanStatus, Plan[]> {
  return {
    idea: plans.filter(({ status }) => status === 'idea').sort(compareTargetDates),
    planned: plans.filter(({ status }) => status === 'planned').sort(compareTargetDates),
    done: plans.filter(({ status }) => status === 'done'),
  };
}
