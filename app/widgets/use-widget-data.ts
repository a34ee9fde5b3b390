import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useUser } from '@/hooks/use-account';
import { useCouple } from '@/hooks/use-couple';
import { useRecords } from '@/hooks/use-records';
import { useServices } from '@/hooks/use-services';
import type { WidgetData } from '@/widgets/widget-content';

/** Includes edits that wait in the outbox, as Home does. Returns null while the cache is read. */
export function useWidgetData(): WidgetData | null {
  const { startDate } = useCouple();
  const { timeZone } = useUser();
  const paletteId = useStore(useServices().preferences.state, (state) => state.paletteId);
  const { records, isLoading } = useRecords('anniversaries');
  return useMemo(() => {
    if (isLoading) return null;
    const anniversaries = records.map(({ title, date, recursYearly }) => ({
      title,
      date,
      recursYearly,
    }));
    return { startDate, anniversaries, timeZone, paletteId };
  }, [isLoading, records, startDate, timeZone, paletteId]);
}
