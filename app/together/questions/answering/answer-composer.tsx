import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { usePeople } from '@/hooks/use-couple';
import { useRecordWriter } from '@/hooks/use-records';

import { AnswerForm } from './answer-form';
import { useRequestedFocus } from './use-requested-focus';
import type { QuestionRound } from '../question-rounds';

export function AnswerComposer({ round }: { round: QuestionRound }): ReactElement {
  const { questionId, questionDate, partnerAnswer } = round;
  const partnerName = usePeople().partner.displayName;
  const { createRecord } = useRecordWriter('answers');
  const fieldRef = useRequestedFocus();
  return (
    <AnswerForm
      ref={fieldRef}
      round={round}
      hint={
        partnerAnswer
          ? t`Sending opens both. No edits after that.`
          : t`Hidden until ${partnerName} answers too.`
      }
      sendLabel={partnerAnswer ? t`Send and reveal` : t`Send answer`}
      onSend={(content) => createRecord({ questionId, questionDate, ...content })}
    />
  );
}
