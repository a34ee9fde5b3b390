import { parseLinkText } from './link-text';

test.each([
  ['https://www.Example.com/d/1?size=m', 'example.com'],
  ['shop.example.co.uk:8443/lamp', 'shop.example.co.uk'],
  ['http://example.com#top', 'example.com'],
])('the site name of %s is %s', (text, expectedName) => {
  expect(parseLinkText(text).siteName).toBe(expectedName);
});

test.each([
  ['https://example.com/1', ''],
  ['(https://example.com/1).', ''],
  ['Size M: https://example.com/1', 'Size M'],
  ['The green example.com/1 please', 'The green please'],
  ['https://example.com/1 or https://example.org/2', 'or https://example.org/2'],
])('the other text of %j is %j', (text, expectedText) => {
  expect(parseLinkText(text).otherText).toBe(expectedText);
});

test('text without an address is not a link', () => {
  expect(parseLinkText('the corner shop')).toBeUndefined();
});
