import { useStore } from 'zustand';

import { getLocalDate } from '@/utils/dates';
import { memoizeWeakly } from '@/utils/memoize-weakly';

import { useUser } from './use-account';
import { useServices } from './use-services';

/** Intl is slow on Hermes, and most rows ask for today's date on every render. */
const getSharedDate = memoizeWeakly((now: Date, timeZone: string) => getLocalDate(now, timeZone));

/** Re-renders every minute and on foreground. */
export function useNow(): Date {
  return useStore(useServices().device, (device) => device.now);
}

/** Returns the date in the profile's time zone, and re-renders only when it changes. */
export function useToday(): string {
  const { timeZone } = useUser();
  return useStore(useServices().device, (device) => getSharedDate(device.now, timeZone));
}
