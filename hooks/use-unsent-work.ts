import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useContext } from 'react';
import { createStore, useStore } from 'zustand';

import { getDraftText } from '@/services/outbox/draft-store';
import {
  getEntryText,
  isConflict,
  isSealedCapsule,
  type OutboxEntry,
} from '@/services/outbox/outbox-entry';
import { listUnsentScopes, readUnsentTexts } from '@/services/session/unsent-work';

import { useUser } from './use-account';
import { CoupleSessionContext, useOutboxEntries } from './use-couple-session';
import { useAdapters } from './use-services';

/** The `id` of a draft is its key. `dissolved` is an entry or draft of a dissolved couple. */
export type UnsentItem = { id: string; text: string } & (
  { kind: 'entry'; entry: OutboxEntry } | { kind: 'draft' } | { kind: 'dissolved' }
);

const EMPTY_OUTBOX = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
const EMPTY_DRAFTS = createStore<Record<string, string>>(() => ({}));

/** A `seen` entry is not a change that the user made. */
function isUnsentChange({ status, operation }: OutboxEntry): boolean {
  return status !== 'acknowledged' && operation !== 'seen';
}

export function useUnsentChangeCount(): number {
  return useOutboxEntries(isUnsentChange).length;
}

export function useFailedChangeCount(): number {
  return useOutboxEntries((entry) => isUnsentChange(entry) && entry.status === 'failed').length;
}

/** Returns the unsent text of the user's dissolved couples. It reads local storage only. */
function useDissolvedTexts(): string[] {
  const adapters = useAdapters();
  const user = useUser();
  const { data = [] } = useQuery({
    queryKey: ['unsent-texts'],
    queryFn: async () => {
      const scopes = await listUnsentScopes(adapters, user.id);
      const textLists = await Promise.all(
        scopes
          .filter(({ coupleId }) => coupleId !== user.coupleId)
          .map((scope) => readUnsentTexts(adapters.keyValueStore, scope)),
      );
      return textLists.flat();
    },
  });
  return data;
}

/** Returns failed entries, queued entries, drafts and dissolved couples' text, in that order. */
export function useUnsentItems(): UnsentItem[] {
  const session = useContext(CoupleSessionContext);
  const { entries } = useStore(session?.outbox.state ?? EMPTY_OUTBOX);
  const drafts = useStore(session?.drafts.state ?? EMPTY_DRAFTS);
  const dissolvedTexts = useDissolvedTexts();

  // A record's first entry has the text of its later ones.
  const firstEntries = uniqBy(entries.filter(isUnsentChange), (entry) =>
    isConflict(entry) ? entry.id : entry.recordId,
  );
  const sealedIds = entries.filter(isSealedCapsule).map(({ recordId }) => recordId);
  return [
    ...sortBy(firstEntries, ({ status }) => status !== 'failed').map((entry): UnsentItem => {
      const text = sealedIds.includes(entry.recordId) ? '' : getEntryText(entry);
      return { kind: 'entry', id: entry.id, text, entry };
    }),
    ...Object.entries(drafts)
      .map(([id, draft]): UnsentItem => ({ kind: 'draft', id, text: getDraftText(id, draft) }))
      .filter(({ text }) => text.trim() !== ''),
    ...dissolvedTexts.map((text, index): UnsentItem => ({
      kind: 'dissolved',
      id: String(index),
      text,
    })),
  ];
}
