import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { EditorSheet } from '@/components/editor-sheet';
import { FormTextField } from '@/components/fields/text-field';
import { TEXT_LIMITS } from '@/constants/limits';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { useRecordWriter } from '@/hooks/use-records';
import { buildRequiredTextSchema } from '@/utils/validation';

const questionSchema = object({
  text: buildRequiredTextSchema(TEXT_LIMITS.customQuestion, () => t`Write your question first.`),
});

/** Asks a question and opens it. Its wording cannot change, as an answer may be on its way. */
export function CustomQuestionEditor({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const questionDate = useCurrentQuestionDate();
  const { createRecord } = useRecordWriter('customQuestions');
  const form = useForm({
    resolver: yupResolver(questionSchema),
    defaultValues: { text: '' },
  });

  async function saveQuestion({ text }: { text: string }): Promise<void> {
    const questionId = await createRecord({
      text,
      questionDate,
      choices: null,
      packQuestionId: null,
    });
    navigation.navigate('Question', { questionId, questionDate });
  }

  return (
    <EditorSheet
      title={t`Your own question`}
      saveLabel={t({ message: 'Ask', comment: 'Button that sends a question' })}
      form={form}
      draftKey="customQuestions/new"
      onSave={saveQuestion}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t`Your question`}
        isLabelHidden
        placeholder={t`What have you always wanted to ask?`}
        hint={t`Answers open when you have both replied.`}
        multiline
        autoFocus
        lineCount={3}
        characterLimit={TEXT_LIMITS.customQuestion}
      />
    </EditorSheet>
  );
}
