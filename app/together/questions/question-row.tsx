import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { JournalCriteria } from '@/app/navigation/stack';
import { Caption } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { HighlightedText } from '@/components/highlighted-text';
import { Icon } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { usePeople } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { useFirstUnseenReplyId } from '@/hooks/use-responses';
import { useUnseenIds } from '@/hooks/use-unseen';

import { formatQuestionAuthor, formatQuestionDate } from './question-labels';
import { hasUnseenReveal, listAnswerIds, type QuestionRound } from './question-rounds';
import { StatusBadge } from './status-badge';
import { useRoundDate } from './use-round-date';

interface QuestionRowProps {
  round: QuestionRound;
  /** Set for an entry of the journal. */
  journal?: JournalCriteria;
  /** The reply to open at. Defaults to the first unseen one. */
  commentId?: string;
  isLoved?: boolean;
  children?: ReactNode;
}

export const QuestionRow = memo(function QuestionRow({
  round,
  journal,
  commentId,
  isLoved,
  children,
}: QuestionRowProps): ReactElement {
  const navigation = useNavigation();
  const { getPerson } = usePeople();
  const { questionId, questionDate, customQuestion } = round;
  const dateLabel = formatQuestionDate(useRoundDate(round), useToday());
  const unseenReplyId = useFirstUnseenReplyId(listAnswerIds(round));
  const isRevealUnseen = hasUnseenReveal(round, useUnseenIds('answers'));

  function openQuestion(): void {
    navigation.navigate('Question', {
      questionId,
      questionDate,
      journal,
      commentId: isRevealUnseen ? undefined : (commentId ?? unseenReplyId),
      shouldFocusAnswer: round.status === 'yourTurn' && !customQuestion?.choices,
    });
  }

  return (
    <TouchableCard onPress={openQuestion}>
      <Row $gap="sm">
        <FlexColumn>
          <Caption>
            {dateLabel}
            {customQuestion && ` · ${formatQuestionAuthor(getPerson(customQuestion.authorId))}`}
          </Caption>
        </FlexColumn>
        <StatusBadge round={round} hidesRevealed={journal !== undefined} />
        {isLoved && (
          <View role="img" aria-label={t({ message: 'Loved', context: 'reaction' })}>
            <Icon name="heart" size={16} color="accent" />
          </View>
        )}
      </Row>
      <HighlightedText variant="bodyStrong" text={round.text} query={journal?.query ?? ''} />
      {children}
    </TouchableCard>
  );
});
