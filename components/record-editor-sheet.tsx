import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { EditorProps } from '@/hooks/use-editor';
import { useRecordWriter } from '@/hooks/use-records';
import type { FormDraftKey } from '@/services/outbox/draft-store';
import type {
  CreateFields,
  SyncedRecord,
  UpdateFields,
  WritableCollection,
} from '@/services/sync/collections';

import { EditorSheet } from './editor-sheet';
import type { RecordMessages } from './record-messages';
import type { SheetProps } from './sheet';

interface RecordEditorSheetProps<Name extends WritableCollection, Values extends FieldValues>
  extends EditorProps<SyncedRecord<Name>>, Pick<SheetProps, 'layout' | 'children'> {
  collection: Name;
  messages: RecordMessages;
  form: UseFormReturn<Values, unknown, Values>;
  /** Maps the validated form values to the record's fields. */
  buildFields: (values: Values) => CreateFields<Name> & UpdateFields<Name>;
  draftKey?: FormDraftKey;
  isDeletable?: boolean;
}

/** An editor that creates a record of `collection`, or updates or deletes `record`. */
export function RecordEditorSheet<Name extends WritableCollection, Values extends FieldValues>({
  collection,
  messages,
  record,
  buildFields,
  onDeleted,
  draftKey = `${collection}/${record?.id ?? 'new'}`,
  isDeletable = true,
  ...sheetProps
}: RecordEditorSheetProps<Name, Values>): ReactElement {
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter(collection);

  async function saveRecord(values: Values, original?: SyncedRecord<Name>): Promise<void> {
    if (original) await updateRecord(original, buildFields(values));
    else await createRecord(buildFields(values));
  }

  async function deleteEditedRecord(recordId: string): Promise<void> {
    await deleteRecord(recordId);
    onDeleted?.();
  }

  return (
    <EditorSheet
      {...sheetProps}
      title={i18n._(record ? messages.editTitle : messages.createTitle)}
      record={record}
      draftKey={draftKey}
      deletion={
        record && isDeletable
          ? { messages, onDelete: () => deleteEditedRecord(record.id) }
          : undefined
      }
      onSave={saveRecord}
    />
  );
}
