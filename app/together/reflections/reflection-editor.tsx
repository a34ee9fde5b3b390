import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { boolean, number, object, string } from 'yup';

import { AppText } from '@/components/app-text';
import { FormTextField } from '@/components/fields/text-field';
import { RowGroup } from '@/components/list-row';
import { RecordEditorSheet } from '@/components/record-editor-sheet';
import { SwitchRow } from '@/components/switch-row';
import { TEXT_LIMITS } from '@/constants/limits';
import { usePeople } from '@/hooks/use-couple';
import type { EditorProps } from '@/hooks/use-editor';
import { buildRequiredTextSchema } from '@/utils/validation';

import { getPromptText, type PromptReference } from './prompts';
import type { Reflection } from './reflection-card';
import { REFLECTION_MESSAGES } from '../record-messages';

const reflectionSchema = object({
  promptId: number().nullable().defined(),
  promptText: string().nullable().defined(),
  text: buildRequiredTextSchema(TEXT_LIMITS.reflection, () => t`Write a few words first.`),
  shared: boolean().defined(),
});

export function ReflectionEditor({
  record,
  suggestedPrompt,
  onClose,
}: EditorProps<Reflection> & { suggestedPrompt: PromptReference }): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const form = useForm({
    resolver: yupResolver(reflectionSchema),
    defaultValues: {
      promptId: record?.promptId ?? null,
      promptText: record?.promptText ?? null,
      text: record?.text ?? '',
      shared: record?.shared ?? false,
    },
  });
  const { control, setValue } = form;
  const [storedId, storedText] = useWatch({ control, name: ['promptId', 'promptText'] });
  const { promptId, promptText } =
    storedText === null ? suggestedPrompt : { promptId: storedId, promptText: storedText };
  const hasText = useWatch({ control, name: 'text', compute: (text) => text !== '' });
  // The prompt joins the draft with the first text, so a draft restored on a later day keeps it.
  useEffect(() => {
    if (!hasText) return;
    setValue('promptId', promptId);
    setValue('promptText', promptText);
  }, [hasText, promptId, promptText, setValue]);

  return (
    <RecordEditorSheet
      {...{ form, record, onClose }}
      collection="reflections"
      messages={REFLECTION_MESSAGES}
      layout="full"
      buildFields={(values) => ({ ...values, promptId, promptText })}
    >
      <AppText variant="serif">{getPromptText({ promptId, promptText })}</AppText>
      <FormTextField
        control={control}
        name="text"
        label={t`Your reflection`}
        isLabelHidden
        placeholder={t`Take your time`}
        multiline
        lineCount={7}
        characterLimit={TEXT_LIMITS.reflection}
      />
      <Controller
        control={control}
        name="shared"
        render={({ field: { value, onChange } }) => (
          <RowGroup>
            <SwitchRow
              icon={value ? 'people-outline' : 'lock-closed-outline'}
              title={t`Share with ${partnerName}`}
              subtitle={value ? t`You can take it back later.` : t`Only you can see this.`}
              value={value}
              onChange={onChange}
            />
          </RowGroup>
        )}
      />
    </RecordEditorSheet>
  );
}
