import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { Banner } from '@/components/banner';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Header, TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { getQuestionKey } from '@/hooks/use-answers';

import { CustomQuestionEditor } from './custom-question-editor';
import { NextQuestionTime } from './next-question-time';
import { OtherQuestions } from './other-questions';
import { QuestionFlow } from './question-flow';
import { formatAnsweredCount, type QuestionRound } from './question-rounds';
import { useDisplayedQuestion } from './use-displayed-question';
import { useQuestionRounds } from './use-question-rounds';

function SegmentBody({ rounds }: { rounds: QuestionRound[] }): ReactElement {
  const { question, isOutdated, showTodaysQuestion } = useDisplayedQuestion();
  const questionKey = question && getQuestionKey(question);
  const round = rounds.find(({ id }) => id === questionKey);
  return (
    <ScrollBody key={questionKey}>
      {round ? (
        <QuestionFlow round={round} />
      ) : (
        <EmptyState icon="cloud-offline-outline" message={t`Connect to get today's question.`} />
      )}
      {isOutdated ? (
        <Banner
          icon="sunny-outline"
          tone="primary"
          message={t`A new question is ready. This one stays open.`}
          action={{ label: t`See it`, onPress: showTodaysQuestion }}
        />
      ) : (
        question && <NextQuestionTime startsAt={question.endsAt} />
      )}
      <OtherQuestions rounds={rounds} displayedRound={round} />
    </ScrollBody>
  );
}

export function DailyQuestionSegment({
  segmentControl,
}: {
  segmentControl: ReactElement;
}): ReactElement {
  const navigation = useNavigation();
  const { rounds, isLoading } = useQuestionRounds();
  const subtitle = useMemo(() => formatAnsweredCount(rounds), [rounds]);
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  return (
    <TabScreen
      header={
        <>
          <Header
            title={t`Together`}
            subtitle={subtitle}
            leftAction={{
              icon: 'time-outline',
              label: t`Past questions`,
              onPress: () => navigation.navigate('QuestionHistory'),
            }}
            rightAction={{
              icon: 'add',
              label: t`Ask your own question`,
              isFilled: true,
              onPress: () => setIsEditorOpen(true),
            }}
          />
          {segmentControl}
        </>
      }
    >
      {isLoading ? <LoadingState /> : <SegmentBody rounds={rounds} />}
      {isEditorOpen && <CustomQuestionEditor onClose={() => setIsEditorOpen(false)} />}
    </TabScreen>
  );
}
