import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';

import { SectionLabel } from '@/components/app-text';
import { Button } from '@/components/button';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { useUnseenItems } from '@/hooks/use-unseen';

import { listActiveRounds } from './active-rounds';
import { OrphanedDraft } from './orphaned-draft';
import { useDraftedQuestionKeys } from './question-drafts';
import { QuestionRow } from './question-row';
import { useQuestionRounds } from './use-question-rounds';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 10;

/** The questions, besides the displayed one, that are still open or have something to read. */
export function OtherQuestions({
  displayedKey,
}: {
  displayedKey: string | undefined;
}): ReactElement | null {
  const { rounds, isLoading } = useQuestionRounds();
  const currentDate = useCurrentQuestionDate();
  const draftedKeys = useDraftedQuestionKeys(displayedKey);
  const unseenItems = useUnseenItems().items;
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const otherRounds = useMemo(
    () =>
      listActiveRounds(rounds, { draftedKeys, currentDate, unseenItems }).filter(
        ({ id }) => id !== displayedKey,
      ),
    [rounds, draftedKeys, currentDate, unseenItems, displayedKey],
  );
  const orphanedKeys = draftedKeys.filter((key) => !otherRounds.some(({ id }) => id === key));

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
  }

  if (isLoading) return null;
  return (
    <>
      {orphanedKeys.map((questionKey) => (
        <OrphanedDraft key={questionKey} questionKey={questionKey} />
      ))}
      {otherRounds.length > 0 && <SectionLabel>{t`Whenever you like`}</SectionLabel>}
      {otherRounds.slice(0, rowCount).map((round) => (
        <QuestionRow key={round.id} round={round} />
      ))}
      {otherRounds.length > rowCount && (
        <Button label={t`Show more`} variant="text" onPress={showMoreRows} />
      )}
    </>
  );
}
