import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorSheet } from '@/components/editor-sheet';
import { FormTextField } from '@/components/fields/text-field';
import { useCoupleSession } from '@/hooks/use-couple-session';
import {
  listTextFields,
  type OutboxEntry,
  type TextFieldName,
} from '@/services/outbox/outbox-entry';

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

/** Edits the text of a refused write of any kind, and sends it again. */
export function FailedEntryEditor({
  entry,
  onClose,
}: {
  entry: OutboxEntry;
  onClose: () => void;
}): ReactElement {
  const { outbox } = useCoupleSession();
  const textFields = listTextFields(entry.fields);
  const form = useForm({ defaultValues: Object.fromEntries(textFields) });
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
      {textFields.map(([name]) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={FIELD_LABELS[name]}
          multiline={name === 'text' || name === 'note'}
        />
      ))}
    </EditorSheet>
  );
}
