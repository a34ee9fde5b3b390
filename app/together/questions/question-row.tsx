import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { SpacedRow } from '@/components/layout';
import { usePeople } from '@/hooks/use-couple';

import { formatQuestionAuthor } from './question-labels';
import type { QuestionRound } from './question-rounds';
import { StatusBadge } from './status-badge';

interface QuestionRowProps {
  round: QuestionRound;
  dateLabel: string;
  isLoved?: boolean;
}

export const QuestionRow = memo(function QuestionRow({
  round,
  dateLabel,
  isLoved,
}: QuestionRowProps): ReactElement {
  const navigation = useNavigation();
  const { getPerson } = usePeople();
  const { questionId, questionDate, customQuestion } = round;
  return (
    <TouchableCard onPress={() => navigation.navigate('Question', { questionId, questionDate })}>
      <SpacedRow>
        <Caption>
          {dateLabel}
          {customQuestion && ` · ${formatQuestionAuthor(getPerson(customQuestion.authorId))}`}
        </Caption>
        <StatusBadge round={round} isLoved={isLoved} />
      </SpacedRow>
      <AppText variant="bodyStrong">{round.text}</AppText>
    </TouchableCard>
  );
});
