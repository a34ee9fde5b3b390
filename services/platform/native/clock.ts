import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

export const systemClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
};
