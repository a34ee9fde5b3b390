/** Reads six-character codes from text as it is typed, pasted or autofilled. */
import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';

import { CODE_LENGTH } from '@/constants/limits';

import { convertDigitsToAscii } from './text';

/** Six digits, whole or in two groups, that are not part of a longer number. */
const SIGN_IN_CODE = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/;
/**
 * Six characters of the server's invite alphabet, which leaves out 0, 1, I, L and O. The lookahead
 * also finds candidates that overlap, as in `use K7M 4QX`.
 */
const INVITE_CODES = /\b(?=([2-9A-HJKMNP-Z]{3}[ -]?[2-9A-HJKMNP-Z]{3})\b)/gi;
/** The end of text that introduces a code, in each of the app's languages. */
const CODE_LABEL = /(:|code|código|码)\W*(is|es|ist|lautet)?\W*$/i;

/** Returns what was typed or pasted into `previousCode`, or all of `text` if it replaced it. */
function findInsertedText(text: string, previousCode: string): string {
  for (let caretIndex = previousCode.length; caretIndex >= 0; caretIndex -= 1) {
    const suffix = previousCode.slice(caretIndex);
    if (text.startsWith(previousCode.slice(0, caretIndex)) && text.endsWith(suffix)) {
      return text.slice(caretIndex, text.length - suffix.length);
    }
  }
  return text;
}

/** A pasted code, or message with a code, replaces `previousCode`. Typing past the end is ignored. */
export function parseSignInCode(text: string, previousCode: string): string {
  const asciiText = convertDigitsToAscii(text);
  const pastedCode = SIGN_IN_CODE.exec(findInsertedText(asciiText, previousCode))?.[1];
  return (pastedCode ?? asciiText).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Words such as "thanks" and "see the" also fit the alphabet, so the likeliest candidate wins. */
function findInviteCode(text: string): string | undefined {
  const candidates = Array.from(text.matchAll(INVITE_CODES), ({ 1: code = '', index }) => ({
    code,
    hasDigit: /\d/.test(code),
    hasLabel: CODE_LABEL.test(text.slice(0, index)),
    isUpperCase: code === code.toUpperCase(),
    isOneWord: !code.includes(' '),
  }));
  const [likeliest] = sortBy(candidates, [
    ({ hasDigit }) => !hasDigit,
    ({ isOneWord, isUpperCase }) => !isOneWord && !isUpperCase,
    ({ hasLabel }) => !hasLabel,
    ({ isUpperCase }) => !isUpperCase,
  ]);
  return likeliest?.code;
}

/** A pasted code, or message with a code, replaces `previousCode`. Typing past the end is ignored. */
export function parseInviteCode(text: string, previousCode: string): string {
  const asciiText = convertDigitsToAscii(text.normalize('NFKC'));
  const pastedCode = findInviteCode(findInsertedText(asciiText, previousCode));
  return (pastedCode ?? asciiText)
    .replace(/[^\da-z]/gi, '')
    .toUpperCase()
    .slice(0, CODE_LENGTH);
}

export function buildInviteMessage(code: string): string {
  return t`Join me on Twinleaf, a private space for the two of us. Our code: ${code}`;
}
