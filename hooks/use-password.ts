import { unwrapResponse } from '@/services/api/client';

import { useAccount, useUser } from './use-account';

interface PasswordActions {
  /** Emails the code that `savePassword` requires. */
  requestCode: () => Promise<void>;
  savePassword: (password: string, code: string) => Promise<void>;
}

export function usePasswordActions(): PasswordActions {
  const account = useAccount();
  const { email } = useUser();

  return {
    async requestCode() {
      await unwrapResponse(account.api.POST('/auth/request-code', { body: { email } }));
    },
    async savePassword(password, code) {
      await unwrapResponse(account.api.PUT('/me/password', { body: { password, code } }));
      await account.applyUserChanges({ hasPassword: true });
    },
  };
}
