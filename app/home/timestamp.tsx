import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { useUser } from '@/hooks/use-account';
import { useNow, useToday } from '@/hooks/use-now';
import { formatRelativeDate, formatTime, formatTimeAgo } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

/** Shows "12 minutes ago" for an `instant` of today, and the date and time for an earlier one. */
export function Timestamp({ instant }: { instant: string }): ReactElement {
  const { timeZone } = useUser();
  const now = useNow();
  const today = useToday();
  const date = getLocalDate(instant, timeZone);
  if (date >= today) return <Caption>{formatTimeAgo(instant, now)}</Caption>;

  const day = formatRelativeDate(date, today);
  const time = formatTime(instant, timeZone);
  return <Caption>{t`${day}, ${time}`}</Caption>;
}
