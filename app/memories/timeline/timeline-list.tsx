import uniq from 'lodash/uniq';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { OurYearPill } from '@/app/our-year/our-year-pill';
import { Column } from '@/components/layout';
import { useScrollProps, VIRTUALIZATION_PROPS } from '@/components/scrolling';

import type { TimelineRow } from './rows';
import { YearPills } from './year-pills';

interface TimelineListProps {
  rows: TimelineRow[];
  /** How many rows fill the screen. */
  initialRowCount: number;
  renderRow: (row: TimelineRow) => ReactElement;
  /** The pills before the years. */
  leadingPills: ReactNode;
  /** Scrolls with the rows. */
  header: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized list beneath a pill for each year, which jumps to it and follows the scrolling. */
export function TimelineList({
  rows,
  initialRowCount,
  renderRow,
  leadingPills,
  header,
  emptyState,
}: TimelineListProps): ReactElement {
  const { spacing } = useTheme();
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [visibleYear, setVisibleYear] = useState(Infinity);
  const years = useMemo(() => uniq(rows.map(({ year }) => year)), [rows]);
  const selectedYear = years.includes(visibleYear) ? visibleYear : years[0];
  const headerGap = headerHeight > 0 ? spacing.md : 0;
  const firstRowOffset = spacing.xs + headerHeight + headerGap;

  function scrollToYear(year: number): void {
    const rowOffset = rows.find((row) => row.year === year)?.offset;
    listRef.current?.scrollToOffset({
      offset: rowOffset ? firstRowOffset + rowOffset : 0,
      animated: false,
    });
    setVisibleYear(year);
  }

  function updateVisibleYear({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const topOffset = contentOffset.y + spacing.md;
    const topRow = rows.find(({ offset, height }) => firstRowOffset + offset + height > topOffset);
    const isAtEnd = topOffset + layoutMeasurement.height >= contentSize.height;
    // The last years can be too short to reach the top, so one that was chosen stays selected.
    if (topRow) setVisibleYear((year) => (isAtEnd ? Math.min(year, topRow.year) : topRow.year));
  }

  return (
    <>
      <YearPills
        years={years}
        selectedYear={selectedYear}
        leadingPills={
          <>
            {years.length > 0 && leadingPills}
            <OurYearPill />
          </>
        }
        onSelect={scrollToYear}
      />
      <FlatList
        {...useScrollProps()}
        {...VIRTUALIZATION_PROPS}
        initialNumToRender={initialRowCount}
        ref={listRef}
        data={rows}
        renderItem={({ item }) => <View style={{ height: item.height }}>{renderRow(item)}</View>}
        getItemLayout={(_data, index) => {
          const { offset = 0, height = 0 } = rows[index] ?? {};
          return { index, offset: firstRowOffset + offset, length: height };
        }}
        ListHeaderComponent={
          <Column onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </Column>
        }
        ListHeaderComponentStyle={{ marginBottom: headerGap }}
        ListEmptyComponent={emptyState}
        onScroll={({ nativeEvent }) => updateVisibleYear(nativeEvent)}
        keyboardDismissMode="on-drag"
      />
    </>
  );
}
