import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';

import { ConversationBody } from '@/components/responses/conversation-body';
import { ScrollBody } from '@/components/scrolling';
import { useDateAnswerIndex, useNewestAnswerIndex } from '@/hooks/use-answers';

import { AnswerComposer } from './answering/answer-composer';
import { HiddenAnswerCard } from './answering/hidden-answer-card';
import { OriginalAnswerStorage } from './answering/original-answer';
import { PendingReveal } from './answering/pending-reveal';
import { UnappliedChanges } from './answering/unapplied-changes';
import { WaitingAnswer } from './answering/waiting-answer';
import { QuestionCard, QuestionHeading } from './question-card';
import { getDraftKey } from './question-drafts';
import { buildRound, type QuestionRound } from './question-rounds';
import { EarlierAnswers } from './reveal/earlier-answers';
import { RevealedAnswers } from './reveal/revealed-answers';

function UnrevealedAnswers({ round }: { round: QuestionRound }): ReactElement {
  const { ownAnswer, partnerAnswer } = round;
  if (!ownAnswer) {
    return (
      <>
        {partnerAnswer && <HiddenAnswerCard caption={t`Hidden until you answer too`} />}
        <AnswerComposer round={round} />
      </>
    );
  }
  return partnerAnswer ? (
    <PendingReveal round={round} ownAnswer={ownAnswer} />
  ) : (
    <WaitingAnswer round={round} ownAnswer={ownAnswer} />
  );
}

interface QuestionFlowProps {
  round: QuestionRound;
  /** Shown above the question. */
  label?: string;
  /** The reply to open at. */
  commentId?: string;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The body of a screen with one question in its current state. Remount it for another round. */
export function QuestionFlow({
  round: listedRound,
  label,
  commentId,
  header,
  footer,
}: QuestionFlowProps): ReactElement {
  // Reading the answers here shows a sent one before the list of all rounds is rebuilt.
  const { questionId, questionDate, text, customQuestion } = listedRound;
  const dateAnswers = useDateAnswerIndex(questionDate);
  const newestAnswers = useNewestAnswerIndex();
  const { findAnswers } = dateAnswers.isLoading ? newestAnswers : dateAnswers;
  const round = buildRound({ questionId, questionDate, text, customQuestion }, findAnswers);
  const { ownAnswer, partnerAnswer } = round;

  if (round.status !== 'revealed' || !ownAnswer || !partnerAnswer) {
    return (
      <ScrollBody>
        {header}
        <QuestionCard round={round} label={label} />
        <UnrevealedAnswers round={round} />
        <OriginalAnswerStorage round={round} />
        {footer}
      </ScrollBody>
    );
  }

  const choices = customQuestion?.choices;
  const Question = choices ? QuestionCard : QuestionHeading;
  return (
    <ConversationBody
      // A reply on the viewer's own answer would wait in the outbox behind a refused edit of it.
      target={{ targetCollection: 'answers', targetId: partnerAnswer.id }}
      relatedTargetId={ownAnswer.id}
      draftKey={getDraftKey('reply', round.id)}
      commentId={commentId}
      footer={
        <>
          <EarlierAnswers ownAnswer={ownAnswer} />
          {footer}
        </>
      }
    >
      {header}
      <Question round={round} label={label} />
      <RevealedAnswers ownAnswer={ownAnswer} partnerAnswer={partnerAnswer} choices={choices} />
      <UnappliedChanges round={round} ownAnswer={ownAnswer} />
      <OriginalAnswerStorage round={round} />
    </ConversationBody>
  );
}
