import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Fits `text` into `maxLength` code points with an ellipsis, after a whole word where one is near. */
export function truncateText(text: string, maxLength: number): string {
  if (Array.from(text).length <= maxLength) return text;
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (Array.from(prefix + grapheme).length >= maxLength) break;
    prefix += grapheme;
  }
  const wordEndIndex = text.lastIndexOf(' ', prefix.length);
  return `${wordEndIndex > prefix.length / 2 ? prefix.slice(0, wordEndIndex) : prefix}…`;
}
