import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card, TouchableCard } from '@/components/card';
import { Column, Spacer, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import type { QuestionPack } from '@/hooks/use-question-packs';

import type { QuestionRound } from '../question-rounds';

export type PackQuestion = QuestionPack['questions'][number];

interface PackQuestionCardProps {
  question: PackQuestion;
  /** Undefined if neither partner has asked the question. */
  latestRound: QuestionRound | undefined;
  onAsk: () => void;
}

/** An asked question can be asked again once both partners have answered it. */
export function PackQuestionCard({
  question,
  latestRound,
  onAsk,
}: PackQuestionCardProps): ReactElement {
  const navigation = useNavigation();
  if (!latestRound) {
    return (
      <TouchableCard onPress={onAsk}>
        <AppText variant="serif">{question.text}</AppText>
        {question.choices && <Caption>{question.choices.join(' · ')}</Caption>}
      </TouchableCard>
    );
  }

  const { questionId, questionDate, status } = latestRound;
  return (
    <Card>
      <AppText variant="bodyStrong" color="textMuted">
        {question.text}
      </AppText>
      <WrappingRow $gap="xs">
        <Column>
          <Badge label={t({ message: 'Asked', context: 'pack question' })} icon="checkmark" />
        </Column>
        <Spacer />
        {status === 'revealed' && <PillButton label={t`Ask again`} onPress={onAsk} />}
        <PillButton
          label={t({ message: 'Open', context: 'verb' })}
          color="primary"
          onPress={() => navigation.navigate('Question', { questionId, questionDate })}
        />
      </WrappingRow>
    </Card>
  );
}
