import type { WidgetTimelineEntry } from 'expo-widgets';

import { PALETTES } from '@/constants/palettes';
import { addDays, getLocalDate, getZonedInstant } from '@/utils/dates';

import type { IosWidgetProps } from './ios-widget';
import { buildWidgetContent, type WidgetData } from './widget-content';

/** Today and the 366 days after it. */
const ENTRY_COUNT = 367;
const BATCH_SIZE = 20;

/**
 * Returns an entry for `now` and one for each following midnight. Every entry takes several Intl
 * calls, so this yields to the event loop before each batch to keep the launch responsive.
 */
export async function buildIosTimeline(
  data: WidgetData,
  now: Date,
): Promise<WidgetTimelineEntry<IosWidgetProps>[]> {
  const today = getLocalDate(now, data.timeZone);
  const entries: WidgetTimelineEntry<IosWidgetProps>[] = [];
  for (let dayOffset = 0; dayOffset < ENTRY_COUNT; dayOffset += 1) {
    if (dayOffset % BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
    const date = addDays(today, dayOffset);
    entries.push({
      date: dayOffset === 0 ? now : getZonedInstant(date, '00:00', data.timeZone),
      props: { content: buildWidgetContent(data, date), palette: PALETTES[data.paletteId] },
    });
  }
  return entries;
}
