import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import type { PlanStep } from '@/hooks/use-plan-steps';
import { buildRequiredTextSchema } from '@/utils/validation';

import { STEP_MESSAGES } from '../record-messages';

const stepSchema = object({
  text: buildRequiredTextSchema(TEXT_LIMITS.title, () => t`Say what needs doing.`),
});

export function StepEditor({
  step,
  onClose,
}: {
  step: PlanStep;
  onClose: () => void;
}): ReactElement {
  const form = useForm({ resolver: yupResolver(stepSchema), defaultValues: { text: step.text } });
  return (
    <RecordEditorSheet
      {...{ form, onClose }}
      record={step}
      collection="planSteps"
      messages={STEP_MESSAGES}
      buildFields={({ text }) => ({ text, planId: step.planId, isDone: step.isDone })}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t({ message: 'Step', comment: "An item of a plan's checklist" })}
        characterLimit={TEXT_LIMITS.title}
      />
    </RecordEditorSheet>
  );
}
