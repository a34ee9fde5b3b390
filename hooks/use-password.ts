import { unwrapResponse } from '@/services/api/client';
import { getActiveLanguage } from '@/utils/active-language';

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
      const body = { email, locale: getActiveLanguage() };
      await unwrapResponse(account.api.POST('/auth/request-code', { body }));
    },
    async savePassword(password, code) {
      try {
        await unwrapResponse(account.api.PUT('/me/password', { body: { password, code } }));
      } catch (error) {
        // The password is saved anyway if only the response was lost.
        void account.reloadUser();
        throw error;
      }
      await account.applyUserChanges({ hasPassword: true });
    },
  };
}
