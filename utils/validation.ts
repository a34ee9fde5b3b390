import { string, type StringSchema } from 'yup';

import { cleanText, countCharacters, formatCount } from './text';

/** Accepts empty text. The validated value is cleaned and trimmed. */
export function buildOptionalTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .transform(cleanText)
    .test('max-length', (value, context) => {
      const excessCount = countCharacters(value) - maxLength;
      const message = `That's ${formatCount(excessCount, 'character')} over the limit of ${maxLength}.`;
      return excessCount <= 0 || context.createError({ message });
    });
}

export function buildRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): StringSchema<string> {
  return buildOptionalTextSchema(maxLength).required(emptyMessage);
}

export const emailSchema = string()
  .trim()
  .lowercase()
  .defined()
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address, like you@example.com.');
