import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { LoadingState } from '@/components/empty-state';
import { useQuestionAnswers } from '@/hooks/use-answers';
import type { DailyQuestion } from '@/services/api/types';

import { AnswerCard } from './answer-card';
import { AnswerComposer } from './answer-composer';

export function QuestionFlow({ question }: { question: DailyQuestion }): ReactElement {
  const { ownAnswer, partnerAnswer, isLoading } = useQuestionAnswers(question);
  if (isLoading) return <LoadingState />;
  return (
    <>
      <GradientCard>
        <AppText variant="label" color="accent">
          Today
        </AppText>
        <AppText variant="serif" role="heading">
          {question.text}
        </AppText>
      </GradientCard>
      {partnerAnswer && <AnswerCard answer={partnerAnswer} />}
      {ownAnswer ? (
        <AnswerCard answer={ownAnswer} />
      ) : (
        <AnswerComposer question={question} hasPartnerAnswered={partnerAnswer !== undefined} />
      )}
    </>
  );
}
