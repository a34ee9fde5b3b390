import { createContext, useContext } from 'react';

import type { AppLockController } from '@/services/session/app-lock-controller';

export const AppLockContext = createContext<AppLockController | null>(null);

export function useAppLock(): AppLockController {
  const controller = useContext(AppLockContext);
  if (!controller) throw new Error('useAppLock requires an AppLockProvider');
  return controller;
}
