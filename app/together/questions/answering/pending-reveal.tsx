import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { useIsOnline } from '@/hooks/use-services';

import { HiddenAnswerCard } from './hidden-answer-card';
import { UnappliedChanges } from './unapplied-changes';
import { AnswerCard, OwnAnswerContent } from '../answer-card';
import { getChoiceText, type QuestionRound } from '../question-rounds';

/** Both have answered, and the server has not yet sent the partner's answer. */
export function PendingReveal({
  round,
  ownAnswer,
}: {
  round: QuestionRound;
  ownAnswer: Answer;
}): ReactElement {
  const { viewer } = usePeople();
  const isOnline = useIsOnline();
  return (
    <>
      <HiddenAnswerCard
        caption={isOnline ? t`Opens as soon as yours arrives` : t`Opens when you're back online`}
      />
      <AnswerCard author={viewer}>
        <OwnAnswerContent answer={ownAnswer} choice={getChoiceText(round, ownAnswer)} />
      </AnswerCard>
      <UnappliedChanges round={round} ownAnswer={ownAnswer} />
    </>
  );
}
