import { useStore } from 'zustand';

import { useAccount } from './use-account';
import { useCoupleSession } from './use-couple-session';

/** Returns the side that needs an update before everything can sync, or null. */
export function useOutdatedSide(): 'app' | 'server' | null {
  const compatibility = useStore(useAccount().api.compatibility);
  const { outbox, drafts } = useCoupleSession();
  if (compatibility === 'server_outdated') return 'server';
  const hasNewerWork = outbox.hasNewerEntries || drafts.hasNewerDrafts;
  return compatibility === 'app_outdated' || hasNewerWork ? 'app' : null;
}
