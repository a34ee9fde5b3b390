import { yupResolver } from '@hookform/resolvers/yup';
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { FormAmountField } from '@/app/plans/amount-field';
import { EditorSheet } from '@/components/editor-sheet';
import { FormTextField } from '@/components/fields/text-field';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useRecordMoneyFormat } from '@/hooks/use-money-format';
import { listTextFields, type OutboxEntry } from '@/services/outbox/outbox-entry';
import type { TextFieldName } from '@/services/sync/collections';
import { buildAmountSchema, formatAmountInput } from '@/utils/amount-input';

import { FIELD_DISPLAYS } from './field-displays';

const AMOUNT_FIELD_NAMES: TextFieldName[] = ['amount', 'goalAmount', 'price'];
/** More fields than this need a sheet that scrolls the focused one above the keyboard. */
const MAX_COMPACT_FIELD_COUNT = 2;

/** Edits the text of a refused write of any kind, and sends it again. */
export function FailedEntryEditor({
  entry,
  onClose,
}: {
  entry: OutboxEntry;
  onClose: () => void;
}): ReactElement {
  const { outbox } = useCoupleSession();
  const format = useRecordMoneyFormat({ ...entry.baseRecord, ...entry.fields });
  const textFields = listTextFields(entry).map(([name, value]) =>
    AMOUNT_FIELD_NAMES.includes(name)
      ? {
          name,
          text: formatAmountInput(value, format),
          schema: buildAmountSchema(format, value).required(t`Enter an amount.`),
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
      title={t`Edit and retry`}
      layout={textFields.length > MAX_COMPACT_FIELD_COUNT ? 'full' : 'compact'}
      form={form}
      onSave={(fields) =>
        outbox.enqueueMutation({ target, recordId, baseRecord, operation: 'update', fields })
      }
      onClose={onClose}
    >
      {textFields.map(({ name }) => {
        const fieldProps = {
          control: form.control,
          name,
          label: i18n._(FIELD_DISPLAYS[name].label),
        };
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
