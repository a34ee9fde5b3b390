/* eslint-disable lingui/no-unlocalized-strings -- Each language is named in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  'zh-Hans': '简体中文',
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const SOURCE_LANGUAGE: Language = 'en';
