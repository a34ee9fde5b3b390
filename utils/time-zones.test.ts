import { findSupportedTimeZone, isSupportedTimeZone } from './time-zones';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Europe/Lisbon', true],
  ['Europe/Atlantis', false],
])('support for %s is %s', (timeZone, expected) => {
  expect(isSupportedTimeZone(timeZone)).toBe(expected);
});

test('a renamed zone resolves to the name that the phone knows', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_locale, { timeZone }) => {
    if (timeZone !== 'Europe/Kiev') throw new RangeError(`timeZone=${timeZone} is unknown`);
  });

  expect(findSupportedTimeZone('Europe/Kyiv')).toBe('Europe/Kiev');
});
