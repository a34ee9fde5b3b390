import type { ReactElement } from 'react';

import { EmptyState, LoadingState } from '@/components/empty-state';
import { Header, TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useTodaysQuestion } from '@/hooks/use-daily-questions';

import { QuestionFlow } from './question-flow';

export function DailyQuestionSegment({
  segmentControl,
}: {
  segmentControl: ReactElement;
}): ReactElement {
  const { question, isLoading } = useTodaysQuestion();
  return (
    <TabScreen
      header={
        <>
          <Header title="Together" />
          {segmentControl}
        </>
      }
    >
      <ScrollBody>
        {isLoading && <LoadingState />}
        {question && <QuestionFlow key={question.id} question={question} />}
        {!question && !isLoading && (
          <EmptyState icon="cloud-offline-outline" message="Connect to get today's question." />
        )}
      </ScrollBody>
    </TabScreen>
  );
}
