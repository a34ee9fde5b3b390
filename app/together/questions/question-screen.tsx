import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { buildDeleteDialog, useConfirm } from '@/components/dialog';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { FailedWritesBanner } from '@/components/failed-writes-banner';
import { MissingRecordState } from '@/components/missing-record-state';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';
import { getQuestionKey } from '@/hooks/use-answers';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRecordWriter } from '@/hooks/use-records';

import { OrphanedDraft } from './orphaned-draft';
import { QuestionFlow } from './question-flow';
import { useQuestionRounds } from './use-question-rounds';

export function QuestionScreen({ route, navigation }: ScreenProps<'Question'>): ReactElement {
  const viewerId = useUser().id;
  const { rounds, isLoading } = useQuestionRounds();
  const { deleteRecord } = useRecordWriter('customQuestions');
  const confirmAction = useConfirm();
  const questionKey = getQuestionKey(route.params);
  const round = useMemo(() => rounds.find(({ id }) => id === questionKey), [rounds, questionKey]);
  const isDeletable = round?.status === 'open' && round.customQuestion?.authorId === viewerId;
  const deletion = useAsyncAction(async () => {
    if (!(await confirmAction(buildDeleteDialog(t`Delete this question?`)))) return;
    await deleteRecord(route.params.questionId);
    navigation.goBack();
  }, useToast());
  const deleteAction = {
    icon: 'trash-outline',
    label: t`Delete question`,
    onPress: deletion.runAction,
  } as const;

  return (
    <Screen
      header={
        <BackHeader title={t`Question`} rightAction={isDeletable ? deleteAction : undefined} />
      }
    >
      <ScrollBody key={questionKey}>
        {isLoading && <LoadingState />}
        {round && <QuestionFlow round={round} />}
        {!round && !isLoading && (
          <MissingRecordState offlineMessage={t`Connect to open this question.`}>
            <>
              <FailedWritesBanner />
              <OrphanedDraft questionKey={questionKey} />
              <EmptyState icon="chatbubbles-outline" message={t`This question has been deleted.`} />
            </>
          </MissingRecordState>
        )}
      </ScrollBody>
    </Screen>
  );
}
