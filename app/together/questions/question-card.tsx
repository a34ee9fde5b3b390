import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { SyncBadge } from '@/components/sync-badge';
import { usePeople } from '@/hooks/use-couple';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { formatRelativeDate } from '@/utils/date-format';

import { formatQuestionAuthor, getCategoryLabel } from './question-labels';
import type { QuestionRound } from './question-rounds';

export function QuestionCard({ round }: { round: QuestionRound }): ReactElement {
  const { getPerson } = usePeople();
  const author = round.customQuestion && getPerson(round.customQuestion.authorId);
  const labels = [
    formatRelativeDate(round.questionDate, useCurrentQuestionDate()),
    round.category && getCategoryLabel(round.category),
    author && formatQuestionAuthor(author),
  ];

  return (
    <GradientCard>
      <AppText variant="label" color="accent">
        {labels.filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="serif" role="heading">
        {round.text}
      </AppText>
      <SyncBadge status={round.customQuestion?.syncStatus} />
    </GradientCard>
  );
}
