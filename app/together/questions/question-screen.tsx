import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { FailedWritesBanner } from '@/components/failed-writes-banner';
import { HistoryBanner } from '@/components/history-banner';
import { Column } from '@/components/layout';
import { MissingRecordState } from '@/components/missing-record-state';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { getQuestionKey } from '@/hooks/use-answers';
import { useQuestionPacks } from '@/hooks/use-question-packs';

import { JournalPager } from './history/journal-pager';
import { OrphanedDraft } from './orphaned-draft';
import { QuestionFlow } from './question-flow';
import { QuestionHeader } from './question-header';
import { useQuestionRounds } from './use-question-rounds';
import { useRecentRound } from './use-recent-round';

function MissingQuestion({ questionKey }: { questionKey: string }): ReactElement {
  return (
    <ScrollBody>
      <MissingRecordState offlineMessage={t`Connect to open this question.`}>
        <>
          <FailedWritesBanner />
          <OrphanedDraft questionKey={questionKey} />
          <EmptyState icon="chatbubbles-outline" message={t`This question has been deleted.`} />
        </>
      </MissingRecordState>
    </ScrollBody>
  );
}

export function QuestionScreen({ route, navigation }: ScreenProps<'Question'>): ReactElement {
  const { journal, commentId } = route.params;
  const { rounds, isLoading } = useQuestionRounds();
  const { packs } = useQuestionPacks();
  const questionKey = getQuestionKey(route.params);
  const recentRound = useRecentRound(questionKey);
  const round = useMemo(
    () => (isLoading ? recentRound : rounds.find(({ id }) => id === questionKey)),
    [isLoading, recentRound, rounds, questionKey],
  );

  if (!round) {
    return (
      <Screen
        header={
          <>
            <BackHeader title={t`Question`} />
            <HistoryBanner />
          </>
        }
      >
        {isLoading ? <LoadingState /> : <MissingQuestion questionKey={questionKey} />}
      </Screen>
    );
  }

  const { customQuestion, ownAnswer } = round;
  const pack = packs?.find(({ questions }) =>
    questions.some(({ id }) => id === customQuestion?.packQuestionId),
  );

  function askAnotherQuestion(): void {
    if (pack) navigation.popTo('QuestionPack', { packId: pack.id });
    else navigation.popTo('AskQuestion');
  }

  return (
    <Screen
      header={
        <Column $gap="none">
          <QuestionHeader round={round} pack={pack} />
          {journal && !isLoading && (
            <JournalPager rounds={rounds} round={round} criteria={journal} />
          )}
        </Column>
      }
    >
      <QuestionFlow
        key={questionKey}
        round={round}
        commentId={commentId}
        footer={
          customQuestion &&
          ownAnswer && (
            <Button label={t`Ask another`} variant="tinted" onPress={askAnotherQuestion} />
          )
        }
      />
    </Screen>
  );
}
