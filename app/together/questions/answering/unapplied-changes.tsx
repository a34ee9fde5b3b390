import { plural, t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import { type ReactElement, useEffect } from 'react';

import { Banner } from '@/components/banner';
import { type UnsentTextAction, UnsentTextCard } from '@/components/unsent-text-card';
import { TEXT_LIMITS } from '@/constants/limits';
import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { useCoupleSession, useOutboxEntries } from '@/hooks/use-couple-session';
import { useDraft } from '@/hooks/use-draft';
import { useRecordWriter } from '@/hooks/use-records';
import { cleanText } from '@/utils/text';

import { listRefusedChanges, type RefusedChange } from './refused-changes';
import { splitText } from './split-text';
import { UnsentChoiceCard } from './unsent-choice-card';
import { UnsentPhotoCard } from './unsent-photo-card';
import { getDraftKey, usePhotoDraft } from '../question-drafts';
import type { QuestionRound } from '../question-rounds';

interface UnappliedChangesProps {
  round: QuestionRound;
  ownAnswer: Answer;
  /** Opens the editor on the draft. It is absent once the answer is locked. */
  onResumeEditing?: () => void;
}

/** Shows each draft or refused write that differs from `ownAnswer`, with a way to still use it. */
export function UnappliedChanges({
  round,
  ownAnswer,
  onResumeEditing,
}: UnappliedChangesProps): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { outbox } = useCoupleSession();
  const answerWriter = useRecordWriter('answers');
  const replyWriter = useRecordWriter('comments');
  const answerEntries = useOutboxEntries(({ target }) => target === 'answers');
  const { id: questionKey, partnerAnswer } = round;
  const [draft, setDraft] = useDraft(getDraftKey('answer', questionKey));
  const [, savePhotoDraft] = usePhotoDraft(questionKey);
  const draftText = cleanText(draft);
  const deleteDraft = (): void => setDraft('');
  const lockedReason = t`${partnerName} answered before this edit was saved.`;
  const draftReason = partnerAnswer ? lockedReason : t`You haven't saved this version.`;
  const resumeAction = onResumeEditing && { label: t`Keep editing`, onPress: onResumeEditing };

  // A draft equals the answer if only its spacing changed, or if another phone sent the same text.
  const isDraftRedundant = draftText === ownAnswer.text;
  const isFocused = useIsFocused();
  useEffect(() => {
    // A screen above this one can be withdrawing the answer, which copies it into the draft first.
    if (isDraftRedundant && isFocused) setDraft('');
  }, [isDraftRedundant, isFocused, setDraft]);

  // An edit is refused although it arrived, if it was also merged into the write before it.
  const refusedChanges = listRefusedChanges(answerEntries, ownAnswer);
  const redundantIds = refusedChanges.find(
    ({ isWithdrawal, content }) =>
      ownAnswer.revealedAt && !isWithdrawal && isMatch(ownAnswer, content),
  )?.entryIds;
  useEffect(() => {
    if (redundantIds) void outbox.removeEntries(redundantIds);
  }, [outbox, redundantIds]);

  function buildReplyAction(
    text: string | null | undefined,
    onSent: () => Promise<void> | void,
  ): UnsentTextAction | undefined {
    if (!text || !partnerAnswer?.revealedAt) return undefined;
    const parts = splitText(text, TEXT_LIMITS.comment);
    const replyCount = parts.length;
    return {
      label: plural(replyCount, { one: 'Send as a reply', other: 'Send as # replies' }),
      async onPress() {
        for (const part of parts) {
          await replyWriter.createRecord({
            targetCollection: 'answers',
            targetId: partnerAnswer.id,
            text: part,
          });
        }
        await onSent();
      },
    };
  }

  function renderRefusedChange({
    recordId,
    entryIds,
    isWithdrawal,
    content,
  }: RefusedChange): ReactElement {
    const { text, photoKey } = content;
    const reason =
      recordId === ownAnswer.id ? lockedReason : t`You had already answered, so this wasn't sent.`;
    const removeEntries = (): Promise<void> => outbox.removeEntries(entryIds);

    async function replaceAnswer(): Promise<void> {
      await answerWriter.updateRecord(ownAnswer, content);
      await removeEntries();
    }

    /** A reply takes only the text, so the photo stays on screen as a draft. */
    async function keepOnlyPhoto(): Promise<void> {
      if (photoKey) await savePhotoDraft(photoKey);
      await removeEntries();
    }

    if (!text && !photoKey) {
      return (
        <Banner
          key={recordId}
          icon="lock-closed-outline"
          message={
            isWithdrawal ? t`${partnerName} answered before yours could be withdrawn.` : reason
          }
          onDismiss={removeEntries}
        />
      );
    }
    return (
      <UnsentTextCard
        key={recordId}
        reason={reason}
        text={text ?? undefined}
        photoKey={photoKey ?? undefined}
        action={
          partnerAnswer
            ? buildReplyAction(text, keepOnlyPhoto)
            : { label: t`Use this instead`, onPress: replaceAnswer }
        }
        onDiscard={removeEntries}
      />
    );
  }

  return (
    <>
      {refusedChanges.map(renderRefusedChange)}
      <UnsentChoiceCard round={round} reason={draftReason} action={resumeAction} />
      {draftText !== '' && !isDraftRedundant && (
        <UnsentTextCard
          reason={draftReason}
          text={draftText}
          action={resumeAction ?? buildReplyAction(draftText, deleteDraft)}
          onDiscard={deleteDraft}
        />
      )}
      <UnsentPhotoCard questionKey={questionKey} reason={draftReason} action={resumeAction} />
    </>
  );
}
