import { i18n } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useMemo } from 'react';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { RecordList } from '@/components/record-list';
import { useRecords } from '@/hooks/use-records';
import { formatDate } from '@/utils/date-format';
import { getDateFormatter } from '@/utils/dates';

import { prepareSearch, searchRounds } from './search-rounds';
import type { QuestionRound } from '../question-rounds';
import { QuestionRow } from '../question-row';

export type HistoryFilter = 'all' | 'yourTurn' | 'revealed' | 'loved';

const EMPTY_STATES = {
  all: { icon: 'chatbubbles-outline', message: msg`Your questions will gather here.` },
  yourTurn: {
    icon: 'chatbubble-ellipses-outline',
    message: msg`Questions that your partner asks or answers first gather here.`,
  },
  revealed: {
    icon: 'lock-open-outline',
    message: msg`Questions you have both answered gather here.`,
  },
  loved: { icon: 'heart-outline', message: msg`Tap the heart on an answer to keep it here.` },
  search: { icon: 'search-outline', message: msg`Nothing matches. Try other words.` },
} as const;

/** Returns text such as "Thu 7". A single Intl format would give "7 Thu" in American English. */
function formatDayOfMonth(date: string): string {
  const day = new Date(date);
  const weekday = getDateFormatter({ weekday: 'short', timeZone: 'UTC' }).format(day);
  const dayOfMonth = day.getUTCDate();
  // eslint-disable-next-line lingui/no-single-variables-to-translate -- The order varies by language.
  return t({ message: `${weekday} ${dayOfMonth}`, comment: 'A short date, such as "Thu 7"' });
}

/** Returns the rounds in which either partner loved the other's answer. */
function useLovedRounds(rounds: QuestionRound[]): Set<QuestionRound> {
  const { records } = useRecords('reactions');
  return useMemo(() => {
    const lovedIds = new Set<string | undefined>(
      records.filter(({ kind }) => kind === 'love').map(({ targetId }) => targetId),
    );
    return new Set(
      rounds.filter(
        (round) => lovedIds.has(round.ownAnswer?.id) || lovedIds.has(round.partnerAnswer?.id),
      ),
    );
  }, [records, rounds]);
}

interface HistoryListProps {
  rounds: QuestionRound[];
  isLoading: boolean;
  filter: HistoryFilter;
  query: string;
}

export function HistoryList({ rounds, isLoading, filter, query }: HistoryListProps): ReactElement {
  const lovedRounds = useLovedRounds(rounds);
  useEffect(() => prepareSearch(rounds), [rounds]);
  const matchingRounds = useMemo(() => {
    const filteredRounds = rounds.filter((round) => {
      if (filter === 'loved') return lovedRounds.has(round);
      return filter === 'all' || round.status === filter;
    });
    return searchRounds(filteredRounds, query);
  }, [rounds, lovedRounds, filter, query]);

  function renderRound(round: QuestionRound, index: number): ReactElement {
    const { questionDate } = round;
    const previousMonth = matchingRounds[index - 1]?.questionDate.slice(0, 7);
    return (
      <Column>
        {questionDate.slice(0, 7) !== previousMonth && (
          <SectionLabel>{formatDate(questionDate, 'monthYear')}</SectionLabel>
        )}
        <QuestionRow
          round={round}
          dateLabel={formatDayOfMonth(questionDate)}
          isLoved={lovedRounds.has(round)}
        />
      </Column>
    );
  }

  const { icon, message } = EMPTY_STATES[query.trim() === '' ? filter : 'search'];
  return (
    <RecordList
      // Remounting scrolls to the top, and renders only the first screen of matches.
      key={`${filter}/${query}`}
      items={matchingRounds}
      isLoading={isLoading}
      renderItem={renderRound}
      emptyState={<EmptyState icon={icon} message={i18n._(message)} />}
    />
  );
}
