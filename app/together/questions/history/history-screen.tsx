import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';

import { SearchField } from '@/components/fields/search-field';
import { FilterChips } from '@/components/filter-chips';
import { Column } from '@/components/layout';
import { BackHeader, Screen } from '@/components/screen';

import { type HistoryFilter, HistoryList } from './history-list';
import { formatAnsweredCount, type QuestionRound } from '../question-rounds';
import { useQuestionRounds } from '../use-question-rounds';

function buildFilterOptions(rounds: QuestionRound[]): { value: HistoryFilter; label: string }[] {
  const yourTurnCount = rounds.filter(({ status }) => status === 'yourTurn').length;
  return [
    { value: 'all', label: t({ message: 'All', context: 'question filter' }) },
    {
      value: 'yourTurn',
      label: yourTurnCount > 0 ? t`Your turn · ${yourTurnCount}` : t`Your turn`,
    },
    { value: 'revealed', label: t({ message: 'Revealed', context: 'question filter' }) },
    { value: 'loved', label: t({ message: 'Loved', context: 'question filter' }) },
  ];
}

export function HistoryScreen(): ReactElement {
  const { rounds, isLoading } = useQuestionRounds();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const subtitle = useMemo(() => formatAnsweredCount(rounds), [rounds]);
  const filterOptions = useMemo(() => buildFilterOptions(rounds), [rounds]);

  return (
    <Screen
      header={
        <>
          <BackHeader title={t`Past questions`} subtitle={subtitle} />
          <Column $gap="sm">
            <SearchField
              placeholder={t`Search questions and answers`}
              value={query}
              onChangeText={setQuery}
            />
            <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
          </Column>
        </>
      }
    >
      <HistoryList rounds={rounds} isLoading={isLoading} filter={filter} query={query} />
    </Screen>
  );
}
