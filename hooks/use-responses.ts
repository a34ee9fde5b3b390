import { useEffect } from 'react';

import type { Schemas } from '@/services/api/types';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { useRecords } from './use-records';
import { useMarkSeen, useUnseenItems } from './use-unseen';

const RESPONSE_COLLECTIONS = ['comments', 'reactions'] as const;
type ResponseCollection = (typeof RESPONSE_COLLECTIONS)[number];

export type Reply = LocalRecord<'comments'>;
export type Reaction = LocalRecord<'reactions'>;

/** The record that a comment or a reaction belongs to. */
export type ResponseTarget = Pick<Schemas['CommentRead'], 'targetCollection' | 'targetId'>;

/** Maps a `targetId` to its responses, oldest first. */
export type ResponseIndex<Item> = ReadonlyMap<string, Item[]>;

const indexResponses = memoizeWeakly(
  <Item extends ResponseTarget>(responses: Item[]): ResponseIndex<Item> => {
    const index = new Map<string, Item[]>();
    for (const response of responses) {
      const targetResponses = index.get(response.targetId);
      if (targetResponses) targetResponses.unshift(response);
      else index.set(response.targetId, [response]);
    }
    return index;
  },
);

/** All callers share one index. */
export function useResponseIndex<Name extends ResponseCollection>(
  name: Name,
): ResponseIndex<LocalRecord<Name>> {
  return indexResponses(useRecords(name).records);
}

/** Returns the comments or reactions of one record, oldest first. */
export function useResponses<Name extends ResponseCollection>(
  name: Name,
  { targetCollection, targetId }: ResponseTarget,
): LocalRecord<Name>[] {
  const responses = useResponseIndex(name).get(targetId) ?? [];
  return responses.filter((response) => response.targetCollection === targetCollection);
}

/** Returns the replies on all of `targetIds` as one thread, oldest first. */
export function listThreadReplies(index: ResponseIndex<Reply>, targetIds: string[]): Reply[] {
  return targetIds
    .flatMap((targetId) => index.get(targetId) ?? [])
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function useFirstUnseenReplyId(targetIds: string[]): string | undefined {
  return useUnseenItems().items.findLast(
    ({ collection, targetId }) => collection === 'comments' && targetIds.includes(targetId ?? ''),
  )?.recordId;
}

/** Marks the responses on `targetIds` as seen while `isVisible`. A failure leaves them new. */
export function useMarkResponsesSeen(targetIds: string[], isVisible: boolean): void {
  const markSeen = useMarkSeen();
  const { items } = useUnseenItems();
  useEffect(() => {
    if (!isVisible) return;
    for (const collection of RESPONSE_COLLECTIONS) {
      const recordIds = items
        .filter((item) => item.collection === collection && targetIds.includes(item.targetId ?? ''))
        .map(({ recordId }) => recordId);
      if (recordIds.length > 0) markSeen(collection, recordIds).catch(() => undefined);
    }
  }, [markSeen, items, targetIds, isVisible]);
}
