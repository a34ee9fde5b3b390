import {
  createSearchMatcher,
  findMatchRanges,
  getMatchExcerpt,
  normalizeForSearch,
} from './search';

function isFound(query: string, text: string) {
  return createSearchMatcher(query)(normalizeForSearch(text));
}

function listMatchedParts(query: string, text: string) {
  return findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

describe.each([
  ['lodz', 'A week in Łódź', ['Łódź']],
  ['tromso', 'Tromsø at night', ['Tromsø']],
  ['strasse', 'Unsere Straße', ['Straße']],
  ['STRAẞE', 'Bahnhofstrasse', ['strasse']],
  ['munchen', 'Grüße aus München', ['München']],
  ['muenchen', 'Grüße aus München', ['München']],
  ['muenchen', 'Mu\u0308nchen', ['Mu\u0308nchen']],
  ['¿cumpleanos?', '¡Feliz cumpleaños!', ['cumpleaños']],
  ['canción', 'Nuestra cancion', ['cancion']],
  ['diyarbakir istanbul', 'İstanbul, Diyarbakır', ['İstanbul', 'Diyarbakır']],
  ['da nang', 'Đà Nẵng', ['Đà', 'Nẵng']],
  ['ΟΔΟΣ', 'η οδός μας', ['οδός']],
  ['елка', 'Наша Ёлка', ['Ёлка']],
  ['שלום', 'שָׁלוֹם', ['שָׁלוֹם']],
  ['احبك', 'أُحِبُّكَ', ['أُحِبُّكَ']],
  ['旅行', '我们的第一次旅行。', ['旅行']],
  ['“火锅”，成都', '在成都吃火锅', ['成都', '火锅']],
  ['去ＬＩＳＢＯＮ', '我们去 Lisbon 吧', ['去', 'Lisbon']],
  ['"our song"', 'They played “our song”', ['our', 'song']],
  ['lisbon,', 'Lisbon in May', ['Lisbon']],
  ['didnt', "I didn't know", ["didn't"]],
  ['didn´t', 'I didn’t know', ['didn’t']],
  ['email', 'Your first e-mail', ['e-mail']],
  ['ice-cream', 'Ice cream', ['Ice', 'cream']],
  ['❤\uFE0F', '🇧🇷 I ❤ you', ['❤']],
  ['❤', 'I ❤\uFE0F you', ['❤\uFE0F']],
  [':)', 'Soon :)', [':)']],
  ['tea team', 'Tea for the team', ['Tea', 'team']],
])('the query %j in %j', (query, text, expectedParts) => {
  test('is found', () => {
    expect(isFound(query, text)).toBe(true);
  });

  test('reports the parts that matched', () => {
    expect(listMatchedParts(query, text)).toEqual(expectedParts);
  });
});

test.each([
  ['lisbon porto', 'Lisbon in May'],
  ['due', 'During the summer'],
  ['妈', '骑马'],
  ['❤\uFE0F', 'I ☀\uFE0F you'],
  [':)', 'Soon'],
])('the query %j does not find %j', (query, text) => {
  expect(isFound(query, text)).toBe(false);
});

test('an empty query finds everything and marks nothing', () => {
  expect(isFound(' ', 'Lisbon')).toBe(true);
  expect(listMatchedParts(' ', 'Lisbon')).toEqual([]);
});

test.each([
  ['The red kite', 'The red kite'],
  ['No match at all', 'No match at all'],
  [`${'We walked on. '.repeat(9)}Then the red kite rose`, '…on. Then the red kite rose'],
  [`${'😀'.repeat(30)}kite`, '…kite'],
])('the excerpt of "%s" for "kite" is "%s"', (text, expectedExcerpt) => {
  expect(getMatchExcerpt(text, 'kite')).toBe(expectedExcerpt);
});
