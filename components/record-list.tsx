import type { ReactElement, Ref } from 'react';
import { FlatList, Keyboard } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { getSpacing } from '@/constants/theme';

import { LoadingState } from './empty-state';
import { useScrollProps, VIRTUALIZATION_PROPS } from './scrolling';

const RowSeparator = styled.View`
  height: ${getSpacing('md')};
`;

interface RecordListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  items: readonly Item[];
  /** By default, a row's key is the item's id. */
  keyExtractor?: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  emptyState: ReactElement;
  isLoading?: boolean;
  /** Scrolls with the rows. */
  header?: ReactElement;
  columnCount?: number;
  /** How many rows fill the screen. Set it for tall rows. */
  initialRowCount?: number;
  /** False for rows that join up, such as a timeline. */
  hasRowGaps?: boolean;
}

/** A virtualized list with pull to refresh. */
export function RecordList<Item extends { id: string }>({
  ref,
  items,
  keyExtractor,
  renderItem,
  emptyState,
  isLoading,
  header,
  columnCount = 1,
  initialRowCount = VIRTUALIZATION_PROPS.initialNumToRender,
  hasRowGaps = true,
}: RecordListProps<Item>): ReactElement {
  const { spacing } = useTheme();
  return (
    <FlatList
      {...useScrollProps()}
      {...VIRTUALIZATION_PROPS}
      initialNumToRender={initialRowCount}
      ref={ref}
      data={items}
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) => renderItem(item, index)}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? { gap: spacing.md } : undefined}
      ItemSeparatorComponent={hasRowGaps ? RowSeparator : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ gap: spacing.md, marginBottom: spacing.md }}
      ListEmptyComponent={isLoading ? <LoadingState /> : emptyState}
      // In a browser, keyboardDismissMode="on-drag" would also end typing at a scroll through `ref`.
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}
