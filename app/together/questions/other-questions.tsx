import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { SectionLabel } from '@/components/app-text';
import { Button } from '@/components/button';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { useUnseenIds } from '@/hooks/use-unseen';
import { formatRelativeDate } from '@/utils/date-format';

import { OrphanedDraft } from './orphaned-draft';
import { useDraftedQuestionKeys } from './question-drafts';
import { hasUnseenReveal, type QuestionRound } from './question-rounds';
import { QuestionRow } from './question-row';

const MAX_ROW_COUNT = 3;

/** In order: unsent text, unseen reveals, today's custom questions and the viewer's turns. */
function listActiveRounds(
  rounds: QuestionRound[],
  draftedKeys: string[],
  currentDate: string,
  unseenIds: ReadonlySet<string>,
): QuestionRound[] {
  const activeRounds = new Set([
    ...rounds.filter(({ id }) => draftedKeys.includes(id)),
    ...rounds.filter(({ ownAnswer }) => ownAnswer?.syncStatus === 'failed'),
    ...rounds.filter((round) => hasUnseenReveal(round, unseenIds)),
    ...rounds.filter((round) => round.customQuestion && round.questionDate >= currentDate),
    ...rounds.filter(({ status }) => status === 'yourTurn'),
  ]);
  return Array.from(activeRounds);
}

/** The few questions, besides the displayed one, that have something to finish or to read. */
export function OtherQuestions({
  rounds,
  displayedRound,
}: {
  rounds: QuestionRound[];
  displayedRound: QuestionRound | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const currentDate = useCurrentQuestionDate();
  const draftedKeys = useDraftedQuestionKeys();
  const unseenIds = useUnseenIds('answers');
  const otherRounds = useMemo(
    () =>
      listActiveRounds(rounds, draftedKeys, currentDate, unseenIds).filter(
        (round) => round !== displayedRound,
      ),
    [rounds, draftedKeys, currentDate, unseenIds, displayedRound],
  );
  const orphanedKeys = useMemo(
    () => draftedKeys.filter((questionKey) => !rounds.some(({ id }) => id === questionKey)),
    [rounds, draftedKeys],
  );

  return (
    <>
      {orphanedKeys.map((questionKey) => (
        <OrphanedDraft key={questionKey} questionKey={questionKey} />
      ))}
      {otherRounds.length > 0 && <SectionLabel>{t`Whenever you like`}</SectionLabel>}
      {otherRounds.slice(0, MAX_ROW_COUNT).map((round) => (
        <QuestionRow
          key={round.id}
          round={round}
          dateLabel={formatRelativeDate(round.questionDate, currentDate)}
        />
      ))}
      {otherRounds.length > MAX_ROW_COUNT && (
        <Button
          label={t`See all questions`}
          variant="text"
          onPress={() => navigation.navigate('QuestionHistory')}
        />
      )}
    </>
  );
}
