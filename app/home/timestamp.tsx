import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { useUser } from '@/hooks/use-account';
import { useNow, useToday } from '@/hooks/use-now';
import { formatRelativeDate, formatTime, formatTimeAgo } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

/** The function gives "12 minutes ago" for an `instant` of today, and otherwise its date and time. */
export function useFormatTimestamp(): (instant: string) => string {
  const { timeZone } = useUser();
  const now = useNow();
  const today = useToday();
  return (instant) => {
    const date = getLocalDate(instant, timeZone);
    if (date >= today) return formatTimeAgo(instant, now);
    const day = formatRelativeDate(date, today);
    const time = formatTime(instant, timeZone);
    return t`${day}, ${time}`;
  };
}

export function Timestamp({ instant }: { instant: string }): ReactElement {
  const formatTimestamp = useFormatTimestamp();
  return <Caption>{formatTimestamp(instant)}</Caption>;
}
