import { i18n } from '@lingui/core';
import { getLocales } from 'expo-localization';

import { formatDate, formatTimeZone } from '@/utils/date-format';
import { getDisplayNames } from '@/utils/display-names';

import { activateLanguage, getPhoneLanguage } from './language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setPhoneLocales(...tags: string[]) {
  const locales = tags.map((tag) => new Intl.Locale(tag));
  getLocales.mockReturnValue(
    locales.map(({ language, region }) => ({ languageCode: language, regionCode: region ?? null })),
  );
}

test.each([
  [['es-MX'], 'es'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hant-TW'], 'zh-Hans'],
  [['fr-CH', 'de-CH', 'en-GB'], 'de'],
  [['fr-FR'], 'en'],
])('a phone that prefers %j gets %s', (tags, expected) => {
  setPhoneLocales(...tags);

  expect(getPhoneLanguage()).toBe(expected);
});

test.each([
  ['system', 'es-MX', '10 de enero de 2027'],
  ['system', 'zh-CN', '2027年1月10日'],
  ['system', 'de', '10. Januar 2027'],
  ['system', 'pt-BR', 'January 10, 2027'],
  ['en', 'cy-GB', '10 January 2027'],
  ['de', 'en-US', '10. Januar 2027'],
])('the preference %s on a phone in %s writes %j', (preference, tag, expected) => {
  setPhoneLocales(tag);

  activateLanguage(preference);

  expect(formatDate('2027-01-10')).toBe(expected);
});

test.each([
  ['es-MX', '12,345.5'],
  ['es-ES', '12.345,5'],
])('numbers follow the region of %s', (tag, expected) => {
  setPhoneLocales(tag);

  activateLanguage('system');

  expect(i18n.number(12345.5)).toBe(expected);
});

test('currency names follow the language', () => {
  setPhoneLocales('zh-CN');

  activateLanguage('system');

  expect(getDisplayNames().currencies.EUR).toBe('欧元');
});

test("a time zone's city follows the language", () => {
  setPhoneLocales('de-AT');

  activateLanguage('system');

  expect(formatTimeZone('Europe/Vienna')).toBe('Wien');
});
