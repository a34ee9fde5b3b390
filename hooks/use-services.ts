import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/services/app-services';
import type { PlatformAdapters } from '@/services/platform/adapters';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useAdapters(): PlatformAdapters {
  return useServices().adapters;
}

/** Returns the active language with the phone's region, and re-renders when either changes. */
export function useFormatLocale(): string {
  return useStore(useServices().formatLocale);
}

export function useIsOnline(): boolean {
  return useStore(useServices().device, (device) => device.isOnline);
}
