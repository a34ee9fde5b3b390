/** Matches a code point that continues the preceding character, such as an accent or a skin tone. */
const CONTINUATION = /[\p{Mark}\u200D\u{1F3FB}-\u{1F3FF}]/u;
const ZERO_WIDTH_JOINER = '\u200D';

/** Returns the length of the first part: up to a space, or else up to the end of a character. */
function findSplitIndex(codePoints: string[], maxLength: number): number {
  if (codePoints.length <= maxLength) return codePoints.length;
  const candidates = codePoints.slice(0, maxLength + 1);
  const spaceIndex = candidates.findLastIndex((codePoint) => /\s/.test(codePoint));
  if (spaceIndex > 0) return spaceIndex;
  const boundaryIndex = candidates.findLastIndex(
    (codePoint, index) =>
      !CONTINUATION.test(codePoint) && candidates[index - 1] !== ZERO_WIDTH_JOINER,
  );
  return boundaryIndex > 0 ? boundaryIndex : maxLength;
}

/** Splits `text` into parts of at most `maxLength` code points, dropping only the space between. */
export function splitText(text: string, maxLength: number): string[] {
  const parts = [];
  let codePoints = Array.from(text.trim());
  while (codePoints.length > 0) {
    const splitIndex = findSplitIndex(codePoints, maxLength);
    parts.push(codePoints.slice(0, splitIndex).join('').trim());
    codePoints = Array.from(codePoints.slice(splitIndex).join('').trim());
  }
  return parts;
}
