import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorSheet } from '@/components/editor-sheet';
import { FormTextField } from '@/components/fields/text-field';
import { TEXT_LIMITS } from '@/constants/limits';
import type { QuestionReference } from '@/hooks/use-answers';

import { ChoicesField } from './choices-field';
import { questionSchema, type QuestionValues } from './question-schema';
import { useAskQuestion } from './use-ask-question';

interface CustomQuestionEditorProps {
  onAsked: (question: QuestionReference) => void;
  onClose: () => void;
}

/** Asks a new question. Its wording cannot change later, as an answer may be on its way. */
export function CustomQuestionEditor({
  onAsked,
  onClose,
}: CustomQuestionEditorProps): ReactElement {
  const askQuestion = useAskQuestion();
  const form = useForm<QuestionValues>({
    resolver: yupResolver(questionSchema),
    defaultValues: { text: '', choices: [] },
  });

  async function saveQuestion(values: QuestionValues): Promise<void> {
    const choices = values.choices.length > 0 ? values.choices.map(({ text }) => text) : null;
    onAsked(await askQuestion({ text: values.text, choices, packQuestionId: null }));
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
      <ChoicesField form={form} />
    </EditorSheet>
  );
}
