import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Card, TouchableCard } from '@/components/card';
import { Column } from '@/components/layout';
import { QuoteText } from '@/components/quote-text';
import { usePeople } from '@/hooks/use-couple';
import { formatDate } from '@/utils/date-format';
import { truncateText } from '@/utils/truncate-text';

import { FramedPhoto } from './photo-row';
import type { YearGratitude, YearQuestion } from './year-review';

/** The card opens the whole answer. */
const MAX_ANSWER_LENGTH = 240;

function Quote({ text }: { text: string }): ReactElement {
  return <QuoteText text={t`“${text}”`} />;
}

function Byline({ authorId, date }: { authorId: string; date: string }): ReactElement {
  const { displayName, tone } = usePeople().getPerson(authorId);
  return (
    <AppText variant="label" color={tone}>
      {displayName} · {formatDate(date, 'dayMonth')}
    </AppText>
  );
}

/** One answer takes its author's tint. Two share a plain card. */
export function AnswersCard({ question }: { question: YearQuestion }): ReactElement {
  const navigation = useNavigation();
  const { getPerson } = usePeople();
  const { questionId, questionDate, answers } = question;
  const tones = answers.map(({ authorId }) => getPerson(authorId).tone);
  return (
    <TouchableCard
      $tone={tones.length === 1 ? tones[0] : undefined}
      onPress={() => navigation.navigate('Question', { questionId, questionDate })}
    >
      <Caption>{question.text}</Caption>
      <Column $gap="lg">
        {answers.map(({ id, authorId, choice, text, photoKey }) => (
          <Column key={id} $gap="sm">
            {photoKey ? <FramedPhoto photoKey={photoKey} /> : null}
            {choice ? <AppText variant="serif">{choice}</AppText> : null}
            {text ? <Quote text={truncateText(text, MAX_ANSWER_LENGTH)} /> : null}
            <Byline authorId={authorId} date={questionDate} />
          </Column>
        ))}
      </Column>
    </TouchableCard>
  );
}

export function GratitudeCard({ gratitude }: { gratitude: YearGratitude }): ReactElement {
  return (
    <Card>
      <Caption>{t`A thank-you`}</Caption>
      <Quote text={gratitude.text} />
      <Byline authorId={gratitude.authorId} date={gratitude.date} />
    </Card>
  );
}
