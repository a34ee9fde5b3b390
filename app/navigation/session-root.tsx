import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppLockProvider } from '@/app/me/app-lock/app-lock-provider';
import { accountRoutes, publicRoutes, unpairedRoutes } from '@/app/me/routes';
import { pairingRoutes, profileSetupRoutes, signInRoutes } from '@/app/onboarding/routes';
import { RestoreScreen } from '@/app/restore/restore-screen';
import { DialogProvider } from '@/components/dialog';
import { LoadingState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { AccountContext, useAccount } from '@/hooks/use-account';
import { CoupleSessionContext } from '@/hooks/use-couple-session';
import { useServices } from '@/hooks/use-services';

import { PairedRoot } from './paired-root';
import { StackRoot } from './stack-root';

function SignedInRoot(): ReactElement {
  const { user, coupleSession } = useStore(useAccount().state);
  if (user.restoreStatus) return <RestoreScreen />;
  if (user.displayName === null) return <StackRoot>{profileSetupRoutes}</StackRoot>;
  if (user.coupleId === null) {
    return (
      <StackRoot>
        {pairingRoutes}
        {unpairedRoutes}
        {accountRoutes}
        {publicRoutes}
      </StackRoot>
    );
  }
  if (coupleSession === null)
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  return (
    <CoupleSessionContext key={user.coupleId} value={coupleSession}>
      {/* A dialog about the couple's records closes with the couple. */}
      <DialogProvider>
        <PairedRoot />
      </DialogProvider>
    </CoupleSessionContext>
  );
}

/** Chooses the screens for the session. A change unmounts all screens and sheets of the last one. */
export function SessionRoot(): ReactElement {
  const account = useStore(useServices().session.state, (state) => state.account);
  if (account === null) {
    return (
      <DialogProvider>
        <StackRoot>
          {signInRoutes}
          {publicRoutes}
        </StackRoot>
      </DialogProvider>
    );
  }
  return (
    <AccountContext value={account}>
      <AppLockProvider>
        <DialogProvider>
          <SignedInRoot />
        </DialogProvider>
      </AppLockProvider>
    </AccountContext>
  );
}
