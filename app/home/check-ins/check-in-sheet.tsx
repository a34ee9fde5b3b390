import { yupResolver } from '@hookform/resolvers/yup';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { array, type InferType, number, object, string } from 'yup';

import { EditorSheet } from '@/components/editor-sheet';
import { FormTextField } from '@/components/fields/text-field';
import { FormPhotosField } from '@/components/photos/photos-field';
import type { DeletionMessages } from '@/components/record-messages';
import { useToast } from '@/components/toast';
import { TEXT_LIMITS } from '@/constants/limits';
import { useWaitForAcceptance } from '@/hooks/use-accepted-writes';
import { usePeople } from '@/hooks/use-couple';
import type { EditorProps } from '@/hooks/use-editor';
import { useRecordWriter } from '@/hooks/use-records';
import { buildOptionalTextSchema } from '@/utils/validation';

import type { CheckIn } from './check-in-card';
import { MoodPicker } from './mood-picker';

const CHECK_IN_MESSAGES: DeletionMessages = {
  deleteLabel: msg`Delete check-in`,
  deleteQuestion: msg`Delete this check-in?`,
};

const NO_MOOD = 0;

const schema = object({
  mood: number()
    .required()
    .moreThan(NO_MOOD, () => t`Pick the one that feels closest.`),
  note: buildOptionalTextSchema(TEXT_LIMITS.checkInNote),
  photoKeys: array(string().required()).required(),
});
type CheckInValues = InferType<typeof schema>;

export function CheckInSheet({
  record: checkIn,
  onClose,
  onDeleted,
}: EditorProps<CheckIn>): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const waitForAcceptance = useWaitForAcceptance();
  const showToast = useToast();
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter('checkIns');
  const form = useForm<CheckInValues>({
    resolver: yupResolver(schema),
    defaultValues: {
      mood: checkIn?.mood ?? NO_MOOD,
      note: checkIn?.note ?? '',
      photoKeys: checkIn?.photoKey ? [checkIn.photoKey] : [],
    },
  });

  /** Until the server answers, the check-in's card shows its sync status. */
  async function confirmDelivery(checkInId: string): Promise<void> {
    if (await waitForAcceptance(checkInId)) showToast(t`Check-in shared with ${partnerName}`);
  }

  async function saveCheckIn(
    { mood, note, photoKeys }: CheckInValues,
    original?: CheckIn,
  ): Promise<void> {
    const fields = { mood, note: note || null, photoKey: photoKeys[0] ?? null };
    if (original) return updateRecord(original, fields);
    void confirmDelivery(await createRecord(fields));
  }

  async function deleteCheckIn(checkInId: string): Promise<void> {
    await deleteRecord(checkInId);
    onDeleted?.();
  }

  return (
    <EditorSheet
      title={checkIn ? t`Edit check-in` : t`How's your day?`}
      saveLabel={checkIn ? t`Save` : t`Share`}
      form={form}
      record={checkIn}
      draftKey={`checkIns/${checkIn?.id ?? 'new'}`}
      deletion={
        checkIn && { messages: CHECK_IN_MESSAGES, onDelete: () => deleteCheckIn(checkIn.id) }
      }
      onSave={saveCheckIn}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="mood"
        render={({ field, fieldState }) => (
          <MoodPicker
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t`Note`}
        isLabelHidden
        placeholder={t`Add a few words for ${partnerName}`}
        characterLimit={TEXT_LIMITS.checkInNote}
        multiline
        lineCount={3}
      />
      <FormPhotosField control={form.control} name="photoKeys" maxCount={1} />
    </EditorSheet>
  );
}
