import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { LanguageBoundary } from '@/components/language-boundary';
import { FlexColumn } from '@/components/layout';
import { AppLockContext } from '@/hooks/use-app-lock';
import { useServices } from '@/hooks/use-services';
import { AppLockController } from '@/services/session/app-lock-controller';

import { LockScreen } from './lock-screen';

/** Draws the lock screen above `children`, which includes their sheets and dialogs. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactElement {
  const { adapters, preferences } = useServices();
  const isEnabled = useStore(preferences.state, (state) => state.isAppLockEnabled);
  const [controller] = useState(() => new AppLockController(adapters, preferences));
  const { status } = useStore(controller.state);
  const isUnlocked = status === 'unlocked';
  // The screens mount at the first unlock and then stay mounted, which keeps typed text.
  const [hasUnlocked, setHasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !hasUnlocked) setHasUnlocked(true);

  useEffect(() => controller.startMonitoring(), [controller]);

  useEffect(() => {
    if (!isEnabled) return;
    void adapters.appLock.setTaskSwitcherCover(true);
    // Android rejects the call if the activity, and with it the cover, is already destroyed.
    return () => void adapters.appLock.setTaskSwitcherCover(false).catch(() => undefined);
  }, [adapters, isEnabled]);

  return (
    <AppLockContext value={controller}>
      <FlexColumn $gap="none" collapsable={false} aria-hidden={!isUnlocked}>
        {hasUnlocked && children}
      </FlexColumn>
      {!isUnlocked && (
        <LanguageBoundary>
          <LockScreen isLocked={status === 'locked'} />
        </LanguageBoundary>
      )}
    </AppLockContext>
  );
}
