/** Matches text as people type it: without case, accents, punctuation or emoji variants. */
import deburr from 'lodash/deburr';
import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** UTF-16 offsets, as `String.slice` takes them. */
export interface TextRange {
  start: number;
  end: number;
}

/** A match within this many UTF-16 units is on the first two lines of a list row. */
const EXCERPT_LEAD_LENGTH = 40;

const NON_ASCII_RUNS = /[^\0-\x7F]+/g;
/** Hebrew and Arabic vowel marks and the Arabic elongation, which writers usually omit. */
const OPTIONAL_MARKS = /[\u0591-\u05C7\u0640\u064B-\u065F\u0670]/g;
/** Includes variation selectors, joiners and soft hyphens. */
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHES = /['`´‘’ʻʼ]/g;
const UMLAUTS = /([aou])\u0308/gi;
/** Chinese has no spaces, so a change of script also ends a term. */
const SEARCH_TERMS = /\p{Script=Han}+|[^\s\p{P}\p{Script=Han}]+/gu;

/** `deburr` removes accents, and spells Latin letters such as ł, ø and ß in ASCII. */
function foldNonAsciiText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(/ς/g, 'σ')
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '');
}

function foldText(text: string): string {
  return text.replace(APOSTROPHES, '').replace(NON_ASCII_RUNS, foldNonAsciiText).toLowerCase();
}

/** Without its hyphen, `e-mail` is found by both `email` and `e mail`. */
function foldSearchedText(text: string): string {
  return foldText(text).replace(/[-‐]/g, '');
}

/** German without umlaut keys writes `München` as `Muenchen`. */
function expandUmlauts(text: string): string {
  return /[äöü\u0308]/i.test(text) ? text.normalize('NFD').replace(UMLAUTS, '$1e') : text;
}

/** A query of punctuation alone, such as `:)`, is searched as it is. */
function parseSearchTerms(query: string): string[] {
  return foldText(query).match(SEARCH_TERMS) ?? foldSearchedText(query).match(/\S+/g) ?? [];
}

/** Returns the input of a search matcher. It costs far more than matching, so cache the result. */
export function normalizeForSearch(text: string): string {
  const spellings = new Set([text, expandUmlauts(text)]);
  return Array.from(spellings, foldSearchedText).join('\n');
}

/** Returns a predicate that tests normalized text for every term of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const terms = parseSearchTerms(query);
  return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}

const foldGrapheme = memoize(foldSearchedText);
const foldExpandedGrapheme = memoize((grapheme: string) =>
  foldSearchedText(expandUmlauts(grapheme)),
);

function findTermRanges(
  text: string,
  terms: string[],
  foldSegment: (grapheme: string) => string,
): TextRange[] {
  let foldedText = '';
  // The range in `text` of each UTF-16 unit of `foldedText`.
  const sourceRanges: TextRange[] = [];
  for (const { segment, index } of graphemeSegments(text)) {
    foldedText += foldSegment(segment);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({ start: index, end: index + segment.length });
    }
  }
  const matches = terms.flatMap((term) =>
    Array.from(foldedText.matchAll(new RegExp(escapeRegExp(term), 'g'))),
  );
  return matches.flatMap((match) => {
    const firstRange = sourceRanges[match.index];
    const lastRange = sourceRanges[match.index + match[0].length - 1];
    return firstRange && lastRange ? { start: firstRange.start, end: lastRange.end } : [];
  });
}

/**
 * Returns the parts of `text` that match any term of `query`, in order and without overlaps.
 * It folds one grapheme at a time, so call it only for the results on screen.
 */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];
  const ranges = [
    ...findTermRanges(text, terms, foldGrapheme),
    ...(expandUmlauts(text) === text ? [] : findTermRanges(text, terms, foldExpandedGrapheme)),
  ].sort((first, second) => first.start - second.start);

  const mergedRanges: TextRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (!previousRange || previousRange.end < range.start) mergedRanges.push(range);
    else previousRange.end = Math.max(previousRange.end, range.end);
  }
  return mergedRanges;
}

/** Cuts the start of `text`, at a word if it has one, so that its first match is near the start. */
export function getMatchExcerpt(text: string, query: string): string {
  const matchIndex = findMatchRanges(text, query)[0]?.start ?? 0;
  if (matchIndex <= EXCERPT_LEAD_LENGTH) return text;
  const lead = text.slice(matchIndex - EXCERPT_LEAD_LENGTH / 2, matchIndex).replace(/^\S*\s*/, '');
  return `…${lead}${text.slice(matchIndex)}`;
}
