import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { FormDateField } from '@/components/fields/date-field';
import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '@/utils/validation';

import { PLAN_MESSAGES } from '../record-messages';
import { getStatusForDate, type Plan } from './plan-status';

const planSchema = object({
  title: buildRequiredTextSchema(TEXT_LIMITS.title, () => t`Give your plan a title.`),
  note: buildOptionalTextSchema(TEXT_LIMITS.shortNote),
  targetDate: string().nullable().defined(),
});

export function PlanEditor({ initialValues, ...editorProps }: EditorProps<Plan>): ReactElement {
  const { record } = editorProps;
  const form = useForm({
    resolver: yupResolver(planSchema),
    defaultValues: {
      title: record?.title ?? initialValues?.title ?? '',
      note: record?.note ?? '',
      targetDate: record?.targetDate ?? null,
    },
  });

  return (
    <RecordEditorSheet
      {...editorProps}
      form={form}
      collection="plans"
      messages={PLAN_MESSAGES}
      buildFields={({ title, note, targetDate }) => ({
        title,
        note: note || null,
        targetDate,
        status: getStatusForDate(record, targetDate),
      })}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t`Title`}
        placeholder={t`Something to do together`}
        characterLimit={TEXT_LIMITS.title}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t`Note`}
        placeholder={t`Optional`}
        characterLimit={TEXT_LIMITS.shortNote}
        multiline
        lineCount={2}
      />
      <FormDateField control={form.control} name="targetDate" label={t`Target date`} isOptional />
    </RecordEditorSheet>
  );
}
