import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useAnswerIndex } from '@/hooks/use-answers';

import { AnswerComposer } from './answering/answer-composer';
import { HiddenAnswerCard } from './answering/hidden-answer-card';
import { PendingReveal } from './answering/pending-reveal';
import { UnappliedChanges } from './answering/unapplied-changes';
import { WaitingAnswer } from './answering/waiting-answer';
import { QuestionCard } from './question-card';
import { buildRound, type QuestionRound } from './question-rounds';
import { EarlierAnswers } from './reveal/earlier-answers';
import { ReplyThread } from './reveal/reply-thread';
import { RevealedAnswers } from './reveal/revealed-answers';

/** Reads the answers itself, so that a sent one shows before the list of all rounds is rebuilt. */
function Answers({ questionId, questionDate, text }: QuestionRound): ReactElement {
  const round = buildRound({ questionId, questionDate, text }, useAnswerIndex().findAnswers);
  const { ownAnswer, partnerAnswer } = round;
  if (!ownAnswer) {
    return (
      <>
        {partnerAnswer && <HiddenAnswerCard caption={t`Hidden until you answer too`} />}
        <AnswerComposer round={round} />
      </>
    );
  }
  if (!partnerAnswer) return <WaitingAnswer ownAnswer={ownAnswer} />;

  const answers = { ownAnswer, partnerAnswer };
  if (round.status === 'revealPending') return <PendingReveal {...answers} />;
  return (
    <>
      <RevealedAnswers {...answers} />
      <UnappliedChanges {...answers} />
      <ReplyThread {...answers} />
      <EarlierAnswers ownAnswer={ownAnswer} />
    </>
  );
}

/** One question in its current state. Remount it when `round.id` changes. */
export function QuestionFlow({ round }: { round: QuestionRound }): ReactElement {
  return (
    <>
      <QuestionCard round={round} />
      <Answers {...round} />
    </>
  );
}
