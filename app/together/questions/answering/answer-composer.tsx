import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { TEXT_LIMITS } from '@/constants/limits';
import { useComposer } from '@/hooks/use-composer';
import { usePeople } from '@/hooks/use-couple';
import { useRecordWriter } from '@/hooks/use-records';

import { getDraftKey } from '../question-drafts';
import type { QuestionRound } from '../question-rounds';

export function AnswerComposer({ round }: { round: QuestionRound }): ReactElement {
  const { questionId, questionDate, partnerAnswer } = round;
  const { partner } = usePeople();
  const { createRecord } = useRecordWriter('answers');
  const { fieldProps, canSend, sendDraft } = useComposer(
    getDraftKey('answer', round.id),
    TEXT_LIMITS.answer,
    (text) => createRecord({ questionId, questionDate, text }),
  );

  return (
    <>
      <TextField
        {...fieldProps}
        label="Your answer"
        placeholder="Write your answer"
        hint={
          partnerAnswer
            ? 'Sending opens both. No edits after that.'
            : `Hidden until ${partner.displayName} answers too.`
        }
      />
      <Button
        label={partnerAnswer ? 'Send and reveal' : 'Send answer'}
        isDisabled={!canSend}
        onPress={sendDraft}
      />
    </>
  );
}
