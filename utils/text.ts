import memoize from 'lodash/memoize';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** U+2800 is the empty Braille cell. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * Removes what the server cannot store (U+0000 and lone surrogates), then trims. Text without a
 * visible character becomes empty.
 */
export function cleanText(text: string): string {
  const storableText = text.replace(/[\0\uD800-\uDFFF]/gu, '');
  return VISIBLE_CHARACTER.test(storableText) ? storableText.trim() : '';
}

/** Returns the first visible grapheme of `name`, in upper case. */
export const getInitial = memoize((name: string): string | undefined => {
  const graphemes = Array.from(splitGraphemes(name.toUpperCase()));
  return graphemes.find((grapheme) => VISIBLE_CHARACTER.test(grapheme));
});

/** Returns the length that limits apply to: code points, not UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(cleanText(text)).length;
}

/** Unicode encodes the digits of each script in one run from 0 to 9. */
export function convertDigitsToAscii(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
    return String(offset % 10);
  });
}
