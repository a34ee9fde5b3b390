import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import { useConfirm } from '@/components/dialog';
import { Spinner } from '@/components/empty-state';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { type Answer, getQuestionKey, useAnswerActions } from '@/hooks/use-answers';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { cleanText } from '@/utils/text';

import { getDraftKey, useChoiceDraft, usePhotoDraft } from '../question-drafts';

/** Turns `answer` back into a draft. A part that is already in draft keeps its edited value. */
export function WithdrawButton({ answer }: { answer: Answer }): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { drafts, photos } = useCoupleSession();
  const confirmAction = useConfirm();
  const { withdrawAnswer } = useAnswerActions(answer);
  const questionKey = getQuestionKey(answer);
  const [photoDraft, savePhotoDraft] = usePhotoDraft(questionKey);
  const [choiceDraft, setChoiceDraft] = useChoiceDraft(questionKey);
  const [isCopyingPhoto, setIsCopyingPhoto] = useState(false);
  const photoKey = photoDraft === undefined ? answer.photoKey : photoDraft;

  /** The server deletes the photo with the answer. Resolves to undefined if there is no copy. */
  async function copyPhoto(): Promise<string | undefined> {
    if (!photoKey) return undefined;
    setIsCopyingPhoto(true);
    const localKey = await photos.resolveLocalKey(photoKey).catch(() => undefined);
    setIsCopyingPhoto(false);
    return localKey;
  }

  async function confirmWithdrawal(localKey: string | undefined): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'arrow-undo-outline',
      title: t`Withdraw your answer?`,
      message:
        photoKey && !localKey
          ? t`Its photo couldn't be saved to this phone, and will be lost. Anything else goes back to being a draft.`
          : t`It goes back to being a draft, which ${partnerName} can't open.`,
      confirmLabel: t`Withdraw`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const draftKey = getDraftKey('answer', questionKey);
    setChoiceDraft(choiceDraft ?? answer.choiceIndex ?? undefined);
    if (cleanText(drafts.getDraft(draftKey)) === '')
      await drafts.saveDraft(draftKey, answer.text ?? '');
    await savePhotoDraft(localKey);
    await withdrawAnswer();
  }

  const withdrawal = useAsyncAction(async () => {
    const localKey = await copyPhoto();
    const localKeys = localKey ? [localKey] : [];
    // A queued answer can sync while the dialog is open, which would delete its file.
    const releaseFiles = photos.retainFiles(localKeys);
    await confirmWithdrawal(localKey).finally(releaseFiles);
    await photos.deleteUnusedFiles(localKeys);
  }, useToast());

  if (isCopyingPhoto) return <Spinner />;
  return <PillButton label={t`Withdraw answer`} color="danger" onPress={withdrawal.runAction} />;
}
