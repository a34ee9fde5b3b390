/** Reads six-character codes from text as it is typed, pasted or autofilled. */
import { CODE_LENGTH } from '@/constants/limits';

/** A whole code that is pasted after `previousCode` replaces it. Typing past the end is ignored. */
function limitCode(characters: string, previousCode: string): string {
  const isPastedAfter =
    characters.startsWith(previousCode) && characters.length >= previousCode.length + CODE_LENGTH;
  const startIndex = isPastedAfter ? previousCode.length : 0;
  return characters.slice(startIndex, startIndex + CODE_LENGTH);
}

export function parseSignInCode(text: string, previousCode: string): string {
  return limitCode(text.normalize('NFKC').replace(/\D/g, ''), previousCode);
}

/** `text` may be the whole shared message, which ends with a colon and the code. */
export function parseInviteCode(text: string, previousCode: string): string {
  const codeText = text.slice(text.lastIndexOf(':') + 1);
  return limitCode(
    codeText
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, ''),
    previousCode,
  );
}

export function buildInviteMessage(code: string): string {
  return `Join me on Twinleaf, a private space for the two of us. Our code: ${code}`;
}
