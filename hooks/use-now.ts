import { useStore } from 'zustand';

import { getLocalDate } from '@/utils/dates';

import { useUser } from './use-account';
import { useServices } from './use-services';

/** Re-renders every minute and on foreground. */
export function useNow(): Date {
  return useStore(useServices().device, (device) => device.now);
}

/** Returns the date in the profile's time zone, and re-renders only when it changes. */
export function useToday(): string {
  const { timeZone } = useUser();
  return useStore(useServices().device, (device) => getLocalDate(device.now, timeZone));
}
