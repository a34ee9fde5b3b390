import { plural, t } from '@lingui/core/macro';
import { type Message, string, type StringSchema } from 'yup';

import { cleanText, countCharacters } from './text';

/** Returns the message to show while `text` is longer than `maxLength`. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  if (excessCount <= 0) return undefined;
  return plural(excessCount, {
    one: `That's # character over the limit of ${maxLength}.`,
    other: `That's # characters over the limit of ${maxLength}.`,
  });
}

/** Accepts empty text. The validated value is cleaned and trimmed. */
export function buildOptionalTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .transform(cleanText)
    .test('max-length', (value, context) => {
      const message = getLengthError(value, maxLength);
      return message === undefined || context.createError({ message });
    });
}

export function buildRequiredTextSchema(
  maxLength: number,
  emptyMessage: Message,
): StringSchema<string> {
  return buildOptionalTextSchema(maxLength).required(emptyMessage);
}

/** Dot-separated parts, none of them empty. Letters of any script are allowed. */
const EMAIL_ADDRESS =
  /^[^\s@.,;:<>()[\]\\"]+(\.[^\s@.,;:<>()[\]\\"]+)*@([\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]+$/u;

export function getInvalidEmailMessage(): string {
  return t`Enter an email address, like you@example.com.`;
}

export const emailSchema = string()
  .trim()
  .lowercase()
  .defined()
  .matches(EMAIL_ADDRESS, getInvalidEmailMessage);
