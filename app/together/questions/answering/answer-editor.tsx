import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useConfirmDiscard } from '@/components/dialog';
import { Spacer, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import type { Answer } from '@/hooks/use-answers';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useRecordWriter } from '@/hooks/use-records';
import { cleanText } from '@/utils/text';

import { type AnswerContent, AnswerForm } from './answer-form';
import { getOriginalAnswer } from './original-answer';
import { WithdrawButton } from './withdraw-button';
import { getDraftKey, useChoiceDraft, usePhotoDraft } from '../question-drafts';
import type { QuestionRound } from '../question-rounds';

interface AnswerEditorProps {
  round: QuestionRound;
  answer: Answer;
  onClose: () => void;
}

export function AnswerEditor({ round, answer, onClose }: AnswerEditorProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const { updateRecord } = useRecordWriter('answers');
  const [choiceDraft, setChoiceDraft] = useChoiceDraft(round.id);
  const [photoDraft, savePhotoDraft] = usePhotoDraft(round.id);
  // `useDraft` would render the whole editor on each keystroke.
  const { drafts } = useCoupleSession();
  const draftKey = getDraftKey('answer', round.id);

  async function saveChanges(content: AnswerContent): Promise<void> {
    await updateRecord(getOriginalAnswer(drafts, answer), content);
    onClose();
  }

  async function cancelEditing(): Promise<void> {
    const draftText = cleanText(drafts.getDraft(draftKey));
    const hasNewText = draftText !== '' && draftText !== answer.text;
    const hasNewChoice = choiceDraft !== undefined && choiceDraft !== answer.choiceIndex;
    if (!(await confirmDiscard(hasNewText || hasNewChoice || photoDraft !== undefined))) return;
    void drafts.saveDraft(draftKey, '');
    void savePhotoDraft(undefined);
    setChoiceDraft(undefined);
    onClose();
  }

  return (
    <>
      <AnswerForm
        round={round}
        autoFocus={answer.text !== null}
        sendLabel={t`Save changes`}
        onSend={saveChanges}
      />
      <WrappingRow $gap="none">
        <PillButton label={t`Cancel editing`} onPress={cancelEditing} />
        <Spacer />
        <WithdrawButton answer={answer} />
      </WrappingRow>
    </>
  );
}
