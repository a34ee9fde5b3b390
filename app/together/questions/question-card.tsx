import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { GradientCard } from '@/components/card';
import { SyncBadge } from '@/components/sync-badge';
import { usePeople } from '@/hooks/use-couple';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { formatRelativeDate } from '@/utils/date-format';

import { useHasDraft } from './question-drafts';
import { formatQuestionAuthor, getCategoryLabel } from './question-labels';
import type { QuestionRound } from './question-rounds';

export function QuestionCard({ round }: { round: QuestionRound }): ReactElement {
  const { partner, getPerson } = usePeople();
  const partnerName = partner.displayName;
  const author = round.customQuestion && getPerson(round.customQuestion.authorId);
  const labels = [
    formatRelativeDate(round.questionDate, useCurrentQuestionDate()),
    round.category && getCategoryLabel(round.category),
    author && formatQuestionAuthor(author),
  ];

  // The partner's edit of a custom question must not replace the wording under a draft.
  const isWordingPinned = useHasDraft(round) && author === partner;
  const questionText = round.text;
  const [displayedText, setDisplayedText] = useState(questionText);
  const isReworded = displayedText !== questionText;
  if (isReworded && !isWordingPinned) setDisplayedText(questionText);

  return (
    <>
      <GradientCard>
        <AppText variant="label" color="accent">
          {labels.filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="serif" role="heading">
          {displayedText}
        </AppText>
        <SyncBadge status={round.customQuestion?.syncStatus} />
      </GradientCard>
      {isReworded && (
        <Banner
          icon="create-outline"
          message={t`${partnerName} has reworded this: ${questionText}`}
          action={{ label: t`Got it`, onPress: () => setDisplayedText(questionText) }}
        />
      )}
    </>
  );
}
