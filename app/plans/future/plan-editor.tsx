import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { FormDateField } from '@/components/fields/date-field';
import { FieldFrame } from '@/components/fields/field-frame';
import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import { buildRequiredTextSchema } from '@/utils/validation';

import { UnpaddedCard } from '../card-parts';
import { type Plan, type PlanStatus } from './plan-status';
import { StatusPicker } from './status-picker';
import { useMemoryOffer } from './use-memory-offer';
import { PLAN_MESSAGES } from '../record-messages';

const planSchema = object({
  title: buildRequiredTextSchema(TEXT_LIMITS.title, () => t`Give your plan a title.`),
  targetDate: string().nullable().defined(),
  // Accepts a status from a newer app, so that the plan's other fields stay editable.
  status: string<PlanStatus>().required(),
});

export function PlanEditor({ record, onClose }: EditorProps<Plan>): ReactElement {
  const offerMemory = useMemoryOffer();
  const form = useForm({
    resolver: yupResolver(planSchema),
    defaultValues: {
      title: record?.title ?? '',
      targetDate: record?.targetDate ?? null,
      status: record?.status ?? 'idea',
    },
  });

  return (
    <RecordEditorSheet
      {...{ form, record, onClose }}
      collection="plans"
      messages={PLAN_MESSAGES}
      layout="full"
      buildFields={(values) => values}
      onSaved={(plan) => {
        if (plan.status === 'done' && record?.status !== 'done') void offerMemory(plan);
      }}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t`Title`}
        placeholder={t`Something to do together`}
        characterLimit={TEXT_LIMITS.title}
      />
      <FieldFrame label={t`Status`}>
        <UnpaddedCard>
          <Controller
            control={form.control}
            name="status"
            render={({ field: { value, onChange } }) => (
              <StatusPicker label={t`Status`} value={value} onChange={onChange} />
            )}
          />
        </UnpaddedCard>
      </FieldFrame>
      <FormDateField control={form.control} name="targetDate" label={t`Target date`} isOptional />
    </RecordEditorSheet>
  );
}
