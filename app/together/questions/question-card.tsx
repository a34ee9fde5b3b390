import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { GradientCard } from '@/components/card';
import { SyncBadge } from '@/components/sync-badge';
import { usePeople } from '@/hooks/use-couple';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { formatRelativeDate } from '@/utils/date-format';

import { useHasDraft } from './question-drafts';
import { CATEGORY_LABELS, formatAsker } from './question-labels';
import type { QuestionRound } from './question-rounds';

export function QuestionCard({ round }: { round: QuestionRound }): ReactElement {
  const { partner, getPerson } = usePeople();
  const asker = round.customQuestion && getPerson(round.customQuestion.authorId);
  const labels = [
    formatRelativeDate(round.questionDate, useCurrentQuestionDate()),
    round.category && CATEGORY_LABELS[round.category],
    asker && formatAsker(asker),
  ];

  // The partner's edit of a custom question must not replace the wording under a draft.
  const isWordingPinned = useHasDraft(round) && asker === partner;
  const [displayedText, setDisplayedText] = useState(round.text);
  const isReworded = displayedText !== round.text;
  if (isReworded && !isWordingPinned) setDisplayedText(round.text);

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
          message={`${partner.displayName} has reworded this: ${round.text}`}
          action={{ label: 'Got it', onPress: () => setDisplayedText(round.text) }}
        />
      )}
    </>
  );
}
