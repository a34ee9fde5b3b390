import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { LoadingState } from '@/components/empty-state';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useCachedItems } from '@/hooks/use-records';

import { QuestionFlow } from './question-flow';

export function QuestionScreen({ route }: ScreenProps<'Question'>): ReactElement {
  const question = useCachedItems('schedule')?.find(({ id }) => id === route.params.questionDate);
  return (
    <Screen header={<BackHeader title="Question" />}>
      <ScrollBody>{question ? <QuestionFlow question={question} /> : <LoadingState />}</ScrollBody>
    </Screen>
  );
}
