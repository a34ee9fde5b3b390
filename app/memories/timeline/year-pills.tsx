import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { PillButton } from '@/components/pill-button';

/** The space kept before the selected pill, in which later years stay visible. */
const SELECTED_PILL_MARGIN = 160;
/** More years do not fit beside the leading pills, so they mount in a later render. */
const INITIAL_YEAR_COUNT = 4;

interface YearPillsProps {
  years: number[];
  /** Undefined while there are no `years`. */
  selectedYear: number | undefined;
  leadingPills: ReactNode;
  onSelect: (year: number) => void;
}

/** A row of years that scrolls to keep the selected one in view. */
export function YearPills({
  years,
  selectedYear,
  leadingPills,
  onSelect,
}: YearPillsProps): ReactElement {
  const { spacing } = useTheme();
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByYearRef = useRef(new Map<number, number>());
  const isFirstSelected = selectedYear === years[0];
  const yearCount = useDeferredValue(Infinity, INITIAL_YEAR_COUNT);

  useEffect(() => {
    if (selectedYear === undefined) return;
    const offset = isFirstSelected ? 0 : (offsetsByYearRef.current.get(selectedYear) ?? 0);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_PILL_MARGIN), animated });
  }, [selectedYear, isFirstSelected, animated]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: spacing.sm,
          paddingHorizontal: spacing.lg,
          paddingBottom: spacing.xs,
        }}
      >
        {leadingPills}
        {years.slice(0, yearCount).map((year) => (
          <View
            key={year}
            onLayout={({ nativeEvent }) => offsetsByYearRef.current.set(year, nativeEvent.layout.x)}
          >
            <PillButton
              role="radio"
              aria-checked={year === selectedYear}
              isFilled={year === selectedYear}
              label={String(year)}
              onPress={() => onSelect(year)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
