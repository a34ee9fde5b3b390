import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { FormAmountField } from '@/app/plans/amount-field';
import { EditorSheet } from '@/components/editor-sheet';
import { FormTextField } from '@/components/fields/text-field';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useMoneyFormat } from '@/hooks/use-fund';
import {
  listTextFields,
  type OutboxEntry,
  type TextFieldName,
} from '@/services/outbox/outbox-entry';
import { buildAmountSchema, formatAmountInput } from '@/utils/amount-input';

const FIELD_LABELS: Record<TextFieldName, string> = {
  title: 'Title',
  goalName: 'Goal',
  artist: 'Artist',
  caption: 'Caption',
  text: 'Text',
  note: 'Note',
  placeName: 'Place',
  link: 'Link',
  linkText: 'Link',
  amount: 'Amount',
  goalAmount: 'Goal amount',
  price: 'Price',
};

const AMOUNT_FIELD_NAMES: TextFieldName[] = ['amount', 'goalAmount', 'price'];

/** Edits the text of a refused write of any kind, and sends it again. */
export function FailedEntryEditor({
  entry,
  onClose,
}: {
  entry: OutboxEntry;
  onClose: () => void;
}): ReactElement {
  const { outbox } = useCoupleSession();
  const format = useMoneyFormat();
  const textFields = listTextFields(entry.fields).map(([name, value]) =>
    AMOUNT_FIELD_NAMES.includes(name)
      ? {
          name,
          text: formatAmountInput(value, format),
          schema: buildAmountSchema(format, value).required('Enter an amount.'),
        }
      : { name, text: value, schema: string().defined() },
  );
  const form = useForm({
    resolver: yupResolver(
      object(Object.fromEntries(textFields.map(({ name, schema }) => [name, schema]))),
    ),
    defaultValues: Object.fromEntries(textFields.map(({ name, text }) => [name, text])),
  });
  const { target, recordId, baseRecord } = entry;
  return (
    <EditorSheet
      title="Edit and retry"
      layout="full"
      form={form}
      onSave={(fields) =>
        outbox.enqueueMutation({ target, recordId, baseRecord, operation: 'update', fields })
      }
      onClose={onClose}
    >
      {textFields.map(({ name }) => {
        const fieldProps = { control: form.control, name, label: FIELD_LABELS[name] };
        return AMOUNT_FIELD_NAMES.includes(name) ? (
          <FormAmountField key={name} {...fieldProps} format={format} />
        ) : (
          <FormTextField
            key={name}
            {...fieldProps}
            multiline={name === 'text' || name === 'note'}
          />
        );
      })}
    </EditorSheet>
  );
}
