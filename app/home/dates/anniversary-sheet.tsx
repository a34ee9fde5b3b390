import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { boolean, object, string } from 'yup';

import { EditorSheet } from '@/components/editor-sheet';
import { FormDateField } from '@/components/fields/date-field';
import { FormTextField } from '@/components/fields/text-field';
import { RowGroup } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { TEXT_LIMITS } from '@/constants/limits';
import { useToday } from '@/hooks/use-now';
import { useRecordWriter } from '@/hooks/use-records';
import { buildRequiredTextSchema } from '@/utils/validation';

import type { Anniversary } from './anniversary-card';

const schema = object({
  title: buildRequiredTextSchema(TEXT_LIMITS.anniversaryTitle, 'Give this day a name.'),
  date: string().required(),
  recursYearly: boolean().required(),
});

/** Edits `anniversary`, or adds one if it is undefined. */
export function AnniversarySheet({
  anniversary,
  onClose,
}: {
  anniversary?: Anniversary;
  onClose: () => void;
}): ReactElement {
  const today = useToday();
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter('anniversaries');
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      title: anniversary?.title ?? '',
      date: anniversary?.date ?? today,
      recursYearly: anniversary?.recursYearly ?? true,
    },
  });

  return (
    <EditorSheet
      title={anniversary ? 'Edit anniversary' : 'New anniversary'}
      layout="full"
      form={form}
      draftKey={`anniversaries/${anniversary?.id ?? 'new'}`}
      deletion={
        anniversary && { noun: 'anniversary', onDelete: () => deleteRecord(anniversary.id) }
      }
      onSave={(values) => (anniversary ? updateRecord(anniversary, values) : createRecord(values))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Our first date"
        characterLimit={TEXT_LIMITS.anniversaryTitle}
        returnKeyType="done"
      />
      <FormDateField control={form.control} name="date" label="Date" />
      <RowGroup>
        <Controller
          control={form.control}
          name="recursYearly"
          render={({ field }) => (
            <SwitchRow
              title="Repeat every year"
              icon="repeat-outline"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </EditorSheet>
  );
}
