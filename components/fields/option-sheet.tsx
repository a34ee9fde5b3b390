import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { Divider, FlexColumn } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { getSpacing } from '@/constants/theme';
import { getFormatLocale } from '@/utils/active-language';
import { createSearchMatcher, normalizeForSearch } from '@/utils/search';

import { SearchField } from './search-field';

const Body = styled(FlexColumn)`
  padding: 0 ${getSpacing('lg')};
`;

export interface Option {
  id: string;
  title: string;
  subtitle: string;
  /** Further text that search matches. */
  keywords?: string;
}

interface OptionListProps {
  options: Option[];
  selectedId: string;
  searchPlaceholder: string;
  onSelect: (id: string) => void;
}

function OptionList({
  options,
  selectedId,
  searchPlaceholder,
  onSelect,
}: OptionListProps): ReactElement {
  const [query, setQuery] = useState('');
  const sortedOptions = useMemo(() => {
    const collator = new Intl.Collator(getFormatLocale());
    return [...options].sort((first, second) => collator.compare(first.title, second.title));
  }, [options]);
  const matchingOptions = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return sortedOptions
      .filter((option) => matchesQuery(normalizeForSearch(Object.values(option).join(' '))))
      .sort((first, second) => Number(second.id === selectedId) - Number(first.id === selectedId));
  }, [sortedOptions, query, selectedId]);

  return (
    <Body>
      <SearchField placeholder={searchPlaceholder} value={query} onChangeText={setQuery} />
      <FlatList
        data={matchingOptions}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="search-outline" message={t`Nothing matches. Try another name.`} />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            subtitle={item.subtitle}
            trailing={item.id === selectedId && <Icon name="checkmark" color="primary" />}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </Body>
  );
}

/** A searchable list of choices, sorted by title. The caller unmounts it in `onSelect`. */
export function OptionSheet({
  title,
  onClose,
  ...listProps
}: OptionListProps & { title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} layout="custom" onClose={onClose}>
      <OptionList {...listProps} />
    </Sheet>
  );
}
