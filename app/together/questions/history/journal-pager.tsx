import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { JournalCriteria, ScreenProps } from '@/app/navigation/stack';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Row, Spacer } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { getSize, getSpacing } from '@/constants/theme';

import { useJournalRounds } from './use-journal-rounds';
import type { QuestionRound } from '../question-rounds';

const PagerButton = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  min-width: ${getSize('touchTarget')};
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: ${getSpacing('xs')};
`;

interface JournalPagerProps {
  /** Every round, newest first. */
  rounds: QuestionRound[];
  round: QuestionRound;
  criteria: JournalCriteria;
}

/** Moves the question screen to the journal's entry before or after `round` in time. */
export function JournalPager({ rounds, round, criteria }: JournalPagerProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'Question'>['navigation']>();
  const journalRounds = useJournalRounds(rounds, criteria);
  // `round` itself leaves `journalRounds` when it is answered under a filter.
  const roundIndex = rounds.indexOf(round);
  const newerRounds = new Set(rounds.slice(0, roundIndex));
  const nextRound = journalRounds.findLast((other) => newerRounds.has(other));
  const previousRound = journalRounds.find((other) => other !== round && !newerRounds.has(other));

  function openRound({ questionId, questionDate }: QuestionRound): void {
    navigation.setParams({ questionId, questionDate, commentId: undefined });
  }

  return (
    <Row>
      {previousRound && (
        <PagerButton
          isRepeatable
          aria-label={t`Previous question`}
          onPress={() => openRound(previousRound)}
        >
          <Icon name="arrow-back" size={16} color="primary" />
          <AppText variant="label" color="primary">
            {t({ message: 'Previous', context: 'question' })}
          </AppText>
        </PagerButton>
      )}
      <Spacer />
      {nextRound && (
        <PagerButton
          isRepeatable
          aria-label={t`Next question`}
          onPress={() => openRound(nextRound)}
        >
          <AppText variant="label" color="primary">
            {t({ message: 'Next', context: 'question' })}
          </AppText>
          <Icon name="arrow-forward" size={16} color="primary" />
        </PagerButton>
      )}
    </Row>
  );
}
