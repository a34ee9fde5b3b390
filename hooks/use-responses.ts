import { useMemo } from 'react';

import type { Schemas } from '@/services/api/types';
import type { LocalRecord } from '@/services/outbox/pending-records';

import { useRecords } from './use-records';

/** The record that a comment or a reaction belongs to. */
export type ResponseTarget = Pick<Schemas['CommentRead'], 'targetCollection' | 'targetId'>;

/** Returns the comments or reactions of one record, oldest first. */
export function useResponses<Name extends 'comments' | 'reactions'>(
  name: Name,
  { targetCollection, targetId }: ResponseTarget,
): LocalRecord<Name>[] {
  const { records } = useRecords(name);
  return useMemo(
    () =>
      records
        .filter(
          (record) => record.targetId === targetId && record.targetCollection === targetCollection,
        )
        .reverse(),
    [records, targetCollection, targetId],
  );
}
