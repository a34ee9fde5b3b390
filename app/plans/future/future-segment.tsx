import { type ReactElement, useMemo } from 'react';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { SwipeList } from '@/components/swipe-list';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useEditor } from '@/hooks/use-editor';
import { useRecords, useRecordWriter } from '@/hooks/use-records';
import { useAdapters } from '@/hooks/use-services';
import { formatCount } from '@/utils/text';

import { GroupHeading } from '../card-parts';
import { type SegmentProps, SegmentScreen } from '../segment-screen';
import { PlanCard } from './plan-card';
import { PlanEditor } from './plan-editor';
import {
  groupPlans,
  type Plan,
  PLAN_STATUSES,
  type PlanStatus,
  STATUS_STYLES,
} from './plan-status';
import { useMemoryOffer } from './use-memory-offer';

export function FutureSegment({ segmentControl }: SegmentProps): ReactElement {
  const { haptics } = useAdapters();
  const { records, isLoading } = useRecords('plans');
  const { updateRecord } = useRecordWriter('plans');
  const { editorProps, addRecord, editRecord } = useEditor<Plan>();
  const offerMemory = useMemoryOffer();
  const groups = useMemo(() => groupPlans(records), [records]);
  const plans = useMemo(() => PLAN_STATUSES.flatMap((status) => groups[status]), [groups]);
  const openCount = plans.length - groups.done.length;

  const { runAction: changeStatus } = useAsyncAction(async (plan: Plan, status: PlanStatus) => {
    if (status === plan.status) return;
    await updateRecord(plan, { status });
    haptics.playHaptic('light');
    if (status === 'done') await offerMemory(plan);
  }, useToast());

  function renderStatusHeading({ status }: Plan, previousPlan?: Plan): ReactElement | null {
    if (status === previousPlan?.status) return null;
    return (
      <GroupHeading>
        <SectionLabel>
          {STATUS_STYLES[status].heading} · {groups[status].length}
        </SectionLabel>
      </GroupHeading>
    );
  }

  return (
    <SegmentScreen
      segmentControl={segmentControl}
      subtitle={
        openCount > 0 ? `${formatCount(openCount, 'thing')} to look forward to` : "What's next?"
      }
      addAction={{ label: 'Add a plan', onPress: addRecord }}
    >
      <SwipeList
        collection="plans"
        noun="plan"
        items={plans}
        isLoading={isLoading}
        renderHeading={renderStatusHeading}
        renderItem={(plan) => (
          <PlanCard
            plan={plan}
            onEdit={() => editRecord(plan)}
            onStatusChange={(status) => changeStatus(plan, status)}
          />
        )}
        emptyState={
          <EmptyState
            icon="compass-outline"
            message="What would you love to do together one day?"
            action={{ label: 'Add your first plan', onPress: addRecord }}
          />
        }
      />
      {editorProps && <PlanEditor {...editorProps} />}
    </SegmentScreen>
  );
}
