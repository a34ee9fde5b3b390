import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormTextField } from '@/components/fields/text-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import { buildRequiredTextSchema } from '@/utils/validation';

import type { Gratitude } from './gratitude-note';
import { GRATITUDE_MESSAGES } from '../record-messages';

const gratitudeSchema = object({
  text: buildRequiredTextSchema(TEXT_LIMITS.gratitude, () => t`Write a few words of thanks.`),
});

export function GratitudeEditor({
  record,
  onClose,
  onDeleted,
}: EditorProps<Gratitude>): ReactElement {
  const form = useForm({
    resolver: yupResolver(gratitudeSchema),
    defaultValues: { text: record?.text ?? '' },
  });
  return (
    <RecordEditorSheet
      {...{ form, record, onClose, onDeleted }}
      collection="gratitudes"
      messages={GRATITUDE_MESSAGES}
      buildFields={(values) => values}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t`Note`}
        placeholder={t`Thank you for…`}
        multiline
        characterLimit={TEXT_LIMITS.gratitude}
      />
    </RecordEditorSheet>
  );
}
