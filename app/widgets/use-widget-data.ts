import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useUser } from '@/hooks/use-account';
import { useCouple } from '@/hooks/use-couple';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { useAcceptedRecords } from '@/hooks/use-records';
import { useNewestItems } from '@/hooks/use-selections';
import { useServices } from '@/hooks/use-services';
import type { WidgetData } from '@/widgets/widget-content';

/** Includes edits that wait in the outbox, as Home does. Returns null while the cache is read. */
export function useWidgetData(): WidgetData | null {
  const { startDate } = useCouple();
  const { timeZone } = useUser();
  const paletteId = useStore(useServices().preferences.state, (state) => state.paletteId);
  const { records, isLoading } = useAcceptedRecords('anniversaries');
  const schedule = useNewestItems('schedule');
  const currentQuestionDate = useCurrentQuestionDate();
  return useMemo(() => {
    if (isLoading || !schedule) return null;
    const anniversaries = records.map(({ title, date, recursYearly }) => ({
      title,
      date,
      recursYearly,
    }));
    const questions = schedule
      .filter(({ questionDate }) => questionDate >= currentQuestionDate)
      .map(({ text, startsAt, endsAt }) => ({ text, startsAt, endsAt }));
    return { startDate, anniversaries, timeZone, paletteId, questions };
  }, [isLoading, records, startDate, timeZone, paletteId, schedule, currentQuestionDate]);
}
