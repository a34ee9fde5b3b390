import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { type InferType, mixed, object, string } from 'yup';

import { EditorSheet } from '@/components/editor-sheet';
import { FormDateField } from '@/components/fields/date-field';
import { FormTextField } from '@/components/fields/text-field';
import { FormPhotosField } from '@/components/photos/photos-field';
import { MAX_PHOTO_COUNT, TEXT_LIMITS } from '@/constants/limits';
import { useToday } from '@/hooks/use-now';
import { useRecordWriter } from '@/hooks/use-records';
import type { Coordinates } from '@/services/platform/location';
import { buildOptionalTextSchema } from '@/utils/validation';

import { getMemoryDraftKey, type PrefilledValues } from './memory-drafts';
import { formatDefaultTitle, getMemoryPin, type Memory } from '../memory';
import { CONTENT_SCHEMAS, getContentValues } from './content-fields';
import { FormPinField } from './pin-field';
import { usePhotoMetadata } from './use-photo-metadata';
import { useSuggestedValue } from './use-suggested-value';

const schema = object({
  ...CONTENT_SCHEMAS,
  happenedOn: string().required(),
  placeName: buildOptionalTextSchema(TEXT_LIMITS.title),
  pin: mixed<Coordinates>().nullable().defined(),
});

interface MemoryEditorProps {
  /** The memory as it was when the editor opened. Without it, the editor creates one. */
  memory?: Memory;
  prefilledValues?: PrefilledValues;
  /** Shown above the fields. */
  header?: ReactNode;
  onClose: () => void;
}

export function MemoryEditor({
  memory,
  prefilledValues,
  header,
  onClose,
}: MemoryEditorProps): ReactElement {
  const today = useToday();
  const { createRecord, updateRecord } = useRecordWriter('memories');
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      ...getContentValues(memory),
      happenedOn: memory?.happenedOn ?? today,
      placeName: memory?.placeName ?? '',
      pin: memory ? getMemoryPin(memory) : null,
      ...prefilledValues,
    },
  });
  const [photoKeys, happenedOn] = useWatch({
    control: form.control,
    name: ['photoKeys', 'happenedOn'],
  });
  const { photoDate, photoLocation, storeMetadata } = usePhotoMetadata(photoKeys);
  const hasSuggestions = !memory && !prefilledValues && photoKeys.length > 0;
  useSuggestedValue(form, 'happenedOn', hasSuggestions ? photoDate : null);
  const isTitleSuggested = useSuggestedValue(
    form,
    'title',
    hasSuggestions ? formatDefaultTitle(happenedOn) : null,
  );

  async function saveMemory(
    { pin, ...values }: InferType<typeof schema>,
    original?: Memory,
  ): Promise<void> {
    const fields = {
      ...values,
      note: values.note || null,
      placeName: values.placeName || null,
      lat: pin?.lat ?? null,
      lng: pin?.lng ?? null,
    };
    if (original) await updateRecord(original, fields);
    else await createRecord({ ...fields, isCapsule: false, opensAt: null });
  }

  return (
    <EditorSheet
      title={memory ? t`Edit memory` : t`New memory`}
      layout="full"
      form={form}
      record={memory}
      draftKey={getMemoryDraftKey(memory, prefilledValues)}
      onSave={saveMemory}
      onClose={onClose}
    >
      {header}
      <FormPhotosField
        control={form.control}
        name="photoKeys"
        maxCount={MAX_PHOTO_COUNT}
        onPhotoImported={storeMetadata}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t`Title`}
        placeholder={t`What happened?`}
        selectTextOnFocus={isTitleSuggested}
        characterLimit={TEXT_LIMITS.memoryTitle}
      />
      <FormDateField control={form.control} name="happenedOn" label={t`Date`} maxDate={today} />
      <FormTextField
        control={form.control}
        name="note"
        label={t`Note`}
        placeholder={t`The little things you'd hate to forget`}
        multiline
        characterLimit={TEXT_LIMITS.memoryNote}
      />
      <FormTextField
        control={form.control}
        name="placeName"
        label={t({ message: 'Place', comment: 'Noun: where a memory happened' })}
        placeholder={t`Where were you?`}
        icon="location-outline"
        characterLimit={TEXT_LIMITS.title}
      />
      <FormPinField control={form.control} name="pin" photoLocation={photoLocation} />
    </EditorSheet>
  );
}
