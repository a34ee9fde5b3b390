import { yupResolver } from '@hookform/resolvers/yup';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { boolean, object, string } from 'yup';

import { FormDateField } from '@/components/fields/date-field';
import { FormTextField } from '@/components/fields/text-field';
import { RowGroup } from '@/components/list-row';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import type { RecordMessages } from '@/components/record-messages';
import { SwitchRow } from '@/components/switch-row';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import { useToday } from '@/hooks/use-now';
import { buildRequiredTextSchema } from '@/utils/validation';

import type { Anniversary } from './anniversary-card';

const ANNIVERSARY_MESSAGES: RecordMessages = {
  createTitle: msg`New anniversary`,
  editTitle: msg`Edit anniversary`,
  deleteLabel: msg`Delete anniversary`,
  deleteQuestion: msg`Delete this anniversary?`,
};

const schema = object({
  title: buildRequiredTextSchema(TEXT_LIMITS.anniversaryTitle, () => t`Give this day a name.`),
  date: string().required(),
  recursYearly: boolean().required(),
});

export function AnniversarySheet({
  record,
  initialValues,
  onClose,
}: EditorProps<Anniversary>): ReactElement {
  const today = useToday();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      title: record?.title ?? initialValues?.title ?? '',
      date: record?.date ?? today,
      recursYearly: record?.recursYearly ?? initialValues?.recursYearly ?? true,
    },
  });

  return (
    <RecordEditorSheet
      {...{ form, record, onClose }}
      collection="anniversaries"
      messages={ANNIVERSARY_MESSAGES}
      buildFields={(values) => values}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t`Title`}
        placeholder={t`Our first date`}
        characterLimit={TEXT_LIMITS.anniversaryTitle}
        returnKeyType="done"
      />
      <FormDateField control={form.control} name="date" label={t`Date`} />
      <RowGroup>
        <Controller
          control={form.control}
          name="recursYearly"
          render={({ field }) => (
            <SwitchRow
              title={t`Repeat every year`}
              icon="repeat-outline"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </RecordEditorSheet>
  );
}
