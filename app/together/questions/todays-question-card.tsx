import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, SectionLabel } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SpacedRow } from '@/components/layout';
import { useAnswerIndex } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { useTodaysQuestion } from '@/hooks/use-daily-questions';
import { useUnseenIds } from '@/hooks/use-unseen';

import { NextQuestionTime } from './next-question-time';
import { useHasDraft } from './question-drafts';
import { buildRound, hasUnseenReveal, type QuestionRound } from './question-rounds';
import { StatusBadge } from './status-badge';

function getActionLabel(
  round: QuestionRound,
  isRevealUnseen: boolean,
  hasDraft: boolean,
  partnerName: string,
): string {
  if (isRevealUnseen) return t`See ${partnerName}'s answer`;
  if (round.status === 'revealed') return t`Read your answers`;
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
  const { findAnswers, isLoading: areAnswersLoading } = useAnswerIndex();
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
  return (
    <Card>
      <SpacedRow>
        <SectionLabel>{t`Today's question`}</SectionLabel>
        <StatusBadge round={round} />
      </SpacedRow>
      <AppText variant="serif">{round.text}</AppText>
      <Button
        label={getActionLabel(round, isRevealUnseen, hasDraft, partner.displayName)}
        variant={isDone ? 'tinted' : 'filled'}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Together', params: { segment: 'question' } })
        }
      />
      {isDone && <NextQuestionTime startsAt={question.endsAt} />}
    </Card>
  );
}
