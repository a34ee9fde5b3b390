import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/services/api/types';
import type { AccountSession } from '@/services/session/account-session';

export const AccountContext = createContext<AccountSession | null>(null);

export function useAccount(): AccountSession {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}

export function useUser(): User {
  return useStore(useAccount().state, (state) => state.user);
}
