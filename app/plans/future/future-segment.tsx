import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useMemo } from 'react';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { Starters } from '@/components/starters';
import { SwipeList } from '@/components/swipe-list';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useEditor } from '@/hooks/use-editor';
import { usePlanSteps } from '@/hooks/use-plan-steps';
import { useRecords } from '@/hooks/use-records';

import { GroupHeading } from '../card-parts';
import { PLAN_MESSAGES } from '../record-messages';
import { type SegmentProps, SegmentScreen } from '../segment-screen';
import { PlanCard } from './plan-card';
import { PlanEditor } from './plan-editor';
import { type Plan, sortPlans, STATUS_STYLES } from './plan-status';

function renderGroupHeading(plan: Plan, previousPlan?: Plan): ReactElement | null {
  if (previousPlan?.status === plan.status) return null;
  return (
    <GroupHeading>
      <SectionLabel>{i18n._(STATUS_STYLES[plan.status].heading)}</SectionLabel>
    </GroupHeading>
  );
}

export function FutureSegment({ segmentControl }: SegmentProps): ReactElement {
  const { records, isLoading } = useRecords('plans');
  useMarkViewed('plans', records);
  const { stepsByPlanId } = usePlanSteps();
  const { editorProps, addRecord, prefillRecord } = useEditor<Plan>();
  const plans = useMemo(() => sortPlans(records), [records]);
  const openCount = plans.filter(({ status }) => status !== 'done').length;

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
        renderItem={(plan) => <PlanCard plan={plan} steps={stepsByPlanId.get(plan.id)} />}
        emptyState={
          <EmptyState
            icon="compass-outline"
            message={t`What would you love to do together one day?`}
            action={{ label: t`Add your first plan`, onPress: addRecord }}
          >
            <Starters
              starters={[
                { title: t`Next visit`, icon: 'airplane-outline' },
                { title: t`A weekend away`, icon: 'map-outline' },
                { title: t`Cook something new`, icon: 'restaurant-outline' },
              ]}
              onSelect={({ title }) => prefillRecord({ title })}
            />
          </EmptyState>
        }
      />
      {editorProps && <PlanEditor {...editorProps} />}
    </SegmentScreen>
  );
}
