import type { Schemas } from '@/services/api/types';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { useRecords } from './use-records';
import { useUnseenItems } from './use-unseen';

type ResponseCollection = 'comments' | 'reactions';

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
