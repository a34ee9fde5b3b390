import { type Collection, getDefinition, type Singleton } from '@/services/sync/collections';

import { type Fields, listTextFields, listTextItems } from './outbox-entry';

const SENTENCE_PATTERN = /\S.*?(?:[.!?]+(?=\s)|[。！？]+|$)/gm;

/** Returns `text` without the sentences that it has kept from `originalText`. */
function removeOriginalSentences(text: string, originalText: string): string {
  let ownText = text;
  for (const sentence of originalText.match(SENTENCE_PATTERN) ?? []) {
    const index = ownText.indexOf(sentence);
    if (index === -1) continue;
    ownText = ownText.slice(0, index) + ownText.slice(index + sentence.length).trimStart();
  }
  return ownText.trim();
}

/** Returns what the user wrote in `fields`. The rest of a shared record can be the partner's. */
export function getOwnText(
  target: Collection | Singleton,
  fields: Fields,
  originalFields: Fields = {},
): string {
  const { isEditableByBoth } = getDefinition(target);
  return listTextFields({ target, fields })
    .map(([name, text]) => {
      const originalText = originalFields[name];
      // The digits of an earlier amount can be part of a later one.
      const hasOriginalWords = typeof originalText === 'string' && /\p{L}/u.test(originalText);
      return isEditableByBoth && hasOriginalWords
        ? removeOriginalSentences(text, originalText)
        : text;
    })
    .concat(listTextItems({ target, fields }))
    .filter((text) => text !== '')
    .join('\n');
}
