import { type ReactElement, useMemo } from 'react';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { SwipeList } from '@/components/swipe-list';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';
import { formatCount } from '@/utils/text';

import { GroupHeading } from '../card-parts';
import { PLAN_MESSAGES } from '../record-messages';
import { type SegmentProps, SegmentScreen } from '../segment-screen';
import { PlanCard } from './plan-card';
import { PlanEditor } from './plan-editor';
import { groupPlans, type Plan, PLAN_STATUSES, STATUS_STYLES } from './plan-status';

export function FutureSegment({ segmentControl }: SegmentProps): ReactElement {
  const { records, isLoading } = useRecords('plans');
  const { editorProps, addRecord, editRecord } = useEditor<Plan>();
  const groups = useMemo(() => groupPlans(records), [records]);
  const plans = useMemo(() => PLAN_STATUSES.flatMap((status) => groups[status]), [groups]);
  const openCount = plans.length - groups.done.length;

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
        messages={PLAN_MESSAGES}
        items={plans}
        isLoading={isLoading}
        renderHeading={renderStatusHeading}
        renderItem={(plan) => <PlanCard plan={plan} onEdit={editRecord} />}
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
