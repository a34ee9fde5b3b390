import { plural, t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { Banner } from '@/components/banner';
import { TEXT_LIMITS } from '@/constants/limits';
import { type Answer, getQuestionKey } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { useCoupleSession, useOutboxEntries } from '@/hooks/use-couple-session';
import { useDraft } from '@/hooks/use-draft';
import { useRecordWriter } from '@/hooks/use-records';
import { cleanText } from '@/utils/text';

import { listRefusedChanges } from './refused-changes';
import { splitText } from './split-text';
import { getDraftKey } from '../question-drafts';
import { type UnsentTextAction, UnsentTextCard } from '@/components/unsent-text-card';

interface UnappliedChangesProps {
  ownAnswer: Answer;
  partnerAnswer?: Answer;
  /** Opens the editor on the draft. It is absent once the answer is locked. */
  onResumeEditing?: () => void;
}

/** Shows each draft or refused write that differs from `ownAnswer`, with a way to still use it. */
export function UnappliedChanges({
  ownAnswer,
  partnerAnswer,
  onResumeEditing,
}: UnappliedChangesProps): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { outbox } = useCoupleSession();
  const answerWriter = useRecordWriter('answers');
  const replyWriter = useRecordWriter('comments');
  const answerEntries = useOutboxEntries(({ target }) => target === 'answers');
  const [draft, setDraft] = useDraft(getDraftKey('answer', getQuestionKey(ownAnswer)));
  const draftText = cleanText(draft);
  const deleteDraft = (): void => setDraft('');
  const lockedReason = t`${partnerName} answered before this edit was saved.`;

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
    ({ text }) => ownAnswer.revealedAt && text === ownAnswer.text,
  )?.entryIds;
  useEffect(() => {
    if (redundantIds) void outbox.removeEntries(redundantIds);
  }, [outbox, redundantIds]);

  function buildReplyAction(
    text: string,
    onSent: () => Promise<void> | void,
  ): UnsentTextAction | undefined {
    if (!partnerAnswer?.revealedAt) return undefined;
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

  function buildReplaceAction(text: string, onSent: () => Promise<void>): UnsentTextAction {
    return {
      label: t`Use this instead`,
      async onPress() {
        await answerWriter.updateRecord(ownAnswer, { text });
        await onSent();
      },
    };
  }

  return (
    <>
      {refusedChanges.map(({ recordId, entryIds, text }) => {
        const removeEntries = (): Promise<void> => outbox.removeEntries(entryIds);
        const buildAction = partnerAnswer ? buildReplyAction : buildReplaceAction;
        return text === undefined ? (
          <Banner
            key={recordId}
            icon="lock-closed-outline"
            message={t`${partnerName} answered before yours could be withdrawn.`}
            onDismiss={removeEntries}
          />
        ) : (
          <UnsentTextCard
            key={recordId}
            reason={
              recordId === ownAnswer.id
                ? lockedReason
                : t`You had already answered, so this wasn't sent.`
            }
            text={text}
            action={buildAction(text, removeEntries)}
            onDiscard={removeEntries}
          />
        );
      })}
      {draftText !== '' && !isDraftRedundant && (
        <UnsentTextCard
          reason={partnerAnswer ? lockedReason : t`You haven't saved this version.`}
          text={draftText}
          action={
            onResumeEditing
              ? { label: t`Keep editing`, onPress: onResumeEditing }
              : buildReplyAction(draftText, deleteDraft)
          }
          onDiscard={deleteDraft}
        />
      )}
    </>
  );
}
