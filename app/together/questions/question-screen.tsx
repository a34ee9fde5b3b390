import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { FailedWritesBanner } from '@/components/failed-writes-banner';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useUser } from '@/hooks/use-account';
import { getQuestionKey } from '@/hooks/use-answers';
import { useCoupleSession } from '@/hooks/use-couple-session';

import { CustomQuestionEditor } from './custom-question-editor';
import { OrphanedDraft } from './orphaned-draft';
import { QuestionFlow } from './question-flow';
import type { CustomQuestion } from './question-rounds';
import { useQuestionRounds } from './use-question-rounds';

/** A push can name a question that has not synced yet, so only a new sync proves it is gone. */
function MissingQuestion({ questionKey }: { questionKey: string }): ReactElement {
  const { sync } = useCoupleSession();
  const hasSyncFailed = useStore(sync.status, ({ error }) => error !== null);
  const [hasSyncEnded, setHasSyncEnded] = useState(false);
  useEffect(() => {
    void sync.requestSync().then(() => setHasSyncEnded(true));
  }, [sync]);

  if (!hasSyncEnded) return <LoadingState />;
  if (hasSyncFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message="Connect to open this question."
        action={{ label: 'Try again', onPress: () => sync.requestSync() }}
      />
    );
  }
  return (
    <>
      <FailedWritesBanner />
      <OrphanedDraft questionKey={questionKey} />
      <EmptyState icon="chatbubbles-outline" message="This question has been deleted." />
    </>
  );
}

export function QuestionScreen({ route }: ScreenProps<'Question'>): ReactElement {
  const viewerId = useUser().id;
  const { rounds, isLoading } = useQuestionRounds();
  const [editedQuestion, setEditedQuestion] = useState<CustomQuestion>();
  const questionKey = getQuestionKey(route.params);
  const round = useMemo(() => rounds.find(({ id }) => id === questionKey), [rounds, questionKey]);
  const isEditable = round?.status === 'open' && round.customQuestion?.authorId === viewerId;
  const editAction = {
    icon: 'pencil',
    label: 'Edit question',
    onPress: () => setEditedQuestion(round?.customQuestion),
  } as const;

  return (
    <Screen
      header={<BackHeader title="Question" rightAction={isEditable ? editAction : undefined} />}
    >
      <ScrollBody key={questionKey}>
        {isLoading && <LoadingState />}
        {round && <QuestionFlow round={round} />}
        {!round && !isLoading && <MissingQuestion questionKey={questionKey} />}
      </ScrollBody>
      {editedQuestion && (
        <CustomQuestionEditor
          question={editedQuestion}
          onClose={() => setEditedQuestion(undefined)}
        />
      )}
    </Screen>
  );
}
