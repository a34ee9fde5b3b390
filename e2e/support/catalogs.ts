import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatter } from '@lingui/format-po';

/** Returns a function that translates an English message, with simple placeholders, as the app does. */
export function createTranslator(language: string) {
  const catalogPath = path.resolve(__dirname, `../../constants/locales/${language}.po`);
  const entries = Object.values(formatter().parse(readFileSync(catalogPath, 'utf8')));
  return (source: string, { context, ...values }: Record<string, string> = {}) => {
    const entry = entries.find(
      (item) => item.message === source && (item.context ?? undefined) === context,
    );
    if (!entry) throw new Error(`${language}.po has no message "${source}"`);
    return (entry.translation || source).replace(/\{(\w+)\}/g, (_match, name) => values[name]);
  };
}
