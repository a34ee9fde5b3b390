import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Couple, Member } from '@/services/api/types';
import {
  getSyncStatus,
  listAcceptedEntries,
  type SyncStatus,
} from '@/services/outbox/pending-records';

import { useUser } from './use-account';
import { useCoupleSession, useOutboxEntries } from './use-couple-session';

export interface Person extends Member {
  displayName: string;
  isViewer: boolean;
  /** "You" for the viewer, and otherwise the display name. */
  label: string;
  tone: 'primary' | 'accent';
}

interface People {
  viewer: Person;
  partner: Person;
  getPerson: (userId: string) => Person;
}

export function buildPerson(member: Member, isViewer: boolean): Person {
  const displayName = member.displayName ?? (isViewer ? t`You` : t`Your partner`);
  return {
    ...member,
    displayName,
    isViewer,
    label: isViewer ? t`You` : displayName,
    tone: isViewer ? 'primary' : 'accent',
  };
}

/** Returns the couple with any pending edit applied. */
export function useCouple(): Couple & { syncStatus?: SyncStatus } {
  const couple = useStore(useCoupleSession().cache.summary, (summary) => summary.couple);
  const entries = useOutboxEntries(({ target }) => target === 'couple');
  if (!couple) throw new Error('useCouple requires a completed first sync');
  const editedFields = listAcceptedEntries(entries).flatMap(({ fields }) => Object.entries(fields));
  const startDateEntries = entries.filter(({ fields }) => 'startDate' in fields);
  return {
    ...couple,
    ...Object.fromEntries(editedFields),
    syncStatus: getSyncStatus(startDateEntries),
  };
}

export function usePeople(): People {
  const user = useUser();
  const partnerMember = useStore(useCoupleSession().cache.summary, ({ members }) =>
    members.find(({ id }) => id !== user.id),
  );
  if (!partnerMember) throw new Error('usePeople requires a completed first sync');
  return useMemo(() => {
    const viewer = buildPerson(user, true);
    const partner = buildPerson(partnerMember, false);
    return { viewer, partner, getPerson: (userId) => (userId === viewer.id ? viewer : partner) };
  }, [user, partnerMember]);
}
