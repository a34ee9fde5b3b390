/** Reads six-character codes from text as it is typed, pasted or autofilled. */
import { t } from '@lingui/core/macro';

import { CODE_LENGTH } from '@/constants/limits';

import { convertDigitsToAscii } from './text';

/** The server's invite alphabet, which leaves out 0, 1, I, L and O. */
const INVITE_CODE = /^[2-9A-HJKMNP-Z]{6}$/i;
/** A word such as "thanks" also fits the invite alphabet. */
const ORDINARY_WORD = /^[A-Z]?[a-z]+$/;

/** A whole code that is pasted after `previousCode` replaces it. Typing past the end is ignored. */
function limitCode(characters: string, previousCode: string): string {
  const isPastedAfter =
    characters.startsWith(previousCode) && characters.length >= previousCode.length + CODE_LENGTH;
  const startIndex = isPastedAfter ? previousCode.length : 0;
  return characters.slice(startIndex, startIndex + CODE_LENGTH);
}

export function parseSignInCode(text: string, previousCode: string): string {
  return limitCode(convertDigitsToAscii(text).replace(/\D/g, ''), previousCode);
}

/** `text` may be a whole message that contains the code. */
export function parseInviteCode(text: string, previousCode: string): string {
  const words = convertDigitsToAscii(text.normalize('NFKC')).split(/[^0-9A-Za-z]+/);
  const code = words.findLast((word) => INVITE_CODE.test(word) && !ORDINARY_WORD.test(word));
  return limitCode((code ?? words.join('')).toUpperCase(), previousCode);
}

export function buildInviteMessage(code: string): string {
  return t`Join me on Twinleaf, a private space for the two of us. Our code: ${code}`;
}
