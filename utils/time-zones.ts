import { rawTimeZones } from '@vvo/tzdb';

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** An older phone may know a zone only by a former name, such as Europe/Kiev for Europe/Kyiv. */
export function findSupportedTimeZone(timeZone: string): string | undefined {
  const aliases = rawTimeZones.find(({ group }) => group.includes(timeZone))?.group ?? [];
  return [timeZone, ...aliases].find(isSupportedTimeZone);
}
