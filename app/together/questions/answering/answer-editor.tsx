import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useConfirm, useConfirmDiscard } from '@/components/dialog';
import { Spacer, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { type Answer, useAnswerActions } from '@/hooks/use-answers';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useRecordWriter } from '@/hooks/use-records';
import { cleanText } from '@/utils/text';

import { type AnswerContent, AnswerForm } from './answer-form';
import { getDraftKey, usePhotoDraft } from '../question-drafts';
import type { QuestionRound } from '../question-rounds';

function describeWithdrawal({ text, photoKey }: Answer, partnerName: string): string {
  if (!text) return t`${partnerName} won't see it, and you can answer again.`;
  return photoKey
    ? t`Its photo is removed. Your words go back to being a draft, which ${partnerName} can't open.`
    : t`It goes back to being a draft, which ${partnerName} can't open.`;
}

interface AnswerEditorProps {
  round: QuestionRound;
  answer: Answer;
  onClose: () => void;
}

export function AnswerEditor({ round, answer, onClose }: AnswerEditorProps): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const confirmAction = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const showToast = useToast();
  const { updateRecord } = useRecordWriter('answers');
  const { withdrawAnswer } = useAnswerActions(answer);
  const [photoDraft, savePhotoDraft] = usePhotoDraft(round.id);
  // `useDraft` would render the whole editor on each keystroke.
  const { drafts } = useCoupleSession();
  const draftKey = getDraftKey('answer', round.id);
  const getDraftText = (): string => cleanText(drafts.getDraft(draftKey));

  async function saveChanges(content: AnswerContent): Promise<void> {
    await updateRecord(answer, content);
    onClose();
  }

  async function cancelEditing(): Promise<void> {
    const hasNewText = getDraftText() !== '' && getDraftText() !== answer.text;
    if (!(await confirmDiscard(hasNewText || photoDraft !== undefined))) return;
    void drafts.saveDraft(draftKey, '');
    void savePhotoDraft(undefined);
    onClose();
  }

  const withdrawAction = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      icon: 'arrow-undo-outline',
      title: t`Withdraw your answer?`,
      message: describeWithdrawal(answer, partnerName),
      confirmLabel: t`Withdraw`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (getDraftText() === '') await drafts.saveDraft(draftKey, answer.text ?? '');
    if (photoDraft === null) await savePhotoDraft(undefined);
    await withdrawAnswer();
  }, showToast);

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
        <PillButton label={t`Withdraw answer`} color="danger" onPress={withdrawAction.runAction} />
      </WrappingRow>
    </>
  );
}
