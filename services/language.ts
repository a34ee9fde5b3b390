/* eslint-disable @typescript-eslint/no-require-imports -- Metro runs a module at its first require. */
import { i18n, type Messages } from '@lingui/core';
import { getLocales } from 'expo-localization';

import { type Language, LANGUAGES, SOURCE_LANGUAGE } from '@/constants/languages';

export type LanguagePreference = Language | 'system';

/** Each loader registers the language's plural rules and returns its messages. */
const CATALOG_LOADERS: Record<Language, () => Messages> = {
  en: () => {
    require('@formatjs/intl-pluralrules/locale-data/en.js');
    return require('../constants/locales/en.po').messages;
  },
  es: () => {
    require('@formatjs/intl-pluralrules/locale-data/es.js');
    return require('../constants/locales/es.po').messages;
  },
  de: () => {
    require('@formatjs/intl-pluralrules/locale-data/de.js');
    return require('../constants/locales/de.po').messages;
  },
  'zh-Hans': () => {
    require('@formatjs/intl-pluralrules/locale-data/zh.js');
    return require('../constants/locales/zh-Hans.po').messages;
  },
};

/** Returns the first of the phone's preferred languages that the app has, in any script. */
export function getPhoneLanguage(): Language {
  const [language = SOURCE_LANGUAGE] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((tag) => tag.split('-')[0] === languageCode),
  );
  return language;
}

/** Call this before any message is formatted. */
export function activateLanguage(preference: LanguagePreference): void {
  const language = preference === 'system' ? getPhoneLanguage() : preference;
  const [{ regionCode }] = getLocales();
  i18n.loadAndActivate({
    locale: language,
    locales: [regionCode ? `${language}-${regionCode}` : language],
    messages: CATALOG_LOADERS[language](),
  });
}
