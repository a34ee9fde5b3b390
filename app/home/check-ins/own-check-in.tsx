import type { ReactElement } from 'react';

import { useUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-now';
import { useNewestRecords } from '@/hooks/use-selections';
import { getLocalDate } from '@/utils/dates';

import { CheckInCard } from './check-in-card';

/** The viewer's latest check-in, if it is from today. */
export function OwnCheckIn(): ReactElement | null {
  const { id: userId, timeZone } = useUser();
  const today = useToday();
  const checkIn = useNewestRecords('checkIns').records.find(({ authorId }) => authorId === userId);
  if (!checkIn || getLocalDate(checkIn.createdAt, timeZone) < today) return null;
  return <CheckInCard checkIn={checkIn} />;
}
