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

import type { CustomQuestion } from './question-rounds';
import { CUSTOM_QUESTION_MESSAGES } from '../record-messages';

const questionSchema = object({
  text: buildRequiredTextSchema(TEXT_LIMITS.customQuestion, () => t`Write your question first.`),
});

/** Edits `question`. Without one, it creates a question and opens it. */
export function CustomQuestionEditor({
  question,
  onClose,
}: {
  question?: CustomQuestion;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const questionDate = useCurrentQuestionDate();
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter('customQuestions');
  const form = useForm({
    resolver: yupResolver(questionSchema),
    defaultValues: { text: question?.text ?? '' },
  });

  async function saveQuestion({ text }: { text: string }): Promise<void> {
    if (question) return updateRecord(question, { text });
    const questionId = await createRecord({ text, questionDate });
    navigation.navigate('Question', { questionId, questionDate });
  }

  async function deleteQuestion(questionId: string): Promise<void> {
    await deleteRecord(questionId);
    navigation.goBack();
  }

  return (
    <EditorSheet
      title={question ? t`Edit your question` : t`Your own question`}
      saveLabel={
        question ? t`Save` : t({ message: 'Ask', comment: 'Button that sends a question' })
      }
      form={form}
      draftKey={`customQuestions/${question?.id ?? 'new'}`}
      deletion={
        question && {
          messages: CUSTOM_QUESTION_MESSAGES,
          onDelete: () => deleteQuestion(question.id),
        }
      }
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
