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
    { value: 'all', label: 'All' },
    { value: 'yourTurn', label: yourTurnCount > 0 ? `Your turn · ${yourTurnCount}` : 'Your turn' },
    { value: 'revealed', label: 'Revealed' },
    { value: 'loved', label: 'Loved' },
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
          <BackHeader title="Past questions" subtitle={subtitle} />
          <Column $gap="sm">
            <SearchField
              placeholder="Search questions and answers"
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
