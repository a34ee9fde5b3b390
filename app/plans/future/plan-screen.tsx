import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { SectionLabel } from '@/components/app-text';
import { LoadingState } from '@/components/empty-state';
import { RecordScreen } from '@/components/record-screen';
import { SwipeList } from '@/components/swipe-list';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useEditor } from '@/hooks/use-editor';
import { type PlanStep, usePlanSteps } from '@/hooks/use-plan-steps';
import { useRecord } from '@/hooks/use-record';

import { STEP_MESSAGES } from '../record-messages';
import { PlanEditor } from './plan-editor';
import { PlanOverview } from './plan-overview';
import type { Plan } from './plan-status';
import { StepComposer } from './step-composer';
import { StepEditor } from './step-editor';
import { StepRow } from './step-row';

export function PlanScreen({ navigation, route }: ScreenProps<'Plan'>): ReactElement {
  const { planId } = route.params;
  const { record: plan, isLoading } = useRecord('plans', planId);
  const { stepsByPlanId, isLoading: areStepsLoading } = usePlanSteps();
  const { editorProps, editRecord } = useEditor<Plan>();
  const [editedStep, setEditedStep] = useState<PlanStep>();
  useMarkViewed('plans', [plan]);
  const steps = stepsByPlanId.get(planId) ?? [];

  return (
    <>
      <RecordScreen
        title={t({ message: 'Plan', comment: 'Noun' })}
        isLoading={isLoading}
        rightAction={
          plan && { icon: 'pencil', label: t`Edit plan`, onPress: () => editRecord(plan) }
        }
      >
        {plan && (
          <SwipeList
            collection="planSteps"
            messages={STEP_MESSAGES}
            items={steps}
            hasRowGaps={false}
            hasFields
            header={
              <>
                <PlanOverview plan={plan} />
                <SectionLabel>{t`To do`}</SectionLabel>
              </>
            }
            footer={
              areStepsLoading ? (
                <LoadingState />
              ) : (
                <StepComposer planId={planId} isFirst={steps.length === 0} />
              )
            }
            renderItem={(step, index) => (
              <StepRow step={step} isFirst={index === 0} onEdit={setEditedStep} />
            )}
          />
        )}
      </RecordScreen>
      {editorProps && <PlanEditor {...editorProps} onDeleted={navigation.goBack} />}
      {editedStep && <StepEditor step={editedStep} onClose={() => setEditedStep(undefined)} />}
    </>
  );
}
