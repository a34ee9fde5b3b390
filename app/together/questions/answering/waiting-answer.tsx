import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import { Caption } from '@/components/app-text';
import { PillButton } from '@/components/pill-button';
import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';

import { AnswerEditor } from './answer-editor';
import { UnappliedChanges } from './unapplied-changes';
import { WaitingCard } from './waiting-card';
import { AnswerCard, OwnAnswerContent } from '../answer-card';
import { getChoiceText, type QuestionRound } from '../question-rounds';

/** The viewer's answer while the partner has none, when it can still change. */
export function WaitingAnswer({
  round,
  ownAnswer,
}: {
  round: QuestionRound;
  ownAnswer: Answer;
}): ReactElement {
  const { viewer, partner } = usePeople();
  const partnerName = partner.displayName;
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = (): void => setIsEditing(true);

  return (
    <>
      <AnswerCard
        author={viewer}
        trailing={
          !isEditing && (
            <PillButton label={t`Edit`} icon="pencil" color="primary" onPress={startEditing} />
          )
        }
      >
        {isEditing ? (
          <AnswerEditor round={round} answer={ownAnswer} onClose={() => setIsEditing(false)} />
        ) : (
          <OwnAnswerContent answer={ownAnswer} choice={getChoiceText(round, ownAnswer)} />
        )}
        <Caption>{t`You can edit until ${partnerName} answers`}</Caption>
      </AnswerCard>
      {!isEditing && (
        <UnappliedChanges round={round} ownAnswer={ownAnswer} onResumeEditing={startEditing} />
      )}
      <WaitingCard ownAnswer={ownAnswer} />
    </>
  );
}
