import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { FailedWritesBanner } from '@/components/failed-writes-banner';
import { MissingRecordState } from '@/components/missing-record-state';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useUser } from '@/hooks/use-account';
import { getQuestionKey } from '@/hooks/use-answers';

import { CustomQuestionEditor } from './custom-question-editor';
import { OrphanedDraft } from './orphaned-draft';
import { QuestionFlow } from './question-flow';
import type { CustomQuestion } from './question-rounds';
import { useQuestionRounds } from './use-question-rounds';

export function QuestionScreen({ route }: ScreenProps<'Question'>): ReactElement {
  const viewerId = useUser().id;
  const { rounds, isLoading } = useQuestionRounds();
  const [editedQuestion, setEditedQuestion] = useState<CustomQuestion>();
  const questionKey = getQuestionKey(route.params);
  const round = useMemo(() => rounds.find(({ id }) => id === questionKey), [rounds, questionKey]);
  const isEditable = round?.status === 'open' && round.customQuestion?.authorId === viewerId;
  const editAction = {
    icon: 'pencil',
    label: t`Edit question`,
    onPress: () => setEditedQuestion(round?.customQuestion),
  } as const;

  return (
    <Screen
      header={<BackHeader title={t`Question`} rightAction={isEditable ? editAction : undefined} />}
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
      {editedQuestion && (
        <CustomQuestionEditor
          question={editedQuestion}
          onClose={() => setEditedQuestion(undefined)}
        />
      )}
    </Screen>
  );
}
