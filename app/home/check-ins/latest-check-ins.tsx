import { type ReactElement, useMemo } from 'react';

import { useUser } from '@/hooks/use-account';
import { useEditor } from '@/hooks/use-editor';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { getLocalDate } from '@/utils/dates';

import { type CheckIn, CheckInCard } from './check-in-card';
import { CheckInSheet } from './check-in-sheet';

/** The partner's latest check-in, and the viewer's own if it is from today. */
export function LatestCheckIns(): ReactElement {
  const { id: userId, timeZone } = useUser();
  const today = useToday();
  const { records } = useRecords('checkIns');
  const { editorProps, editRecord } = useEditor<CheckIn>();
  const checkIns = useMemo(() => {
    const partnerCheckIn = records.find(({ authorId }) => authorId !== userId);
    const ownCheckIn = records.find(({ authorId }) => authorId === userId);
    const isFromToday = ownCheckIn && getLocalDate(ownCheckIn.createdAt, timeZone) >= today;
    return [partnerCheckIn, isFromToday ? ownCheckIn : undefined].filter(
      (checkIn) => checkIn !== undefined,
    );
  }, [records, userId, timeZone, today]);

  return (
    <>
      {checkIns.map((checkIn) => (
        <CheckInCard key={checkIn.id} checkIn={checkIn} onEdit={editRecord} />
      ))}
      {editorProps && <CheckInSheet {...editorProps} />}
    </>
  );
}
