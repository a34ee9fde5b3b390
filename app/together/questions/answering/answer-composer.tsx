import { t } from '@lingui/core/macro';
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
  const partnerName = usePeople().partner.displayName;
  const { createRecord } = useRecordWriter('answers');
  const { fieldProps, canSend, sendDraft } = useComposer(
    getDraftKey('answer', round.id),
    TEXT_LIMITS.answer,
    (text) => createRecord({ questionId, questionDate, text, photoKey: null, choiceIndex: null }),
  );

  return (
    <>
      <TextField
        {...fieldProps}
        label={t`Your answer`}
        placeholder={t`Write your answer`}
        hint={
          partnerAnswer
            ? t`Sending opens both. No edits after that.`
            : t`Hidden until ${partnerName} answers too.`
        }
      />
      <Button
        label={partnerAnswer ? t`Send and reveal` : t`Send answer`}
        isDisabled={!canSend}
        onPress={sendDraft}
      />
    </>
  );
}
