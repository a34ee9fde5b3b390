import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@/constants/languages';

import { buildBirthdayTitles } from './birthday-titles';

test.each(LANGUAGES)('the birthday title in %s is that of its catalogue', (language) => {
  const catalog = readFileSync(`${__dirname}/../../constants/locales/${language}.po`, 'utf8');

  const [, expectedTitle] = /^msgid "\{partnerName\}'s birthday"\nmsgstr "(.+)"$/m.exec(catalog);

  expect(buildBirthdayTitles('{partnerName}')[language]).toBe(expectedTitle);
});
