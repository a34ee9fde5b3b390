/** Checks the app's translations. Run `npm run generate:messages` first. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { createCompiledCatalog } from '@lingui/cli/api';

import linguiConfig from '../lingui.config.js';

const { format, locales, sourceLocale } = linguiConfig;

function readCatalog(locale) {
  const url = new URL(`../constants/locales/${locale}.po`, import.meta.url);
  const entries = Object.entries(format.parse(readFileSync(url, 'utf8')));
  const textsById = Object.fromEntries(entries.map(([id, { translation }]) => [id, translation]));
  const { source, errors } = createCompiledCatalog(locale, textsById, { namespace: 'json' });
  return { textsById, tokensById: JSON.parse(source).messages, errors };
}

/** A token is text, or an argument: `[name, type, tokens by case]`. */
function listArguments(tokens) {
  return tokens.filter(Array.isArray).flatMap(([name, type, options]) => {
    const cases = typeof options === 'object' ? options : {};
    const nestedArguments = Object.values(cases).filter(Array.isArray).flatMap(listArguments);
    return [{ name, type, cases }, ...nestedArguments];
  });
}

/** Returns the argument names, and `name#` for a plural whose `other` case prints its number. */
function listPlaceholders(tokens) {
  const placeholders = listArguments(tokens).flatMap(({ name, cases }) =>
    cases.other?.includes('#') ? [name, `${name}#`] : [name],
  );
  return [...new Set(placeholders)].sort().join();
}

const sourceCatalog = readCatalog(sourceLocale);
const sourceIds = Object.keys(sourceCatalog.textsById);

function assertNoMessages(ids) {
  assert.deepEqual(
    ids.map((id) => sourceCatalog.textsById[id] ?? id),
    [],
  );
}

for (const locale of locales.filter((locale) => locale !== sourceLocale)) {
  describe(`${locale}.po`, () => {
    const { textsById, tokensById, errors } = readCatalog(locale);
    const compiledIds = sourceIds.filter((id) => textsById[id] && tokensById[id]);

    test('translates every message', () => {
      assertNoMessages(sourceIds.filter((id) => !textsById[id]));
    });

    test('has no stale message', () => {
      assertNoMessages(Object.keys(textsById).filter((id) => !sourceIds.includes(id)));
    });

    test('has valid ICU syntax', () => assertNoMessages(errors.map(({ id }) => id)));

    test("keeps each message's placeholders", () => {
      assertNoMessages(
        compiledIds.filter(
          (id) =>
            listPlaceholders(tokensById[id]) !== listPlaceholders(sourceCatalog.tokensById[id]),
        ),
      );
    });

    test('gives every plural an `other` case', () => {
      assertNoMessages(
        compiledIds.filter((id) =>
          listArguments(tokensById[id]).some(
            ({ type, cases }) => type === 'plural' && !cases.other,
          ),
        ),
      );
    });
  });
}
