import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useConfirm, useConfirmDiscard } from '@/components/dialog';
import { TextField } from '@/components/fields/text-field';
import { Spacer, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { TEXT_LIMITS } from '@/constants/limits';
import { type Answer, getQuestionKey, useAnswerActions } from '@/hooks/use-answers';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useComposer } from '@/hooks/use-composer';
import { usePeople } from '@/hooks/use-couple';
import { useDraft } from '@/hooks/use-draft';
import { useRecordWriter } from '@/hooks/use-records';
import { cleanText } from '@/utils/text';

import { getDraftKey } from '../question-drafts';

export function AnswerEditor({
  answer,
  onClose,
}: {
  answer: Answer;
  onClose: () => void;
}): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const confirmAction = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const showToast = useToast();
  const { updateRecord } = useRecordWriter('answers');
  const { withdrawAnswer } = useAnswerActions(answer);
  const draftKey = getDraftKey('answer', getQuestionKey(answer));
  const [draft, setDraft] = useDraft(draftKey);
  const draftText = cleanText(draft);
  const savedText = answer.text ?? '';
  const { fieldProps, canSend, sendDraft } = useComposer(
    draftKey,
    TEXT_LIMITS.answer,
    (text) => updateRecord(answer, { text }),
    savedText,
  );

  async function saveChanges(): Promise<void> {
    if (await sendDraft()) onClose();
  }

  async function cancelEditing(): Promise<void> {
    if (!(await confirmDiscard(draftText !== '' && draftText !== savedText))) return;
    setDraft('');
    onClose();
  }

  const withdrawAction = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      icon: 'arrow-undo-outline',
      title: t`Withdraw your answer?`,
      message: t`It goes back to being a draft, which ${partnerName} can't open.`,
      confirmLabel: t`Withdraw`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (draftText === '') setDraft(savedText);
    await withdrawAnswer();
  }, showToast);

  return (
    <>
      <TextField {...fieldProps} label={t`Your answer`} autoFocus />
      <Button label={t`Save changes`} isDisabled={!canSend} onPress={saveChanges} />
      <WrappingRow $gap="none">
        <PillButton label={t`Cancel editing`} onPress={cancelEditing} />
        <Spacer />
        <PillButton label={t`Withdraw answer`} color="danger" onPress={withdrawAction.runAction} />
      </WrappingRow>
    </>
  );
}
