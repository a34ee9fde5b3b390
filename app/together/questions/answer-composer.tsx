import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { TEXT_LIMITS } from '@/constants/limits';
import type { QuestionReference } from '@/hooks/use-answers';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDraft } from '@/hooks/use-draft';
import { useRecordWriter } from '@/hooks/use-records';
import { cleanText, countCharacters } from '@/utils/text';

export function AnswerComposer({
  question,
  hasPartnerAnswered,
}: {
  question: QuestionReference;
  hasPartnerAnswered: boolean;
}): ReactElement {
  const { questionId, questionDate } = question;
  const [text, setText] = useDraft(`answer/${questionDate}/${questionId}`);
  const { createRecord } = useRecordWriter('answers');
  const characterCount = countCharacters(text);
  const submission = useAsyncAction(async () => {
    await createRecord({ questionId, questionDate, text: cleanText(text) });
    setText('');
  });

  return (
    <>
      <TextField
        label="Your answer"
        isLabelHidden
        multiline
        placeholder="Write your answer"
        value={text}
        onChangeText={setText}
        characterLimit={TEXT_LIMITS.answer}
        hint={hasPartnerAnswered ? 'Sending opens both. No edits after that.' : undefined}
        errorMessage={submission.errorMessage}
      />
      <Button
        label={hasPartnerAnswered ? 'Send and reveal' : 'Send answer'}
        isDisabled={characterCount === 0 || characterCount > TEXT_LIMITS.answer}
        onPress={submission.runAction}
      />
    </>
  );
}
