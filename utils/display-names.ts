import type { Language } from '@/constants/languages';

import { getActiveLanguage } from './active-language';

interface DisplayNames {
  /** By ISO 4217 code. */
  currencies: Record<string, string>;
  /** By ISO 3166 code. */
  countries: Record<string, string>;
  /** By IANA time zone. A city that is spelled as in its zone's id is omitted. */
  cities: Record<string, string>;
}

const LOADERS: Record<Language, () => DisplayNames> = {
  en: () => require('@/constants/display-names/en.json'),
  es: () => require('@/constants/display-names/es.json'),
  de: () => require('@/constants/display-names/de.json'),
  'zh-Hans': () => require('@/constants/display-names/zh-Hans.json'),
};

/** The names come from Unicode CLDR. They are bundled because Hermes has no Intl.DisplayNames. */
export function getDisplayNames(): DisplayNames {
  return LOADERS[getActiveLanguage()]();
}
