import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NextQuestionTime } from '@/app/together/questions/next-question-time';
import { useHasDraft } from '@/app/together/questions/question-drafts';
import {
  buildRound,
  hasUnseenReveal,
  type QuestionRound,
} from '@/app/together/questions/question-rounds';
import { StatusBadge } from '@/app/together/questions/status-badge';
import { AppText, SectionLabel } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SpacedRow } from '@/components/layout';
import { useNewestAnswerIndex } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { useTodaysQuestion } from '@/hooks/use-daily-questions';
import { useUnseenIds } from '@/hooks/use-unseen';

import { getSerifVariant, PartnerAnswerCard } from './partner-answer-card';

function getActionLabel(
  round: QuestionRound,
  isRevealUnseen: boolean,
  hasDraft: boolean,
  partnerName: string,
): string {
  if (isRevealUnseen) return t`See ${partnerName}'s answer`;
  if (round.ownAnswer) return t`See your answer`;
  if (hasDraft) return t`Finish your answer`;
  return round.partnerAnswer
    ? t`Answer to see ${partnerName}'s`
    : t({ message: 'Answer', context: 'verb' });
}

/** Today's question as Home shows it. */
export function TodaysQuestionCard(): ReactElement | null {
  const navigation = useNavigation();
  const { partner } = usePeople();
  const { question, isLoading: isScheduleLoading } = useTodaysQuestion();
  const { findAnswers, isLoading: areAnswersLoading } = useNewestAnswerIndex();
  const hasDraft = useHasDraft(question);
  const unseenIds = useUnseenIds('answers');

  if (isScheduleLoading || areAnswersLoading) return null;
  if (!question) {
    return (
      <Card>
        <SectionLabel>{t`Today's question`}</SectionLabel>
        <AppText color="textMuted">{t`Connect to get today's question.`}</AppText>
      </Card>
    );
  }

  const round = buildRound(question, findAnswers);
  const isRevealUnseen = hasUnseenReveal(round, unseenIds);
  const isDone = round.ownAnswer !== undefined && !isRevealUnseen;
  const nextQuestionTime = <NextQuestionTime startsAt={question.endsAt} />;
  const openQuestion = (): void =>
    navigation.navigate('Tabs', {
      screen: 'Together',
      params: { segment: 'question', shouldFocusAnswer: !round.ownAnswer },
    });

  if (isDone && round.status === 'revealed' && round.partnerAnswer) {
    return (
      <PartnerAnswerCard
        answer={round.partnerAnswer}
        footer={nextQuestionTime}
        onPress={openQuestion}
      />
    );
  }
  return (
    <Card>
      <SpacedRow>
        <SectionLabel>{t`Today's question`}</SectionLabel>
        <StatusBadge round={round} />
      </SpacedRow>
      <AppText variant={getSerifVariant(round.text)}>{round.text}</AppText>
      <Button
        label={getActionLabel(round, isRevealUnseen, hasDraft, partner.displayName)}
        variant={isDone ? 'tinted' : 'filled'}
        onPress={openQuestion}
      />
      {isDone && nextQuestionTime}
    </Card>
  );
}
