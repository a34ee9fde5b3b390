import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { useCouple } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';

import { BookFooter } from './book/book-footer';
import { formatYearRange, getCurrentYearNumber, getRelationshipYear } from './relationship-years';
import { useYearReview } from './use-year-review';
import { YearCover } from './year-cover';
import { YearPickerSheet } from './year-picker-sheet';
import type { YearReview } from './year-review';
import { YearRowContent } from './year-row-content';
import { buildMonthRows } from './year-rows';

function YearBody({
  review,
  emptyState,
}: {
  review: YearReview;
  emptyState: ReactElement;
}): ReactElement {
  const [expandedMonthDates, setExpandedMonthDates] = useState<string[]>([]);
  const rows = useMemo(
    () =>
      review.months.flatMap((month) =>
        buildMonthRows(month, expandedMonthDates.includes(month.date)),
      ),
    [review, expandedMonthDates],
  );

  function expandMonth(monthDate: string): void {
    setExpandedMonthDates([...expandedMonthDates, monthDate]);
  }

  return (
    <>
      <RecordList
        items={rows}
        renderItem={(row) => <YearRowContent row={row} onExpandMonth={expandMonth} />}
        header={<YearCover review={review} />}
        emptyState={emptyState}
      />
      {rows.length > 0 && <BookFooter review={review} />}
    </>
  );
}

export function OurYearScreen({ navigation, route }: ScreenProps<'OurYear'>): ReactElement {
  const { startDate } = useCouple();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const yearCount = getCurrentYearNumber(startDate, useToday());
  // The partner can move the start date while this screen is open.
  const yearNumber = Math.min(route.params?.yearNumber ?? yearCount, yearCount);
  const year = useMemo(() => getRelationshipYear(startDate, yearNumber), [startDate, yearNumber]);
  const review = useYearReview(year);

  function selectYear(selectedYearNumber: number): void {
    setIsPickerOpen(false);
    navigation.setParams({ yearNumber: selectedYearNumber });
  }

  const pickerAction = {
    icon: 'calendar-outline',
    label: t`Choose a year`,
    onPress: () => setIsPickerOpen(true),
  } as const;
  const emptyState = (
    <EmptyState
      icon="book-outline"
      message={
        yearNumber === yearCount
          ? t`This year's photos, answers, thanks and songs will gather here, month by month.`
          : t`Nothing from this year is here yet. A few old photos would bring it back.`
      }
      action={{ label: t`Add old photos`, onPress: () => navigation.navigate('PhotoImport') }}
    />
  );
  return (
    <Screen
      header={
        <BackHeader
          title={t`Our year`}
          subtitle={formatYearRange(year)}
          rightAction={yearCount > 1 ? pickerAction : undefined}
        />
      }
    >
      {review ? (
        <YearBody key={yearNumber} review={review} emptyState={emptyState} />
      ) : (
        <LoadingState />
      )}
      {isPickerOpen && (
        <YearPickerSheet
          yearCount={yearCount}
          selectedYearNumber={yearNumber}
          onSelect={selectYear}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
