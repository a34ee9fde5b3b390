import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useMemo } from 'react';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { SwipeList } from '@/components/swipe-list';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';

import { GroupHeading } from '../card-parts';
import { PLAN_MESSAGES } from '../record-messages';
import { type SegmentProps, SegmentScreen } from '../segment-screen';
import { PlanCard } from './plan-card';
import { PlanEditor } from './plan-editor';
import { getPlanGroup, GROUP_STYLES, groupPlans, type Plan, PLAN_GROUPS } from './plan-status';

export function FutureSegment({ segmentControl }: SegmentProps): ReactElement {
  const { records, isLoading } = useRecords('plans');
  const { editorProps, addRecord, editRecord } = useEditor<Plan>();
  const groups = useMemo(() => groupPlans(records), [records]);
  const plans = useMemo(() => PLAN_GROUPS.flatMap((group) => groups[group]), [groups]);
  const openCount = groups.idea.length + groups.planned.length;

  function renderGroupHeading(plan: Plan, previousPlan?: Plan): ReactElement | null {
    const group = getPlanGroup(plan);
    if (previousPlan && getPlanGroup(previousPlan) === group) return null;
    return (
      <GroupHeading>
        <SectionLabel>
          {i18n._(GROUP_STYLES[group].heading)} · {groups[group].length}
        </SectionLabel>
      </GroupHeading>
    );
  }

  return (
    <SegmentScreen
      segmentControl={segmentControl}
      subtitle={
        openCount > 0
          ? plural(openCount, {
              one: '# thing to look forward to',
              other: '# things to look forward to',
            })
          : t`What's next?`
      }
      addAction={{ label: t`Add a plan`, onPress: addRecord }}
    >
      <SwipeList
        collection="plans"
        messages={PLAN_MESSAGES}
        items={plans}
        isLoading={isLoading}
        renderHeading={renderGroupHeading}
        renderItem={(plan) => <PlanCard plan={plan} onEdit={editRecord} />}
        emptyState={
          <EmptyState
            icon="compass-outline"
            message={t`What would you love to do together one day?`}
            action={{ label: t`Add your first plan`, onPress: addRecord }}
          />
        }
      />
      {editorProps && <PlanEditor {...editorProps} />}
    </SegmentScreen>
  );
}
