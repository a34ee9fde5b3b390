import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useToday } from '@/hooks/use-now';
import { usePhotoPreviews } from '@/hooks/use-photo-previews';
import { getYear } from '@/utils/relationship-dates';

import type { Memory } from '../memory';
import { buildCoverRows, buildGridRows, type TimelineRow } from './rows';

interface TimelineRows {
  /** Undefined while the photos' dimensions are read from storage. */
  rows: TimelineRow[] | undefined;
  /** For the `onLayout` of the list's container. */
  measureList: (event: LayoutChangeEvent) => void;
}

export function useTimelineRows(memories: Memory[], isGrid: boolean): TimelineRows {
  const theme = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [listWidth, setListWidth] = useState(windowWidth);
  const contentWidth = listWidth - 2 * theme.spacing.lg;
  const previews = usePhotoPreviews();
  const currentYear = getYear(useToday());
  const rows = useMemo(() => {
    if (!previews) return undefined;
    const metrics = { theme, contentWidth, fontScale, previews };
    return isGrid
      ? buildGridRows(memories, metrics)
      : buildCoverRows(memories, currentYear, metrics);
  }, [memories, isGrid, currentYear, theme, contentWidth, fontScale, previews]);
  return {
    rows,
    measureList: ({ nativeEvent }) => setListWidth(nativeEvent.layout.width || windowWidth),
  };
}
