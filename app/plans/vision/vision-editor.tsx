import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { array, object, string } from 'yup';

import { FormTextField } from '@/components/fields/text-field';
import { FormPhotosField } from '@/components/photos/photos-field';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { TEXT_LIMITS } from '@/constants/limits';
import type { EditorProps } from '@/hooks/use-editor';
import { buildOptionalTextSchema } from '@/utils/validation';

import type { VisionCard } from './vision-tile';
import { VISION_CARD_MESSAGES } from '../record-messages';

const visionCardSchema = object({
  photoKeys: array(string().required()).required(),
  caption: buildOptionalTextSchema(TEXT_LIMITS.caption).when('photoKeys', {
    is: (photoKeys: string[]) => photoKeys.length === 0,
    then: (schema) => schema.required(t`Add a caption, a photo or both.`),
  }),
});

export function VisionEditor({ record, onClose }: EditorProps<VisionCard>): ReactElement {
  const form = useForm({
    resolver: yupResolver(visionCardSchema),
    defaultValues: {
      photoKeys: record?.imageKey ? [record.imageKey] : [],
      caption: record?.caption ?? '',
    },
  });
  const [photoKey] = useWatch({ control: form.control, name: 'photoKeys' });
  const { trigger } = form;
  // A photo makes the caption optional, and the form revalidates only the field that changed.
  useEffect(() => {
    if (photoKey) void trigger('caption');
  }, [photoKey, trigger]);

  return (
    <RecordEditorSheet
      {...{ form, record, onClose }}
      collection="visionCards"
      messages={VISION_CARD_MESSAGES}
      buildFields={({ photoKeys, caption }) => ({ imageKey: photoKeys[0] ?? null, caption })}
    >
      <FormPhotosField control={form.control} name="photoKeys" maxCount={1} />
      <FormTextField
        control={form.control}
        name="caption"
        label={t`Caption`}
        placeholder={t`One day, we'll…`}
        multiline
        lineCount={2}
        characterLimit={TEXT_LIMITS.caption}
      />
    </RecordEditorSheet>
  );
}
