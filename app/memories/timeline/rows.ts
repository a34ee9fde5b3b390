/** Every row's height is known before it renders, so the list can jump to any year at once. */
import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';

import type { Theme } from '@/constants/theme';
import type { PhotoPreview } from '@/hooks/use-photo-previews';
import { formatDate } from '@/utils/date-format';
import { getYear } from '@/utils/relationship-dates';

import { DEFAULT_ASPECT_RATIO, type Memory } from '../memory';

export const GRID_COLUMN_COUNT = 3;
export const NOTE_LINE_COUNT = 3;
/** A cover keeps its photo's proportions within this range, so a portrait loses little. */
const MIN_COVER_ASPECT_RATIO = 0.9;
const MAX_COVER_ASPECT_RATIO = 1.9;
const MAX_FONT_SCALE = 2;

export interface GridPhoto {
  memory: Memory;
  photoKey: string;
  photoIndex: number;
}

type RowContent =
  | { type: 'heading'; text: string }
  | { type: 'memory'; memory: Memory }
  | { type: 'photos'; photos: GridPhoto[] };

/** `height` includes the gap below the row. */
type SizedRow = RowContent & { key: string; year: number; height: number };
/** `offset` is the distance from the top of the first row. */
export type TimelineRow = SizedRow & { offset: number };

export interface RowMetrics {
  theme: Theme;
  contentWidth: number;
  fontScale: number;
  previews: ReadonlyMap<string, PhotoPreview>;
}

function getLineHeight(
  { theme, fontScale }: RowMetrics,
  variant: keyof Theme['textVariants'],
): number {
  return Math.ceil(theme.textVariants[variant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE));
}

function calculateCoverHeight(memory: Memory, metrics: RowMetrics): number {
  const [coverKey] = memory.photoKeys;
  if (memory.isSealed) return 0;
  if (!coverKey)
    return NOTE_LINE_COUNT * getLineHeight(metrics, 'serif') + 2 * metrics.theme.spacing.xl;
  const preview = metrics.previews.get(coverKey);
  const aspectRatio = preview ? preview.width / preview.height : DEFAULT_ASPECT_RATIO;
  return Math.round(
    metrics.contentWidth / clamp(aspectRatio, MIN_COVER_ASPECT_RATIO, MAX_COVER_ASPECT_RATIO),
  );
}

function buildHeadingRow(text: string, year: number, metrics: RowMetrics): SizedRow {
  const height = getLineHeight(metrics, 'serif') + metrics.theme.spacing.lg;
  return { type: 'heading', key: text, text, year, height };
}

/** Adds `offset` in place, because copying thousands of rows would delay the first frame. */
function addOffsets(rows: SizedRow[]): TimelineRow[] {
  let nextOffset = 0;
  return rows.map((row) => {
    const offset = nextOffset;
    nextOffset += row.height;
    return Object.assign(row, { offset });
  });
}

/** One card for each of the sorted `memories`, and a heading wherever the year changes. */
export function buildCoverRows(
  memories: Memory[],
  currentYear: number,
  metrics: RowMetrics,
): TimelineRow[] {
  const { spacing } = metrics.theme;
  const textHeight = getLineHeight(metrics, 'bodyStrong') + getLineHeight(metrics, 'caption');
  const rows: SizedRow[] = [];
  for (const memory of memories) {
    const year = getYear(memory.happenedOn);
    if (year !== (rows.at(-1)?.year ?? currentYear))
      rows.push(buildHeadingRow(String(year), year, metrics));
    const cardHeight = calculateCoverHeight(memory, metrics) + textHeight + spacing.md + spacing.lg;
    rows.push({ type: 'memory', key: memory.id, memory, year, height: cardHeight + spacing.md });
  }
  return addOffsets(rows);
}

/** Every photo of the sorted `memories`, with a heading for each month. */
export function buildGridRows(memories: Memory[], metrics: RowMetrics): TimelineRow[] {
  const height = (metrics.contentWidth + metrics.theme.spacing.xs) / GRID_COLUMN_COUNT;
  const allPhotos = memories.flatMap((memory) =>
    memory.photoKeys.map((photoKey, photoIndex) => ({ memory, photoKey, photoIndex })),
  );
  const photosByMonth = groupBy(allPhotos, ({ memory }) => memory.happenedOn.slice(0, 7));
  const rows: SizedRow[] = [];
  for (const [month, monthPhotos] of Object.entries(photosByMonth)) {
    const firstDay = `${month}-01`;
    const year = getYear(firstDay);
    rows.push(buildHeadingRow(formatDate(firstDay, 'monthYear'), year, metrics));
    for (const [index, photos] of chunk(monthPhotos, GRID_COLUMN_COUNT).entries()) {
      rows.push({ type: 'photos', key: `${month}/${index}`, photos, year, height });
    }
  }
  return addOffsets(rows);
}
