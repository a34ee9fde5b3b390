import { i18n } from '@lingui/core';

import type { Language } from '@/constants/languages';

export function getActiveLanguage(): Language {
  return i18n.locale as Language;
}

/** Returns the active language with the phone's region, such as `es-MX`, for use with Intl. */
export function getFormatLocale(): string {
  return i18n.locales?.[0] ?? i18n.locale;
}
