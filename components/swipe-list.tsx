import { i18n } from '@lingui/core';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SwipeListView } from 'react-native-swipe-list-view';
import { useTheme } from 'styled-components/native';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useRecordWriter } from '@/hooks/use-records';
import type { WritableCollection } from '@/services/sync/collections';

import { buildDeleteDialog, useConfirm } from './dialog';
import { LoadingState } from './empty-state';
import type { RecordList } from './record-list';
import type { DeletionMessages } from './record-messages';
import { useScrollProps, VIRTUALIZATION_PROPS } from './scrolling';
import { SwipeToDelete, type SwipeToDeleteProps } from './swipe-to-delete';
import { useToast } from './toast';

type CellProps = SwipeToDeleteProps & {
  heading: ReactNode;
  isDeletable: boolean;
  cellStyle: ViewStyle;
};

/** SwipeListView adds a ref and callbacks to `swipeProps`, with which it keeps one row open. */
function Cell({ heading, isDeletable, cellStyle, ...swipeProps }: CellProps): ReactElement {
  return (
    <View style={cellStyle}>
      {heading}
      <View style={{ overflow: 'hidden' }}>
        {isDeletable ? <SwipeToDelete {...swipeProps} /> : swipeProps.children}
      </View>
    </View>
  );
}

interface SwipeListProps<Item extends { id: string }> extends Pick<
  ComponentProps<typeof RecordList<Item>>,
  'items' | 'renderItem' | 'isLoading' | 'header' | 'columnCount' | 'initialRowCount' | 'hasRowGaps'
> {
  collection: WritableCollection;
  messages: DeletionMessages;
  emptyState?: ReactElement;
  /** Scrolls with the rows. */
  footer?: ReactElement;
  /** Keeps a focused field in `header` or `footer` above the keyboard. */
  hasFields?: boolean;
  /** By default, either partner may delete any item. */
  canDelete?: (item: Item) => boolean;
  /** Returns the heading above `item` if it starts a group. It runs for visible rows only. */
  renderHeading?: (item: Item, previousItem: Item | undefined) => ReactNode;
}

/** A virtualized list whose rows swipe to delete. Each row's editor is the visible alternative. */
export function SwipeList<Item extends { id: string }>({
  collection,
  messages,
  items,
  renderItem,
  renderHeading,
  canDelete = () => true,
  emptyState,
  isLoading,
  header,
  footer,
  hasFields = false,
  columnCount = 1,
  initialRowCount = VIRTUALIZATION_PROPS.initialNumToRender,
  hasRowGaps = true,
}: SwipeListProps<Item>): ReactElement {
  const { spacing, sizes } = useTheme();
  const gap = spacing.md;
  const confirmAction = useConfirm();
  const { deleteRecord } = useRecordWriter(collection);
  const deletion = useAsyncAction(async (recordId: string) => {
    const isConfirmed = await confirmAction(buildDeleteDialog(i18n._(messages.deleteQuestion)));
    if (isConfirmed) await deleteRecord(recordId);
  }, useToast());
  const isGrid = columnCount > 1;
  const cellStyle: ViewStyle = {
    width: `${100 / columnCount}%`,
    paddingHorizontal: isGrid ? gap / 2 : 0,
    paddingBottom: hasRowGaps ? gap : 0,
  };

  return (
    <SwipeListView
      {...useScrollProps()}
      {...VIRTUALIZATION_PROPS}
      initialNumToRender={initialRowCount}
      data={items}
      extraData={renderItem}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }, rowsById) => (
        <Cell
          cellStyle={cellStyle}
          heading={renderHeading?.(item, items[index - 1])}
          isDeletable={canDelete(item)}
          deleteLabel={i18n._(messages.deleteLabel)}
          onDelete={() => {
            rowsById[item.id]?.closeRow();
            void deletion.runAction(item.id);
          }}
        >
          {renderItem(item, index)}
        </Cell>
      )}
      numColumns={columnCount}
      columnWrapperStyle={isGrid ? { marginHorizontal: -gap / 2 } : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ gap, marginBottom: gap }}
      ListFooterComponent={footer}
      ListEmptyComponent={isLoading ? <LoadingState /> : emptyState}
      renderScrollComponent={
        hasFields
          ? (props) => <KeyboardAwareScrollView {...props} bottomOffset={sizes.control} />
          : undefined
      }
    />
  );
}
