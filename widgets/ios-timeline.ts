/** The extension has 30 MB for a whole timeline, so it gets few entries and only the used colours. */
import { t } from '@lingui/core/macro';
import type { WidgetTimelineEntry } from 'expo-widgets';

import { type Colors, type ColorScheme, type PaletteId, PALETTES } from '@/constants/palettes';
import { addDays, getLocalDate, getZonedInstant } from '@/utils/dates';

import type { IosDayCountWidgetProps } from './ios-day-count-widget';
import type { IosQuestionWidgetProps } from './ios-question-widget';
import { buildQuestionContent, QUESTION_URL } from './question-content';
import { buildWidgetContent, type WidgetData } from './widget-content';

const TIMELINE_DAY_COUNT = 60;
const QUESTION_COLOR_NAMES = ['primary', 'primaryTint', 'accentTint', 'text'] as const;
const DAY_COUNT_COLOR_NAMES = [...QUESTION_COLOR_NAMES, 'accent', 'surface', 'textMuted'] as const;

type PartialPalette<Name extends keyof Colors> = Record<ColorScheme, Pick<Colors, Name>>;
export type QuestionPalette = PartialPalette<(typeof QUESTION_COLOR_NAMES)[number]>;
export type DayCountPalette = PartialPalette<(typeof DAY_COUNT_COLOR_NAMES)[number]>;

function buildPartialPalette<Name extends keyof Colors>(
  paletteId: PaletteId,
  colorNames: readonly Name[],
): PartialPalette<Name> {
  const pickColors = (colors: Colors): Pick<Colors, Name> =>
    Object.fromEntries(colorNames.map((name) => [name, colors[name]])) as Pick<Colors, Name>;
  const { light, dark } = PALETTES[paletteId];
  return { light: pickColors(light), dark: pickColors(dark) };
}

/**
 * Returns an entry for `now` and one for each following midnight. WidgetKit shows the last entry
 * indefinitely, so that one has no count.
 */
export function buildDayCountTimeline(
  data: WidgetData,
  now: Date,
): WidgetTimelineEntry<IosDayCountWidgetProps>[] {
  const today = getLocalDate(now, data.timeZone);
  const palette = buildPartialPalette(data.paletteId, DAY_COUNT_COLOR_NAMES);
  return Array.from({ length: TIMELINE_DAY_COUNT + 1 }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    return {
      date: dayOffset === 0 ? now : getZonedInstant(date, '00:00', data.timeZone),
      props:
        dayOffset < TIMELINE_DAY_COUNT
          ? { content: buildWidgetContent(data, date), palette }
          : { expiryMessage: t`Open Twinleaf to see your days` },
    };
  });
}

/** Returns an entry for `now` and one for the end of each question's day. */
export function buildQuestionTimeline(
  data: WidgetData,
  now: Date,
): WidgetTimelineEntry<IosQuestionWidgetProps>[] {
  const palette = buildPartialPalette(data.paletteId, QUESTION_COLOR_NAMES);
  const endInstants = data.questions.map(({ endsAt }) => new Date(endsAt)).reverse();
  return [now, ...endInstants.filter((instant) => instant > now)].map((date) => ({
    date,
    props: { content: buildQuestionContent(data, date), palette, url: QUESTION_URL },
  }));
}
