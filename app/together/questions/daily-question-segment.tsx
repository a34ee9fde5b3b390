import { t } from '@lingui/core/macro';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
import { Banner } from '@/components/banner';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Header, TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useNewestAnswerIndex } from '@/hooks/use-answers';
import { useTodaysQuestion } from '@/hooks/use-daily-questions';
import { useToday } from '@/hooks/use-now';

import { AnniversaryOffer } from './asking/anniversary-offer';
import { NextQuestionTime } from './next-question-time';
import { OtherQuestions } from './other-questions';
import { QuestionFlow } from './question-flow';
import { formatQuestionDate, getCategoryLabel } from './question-labels';
import { buildRound, formatAnsweredCount, type QuestionRound } from './question-rounds';
import { type DisplayedQuestion, useDisplayedQuestion } from './use-displayed-question';
import { useQuestionRounds } from './use-question-rounds';
import { useRoundDate } from './use-round-date';

function DailyQuestion({
  round,
  footer,
}: {
  round: QuestionRound;
  footer: ReactNode;
}): ReactElement {
  const { params } = useRoute<RouteProp<TabParamList, 'Together'>>();
  const labels = [
    formatQuestionDate(useRoundDate(round), useToday()),
    round.category && getCategoryLabel(round.category),
  ];
  return (
    <QuestionFlow
      round={round}
      label={labels.filter(Boolean).join(' · ')}
      commentId={params?.commentId}
      header={<AnniversaryOffer />}
      footer={footer}
    />
  );
}

/** Today's question needs only the newest answers, so it does not wait for the other rounds. */
const QuestionBody = memo(function QuestionBody({
  question,
  isOutdated,
  showTodaysQuestion,
}: DisplayedQuestion): ReactElement {
  const isScheduleLoading = useTodaysQuestion().isLoading;
  const { findAnswers, isLoading: areAnswersLoading } = useNewestAnswerIndex();
  if (isScheduleLoading || areAnswersLoading) return <LoadingState />;

  const round = question && buildRound(question, findAnswers);
  const footer = (
    <>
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
      <OtherQuestions displayedKey={round?.id} />
    </>
  );

  if (round) return <DailyQuestion key={round.id} round={round} footer={footer} />;
  return (
    <ScrollBody>
      <EmptyState icon="cloud-offline-outline" message={t`Connect to get today's question.`} />
      {footer}
    </ScrollBody>
  );
});

/** The keyboard and the start of a draft render only this component. */
function SegmentBody(): ReactElement {
  return <QuestionBody {...useDisplayedQuestion()} />;
}

function SegmentHeader(): ReactElement {
  const navigation = useNavigation();
  const { rounds } = useQuestionRounds();
  const subtitle = useMemo(() => formatAnsweredCount(rounds), [rounds]);
  return (
    <Header
      title={t`Together`}
      subtitle={subtitle}
      leftAction={{
        icon: 'book-outline',
        label: t`Our answers`,
        onPress: () => navigation.navigate('QuestionHistory'),
      }}
      rightAction={{
        icon: 'add',
        label: t`Ask a question`,
        isFilled: true,
        onPress: () => navigation.navigate('AskQuestion'),
      }}
    />
  );
}

export function DailyQuestionSegment({
  segmentControl,
}: {
  segmentControl: ReactElement;
}): ReactElement {
  return (
    <TabScreen
      header={
        <>
          <SegmentHeader />
          {segmentControl}
        </>
      }
    >
      <SegmentBody />
    </TabScreen>
  );
}
