import type { ReactElement, ReactNode } from 'react';
import Animated, { FlipInEasyX } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { Caption } from '@/components/app-text';
import { SinglePhoto } from '@/components/photos/single-photo';
import { QuoteText } from '@/components/quote-text';
import { Reactions } from '@/components/responses/reactions';
import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { formatRelativeDate, formatTime } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

import { useFirstRevealView } from './use-first-reveal-view';
import { AnswerCard, OwnAnswerContent } from '../answer-card';
import { ChoiceGrid } from '../choice-grid';

/** An answer that is only a choice has its reactions and no card. */
function RevealedCard({ answer, children }: { answer: Answer; children: ReactNode }): ReactElement {
  const { viewer, getPerson } = usePeople();
  const today = useToday();
  const reactions = (
    <Reactions
      target={{ targetCollection: 'answers', targetId: answer.id }}
      authorId={answer.userId}
    />
  );
  if (!answer.text && !answer.photoKey) return reactions;

  const date = getLocalDate(answer.createdAt, viewer.timeZone);
  const timeLabel =
    date === today
      ? formatTime(answer.createdAt, viewer.timeZone)
      : formatRelativeDate(date, today);
  return (
    <AnswerCard author={getPerson(answer.userId)} trailing={<Caption>{timeLabel}</Caption>}>
      {children}
      {reactions}
    </AnswerCard>
  );
}

interface RevealedAnswersProps {
  ownAnswer: Answer;
  partnerAnswer: Answer;
  choices: string[] | null | undefined;
}

export function RevealedAnswers({
  ownAnswer,
  partnerAnswer,
  choices,
}: RevealedAnswersProps): ReactElement {
  const { getPerson } = usePeople();
  const { motionDurationMs, spacing } = useTheme();
  const isFirstView = useFirstRevealView(ownAnswer);
  // The delay lets a screen transition end. Reanimated skips the flip under reduced motion.
  const flipAnimation = FlipInEasyX.duration(motionDurationMs).delay(motionDurationMs);
  const picks = [ownAnswer, partnerAnswer].map(({ userId, choiceIndex }) => ({
    person: getPerson(userId),
    choiceIndex,
  }));

  return (
    <>
      <Animated.View
        key={String(isFirstView)}
        entering={isFirstView ? flipAnimation : undefined}
        style={{ gap: spacing.md }}
      >
        {choices && <ChoiceGrid choices={choices} picks={picks} />}
        <RevealedCard answer={partnerAnswer}>
          {partnerAnswer.text ? <QuoteText text={partnerAnswer.text} /> : null}
          {partnerAnswer.photoKey ? <SinglePhoto photoKey={partnerAnswer.photoKey} /> : null}
        </RevealedCard>
      </Animated.View>
      <RevealedCard answer={ownAnswer}>
        <OwnAnswerContent answer={ownAnswer} />
      </RevealedCard>
    </>
  );
}
