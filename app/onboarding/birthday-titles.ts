/* eslint-disable lingui/no-unlocalized-strings -- These are compared with stored titles, and never shown. */
import type { Language } from '@/constants/languages';

/**
 * Returns the title that the app suggests for a birthday in each language, because the partner's
 * app can use another one. Only the active catalogue is loaded, so a test compares these with all.
 */
export function buildBirthdayTitles(displayName: string): Record<Language, string> {
  return {
    en: `${displayName}'s birthday`,
    es: `Cumpleaños de ${displayName}`,
    de: `Geburtstag von ${displayName}`,
    'zh-Hans': `${displayName}的生日`,
  };
}
