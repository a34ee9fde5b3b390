import type { ReactElement } from 'react';
import Animated, { FlipInEasyX } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { useUser } from '@/hooks/use-account';
import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { formatRelativeDate, formatTime } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

import { Reactions } from '@/components/responses/reactions';
import { useFirstRevealView } from './use-first-reveal-view';
import { AnswerCard } from '../answer-card';

function AnswerTime({ answer }: { answer: Answer }): ReactElement {
  const { timeZone } = useUser();
  const today = useToday();
  const date = getLocalDate(answer.createdAt, timeZone);
  return (
    <Caption>
      {date === today ? formatTime(answer.createdAt, timeZone) : formatRelativeDate(date, today)}
    </Caption>
  );
}

export function RevealedAnswers({
  ownAnswer,
  partnerAnswer,
}: {
  ownAnswer: Answer;
  partnerAnswer: Answer;
}): ReactElement {
  const { viewer, partner } = usePeople();
  const { motionDurationMs } = useTheme();
  const isFirstView = useFirstRevealView(ownAnswer);
  // The delay lets a screen transition end. Reanimated skips the flip under reduced motion.
  const flipAnimation = FlipInEasyX.duration(motionDurationMs).delay(motionDurationMs);

  return (
    <>
      <Animated.View key={String(isFirstView)} entering={isFirstView ? flipAnimation : undefined}>
        <AnswerCard author={partner} trailing={<AnswerTime answer={partnerAnswer} />}>
          <AppText selectable>{partnerAnswer.text}</AppText>
          <Reactions
            target={{ targetCollection: 'answers', targetId: partnerAnswer.id }}
            authorId={partner.id}
          />
        </AnswerCard>
      </Animated.View>
      <AnswerCard author={viewer} trailing={<AnswerTime answer={ownAnswer} />}>
        <AppText selectable>{ownAnswer.text}</AppText>
        <Reactions
          target={{ targetCollection: 'answers', targetId: ownAnswer.id }}
          authorId={viewer.id}
        />
      </AnswerCard>
    </>
  );
}
