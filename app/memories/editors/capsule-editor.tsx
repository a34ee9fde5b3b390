import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import { Banner } from '@/components/banner';
import { type DialogOptions, useConfirm } from '@/components/dialog';
import { EditorSheet } from '@/components/editor-sheet';
import { FormDateField } from '@/components/fields/date-field';
import { FormTextField } from '@/components/fields/text-field';
import { FormPhotosField } from '@/components/photos/photos-field';
import { MAX_PHOTO_COUNT, TEXT_LIMITS } from '@/constants/limits';
import { useUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-now';
import { useRecordWriter } from '@/hooks/use-records';
import { formatDate } from '@/utils/date-format';
import { addDays, DATE_FORMAT, getLocalDate, getZonedInstant } from '@/utils/dates';

import type { Memory } from '../memory';
import { CONTENT_SCHEMAS, getContentValues } from './content-fields';

const OPEN_TIME = '09:00';

const schema = object({
  ...CONTENT_SCHEMAS,
  opensOn: string()
    .required()
    .test(
      'after-today',
      () => t`Choose tomorrow or later.`,
      (opensOn, { options }) => opensOn > options.context?.today,
    ),
});

function buildSealDialog(opensOn: string): DialogOptions {
  const openDate = formatDate(opensOn);
  return {
    icon: 'lock-closed',
    title: t`Seal until ${openDate}?`,
    message: t`Until then, neither of you can look inside. It can't be changed or opened early.`,
    confirmLabel: t`Seal it`,
    cancelLabel: t`Keep editing`,
  };
}

interface CapsuleEditorProps {
  /** A capsule that the server refused, which sealing replaces. */
  refusedCapsule?: Memory;
  onSealed?: (capsuleId: string) => void;
  onClose: () => void;
}

export function CapsuleEditor({
  refusedCapsule,
  onSealed,
  onClose,
}: CapsuleEditorProps): ReactElement {
  const today = useToday();
  const { timeZone } = useUser();
  const confirmAction = useConfirm();
  const { createRecord, deleteRecord } = useRecordWriter('memories');
  const form = useForm({
    resolver: yupResolver(schema),
    context: { today } as unknown,
    defaultValues: {
      ...getContentValues(refusedCapsule),
      opensOn: refusedCapsule?.opensAt
        ? getLocalDate(refusedCapsule.opensAt, timeZone)
        : moment.utc(today).add(1, 'year').format(DATE_FORMAT),
    },
  });

  async function sealCapsule({ opensOn, ...values }: InferType<typeof schema>): Promise<boolean> {
    if (!(await confirmAction(buildSealDialog(opensOn)))) return false;
    const capsuleId = await createRecord({
      ...values,
      note: values.note || null,
      happenedOn: today,
      isCapsule: true,
      opensAt: getZonedInstant(opensOn, OPEN_TIME, timeZone).toISOString(),
      placeName: null,
      lat: null,
      lng: null,
    });
    onSealed?.(capsuleId);
    // After a 500 the server may hold the first capsule, and it accepts no update of a capsule.
    if (refusedCapsule) await deleteRecord(refusedCapsule.id);
    return true;
  }

  return (
    <EditorSheet
      title={t`Time capsule`}
      layout="full"
      saveLabel={t({ message: 'Seal', comment: 'Button that closes a time capsule' })}
      form={form}
      draftKey={`memories/capsules/${refusedCapsule?.id ?? 'new'}`}
      onSave={sealCapsule}
      onClose={onClose}
    >
      <Banner
        icon="lock-closed"
        tone="accent"
        message={t`Until it opens, you'll both see only its title and date.`}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t`Title`}
        placeholder={t`For us, a year from now`}
        characterLimit={TEXT_LIMITS.memoryTitle}
      />
      <FormDateField
        control={form.control}
        name="opensOn"
        label={t`Opens on`}
        hint={t`At 9 in the morning, your time.`}
        minDate={addDays(today, 1)}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t`Note`}
        placeholder={t`What would you like to tell the two of you?`}
        multiline
        lineCount={6}
        characterLimit={TEXT_LIMITS.memoryNote}
      />
      <FormPhotosField control={form.control} name="photoKeys" maxCount={MAX_PHOTO_COUNT} />
    </EditorSheet>
  );
}
