import { t } from '@lingui/core/macro';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { JournalFilter } from '@/app/navigation/stack';
import { SearchField } from '@/components/fields/search-field';
import { FilterChips } from '@/components/filter-chips';
import { Column } from '@/components/layout';
import { BackHeader, Screen } from '@/components/screen';

import { HistoryList } from './history-list';
import { formatAnsweredCount, type QuestionRound } from '../question-rounds';
import { useQuestionRounds } from '../use-question-rounds';

function buildFilterOptions(rounds: QuestionRound[]): { value: JournalFilter; label: string }[] {
  const yourTurnCount = rounds.filter(({ status }) => status === 'yourTurn').length;
  return [
    { value: 'all', label: t({ message: 'All', context: 'question filter' }) },
    {
      value: 'yourTurn',
      label: yourTurnCount > 0 ? t`Your turn · ${yourTurnCount}` : t`Your turn`,
    },
    { value: 'unanswered', label: t({ message: 'Unanswered', context: 'question filter' }) },
    { value: 'loved', label: t({ message: 'Loved', context: 'question filter' }) },
  ];
}

interface FilterBarProps {
  rounds: QuestionRound[];
  filter: JournalFilter;
  onChange: (filter: JournalFilter) => void;
}

const FilterBar = memo(function FilterBar({
  rounds,
  filter,
  onChange,
}: FilterBarProps): ReactElement {
  const { spacing } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -spacing.lg }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg }}
    >
      <FilterChips options={buildFilterOptions(rounds)} value={filter} onChange={onChange} />
    </ScrollView>
  );
});

export function HistoryScreen(): ReactElement {
  const { rounds, isLoading } = useQuestionRounds();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<JournalFilter>('all');
  const trimmedQuery = query.trim();
  const criteria = useMemo(() => ({ filter, query: trimmedQuery }), [filter, trimmedQuery]);
  const subtitle = useMemo(() => formatAnsweredCount(rounds), [rounds]);

  return (
    <Screen
      header={
        <>
          <BackHeader title={t`Our answers`} subtitle={subtitle} />
          <Column $gap="sm">
            <SearchField
              placeholder={t`Search answers and replies`}
              value={query}
              onChangeText={setQuery}
            />
            <FilterBar rounds={rounds} filter={filter} onChange={setFilter} />
          </Column>
        </>
      }
    >
      <HistoryList rounds={rounds} isLoading={isLoading} criteria={criteria} />
    </Screen>
  );
}
