/** Removes what the server cannot store (U+0000 and lone surrogates), then trims. */
export function cleanText(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '').trim();
}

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

/** Folds case, accents and curly apostrophes, so that search matches text as people type it. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Returns a predicate that tests normalized text for every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
