import fc from 'fast-check';

import { splitText } from './split-text';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const textArbitrary = fc.string({
  unit: fc.constantFrom('a', ' ', '\n', '😀', '\u0301', '\u200D'),
  size: 'medium',
});

test('text at the limit stays in one part', () => {
  expect(splitText('😀😀 😀😀', 5)).toEqual(['😀😀 😀😀']);
});

test('longer text is split between words', () => {
  expect(splitText('one two three', 9)).toEqual(['one two', 'three']);
});

test('text without spaces is not split inside a joined emoji', () => {
  expect(splitText('愛愛👩‍❤️‍👩', 6)).toEqual(['愛愛', '👩‍❤️‍👩']);
});

test('the parts hold every character other than white space', () => {
  const property = fc.property(textArbitrary, (text) => {
    expect(splitText(text, 7).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no part is empty or longer than maxLength', () => {
  const property = fc.property(textArbitrary, (text) => {
    const lengths = splitText(text, 7).map((part) => Array.from(part).length);
    expect(lengths.filter((length) => length === 0 || length > 7)).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
