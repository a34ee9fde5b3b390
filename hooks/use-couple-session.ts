import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxEntry } from '@/services/outbox/outbox-entry';
import type { CoupleSession } from '@/services/session/couple-session';

export const CoupleSessionContext = createContext<CoupleSession | null>(null);

export function useCoupleSession(): CoupleSession {
  const coupleSession = useContext(CoupleSessionContext);
  if (!coupleSession) throw new Error('useCoupleSession requires a paired user');
  return coupleSession;
}

/** The result keeps its identity until a matching entry changes. */
export function useOutboxEntries(predicate: (entry: OutboxEntry) => boolean): OutboxEntry[] {
  return useStore(
    useCoupleSession().outbox.state,
    useShallow(({ entries }) => entries.filter(predicate)),
  );
}
