const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');

const DEVELOPMENT_DIRECTORIES = ['./dev', './testing', './e2e', './benchmarks'];

const HTTP_MESSAGE = "Send the request from the resource's module in hooks/.";

/** Matches the names of props and properties that hold text for users, such as `confirmLabel`. */
const TEXT_PROPERTY_PATTERN =
  '/^(aria-)?(label|title|subtitle|message|text|hint|placeholder|description)$|(Label|Title|Message|Text|Hint)$/';
/** Matches a string that has a letter, except for a hex colour. */
const WORD_PATTERN = '/^[^#]*[A-Za-z]/';
const WORD_LITERAL = `Literal[value=${WORD_PATTERN}]`;

/** What Node and Chromium have and Hermes lacks, so that only a phone would fail. */
const HERMES_RESTRICTIONS = [
  { property: 'toSorted' },
  { property: 'toArray', allowObjects: ['Children'] },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  {
    object: 'Intl',
    allowProperties: [
      'Collator',
      'DateTimeFormat',
      'NumberFormat',
      'getCanonicalLocales',
      // From utils/intl-polyfills.ts.
      'Locale',
      'PluralRules',
    ],
  },
].map((restriction) => ({ ...restriction, message: 'Hermes lacks this, and it has no polyfill.' }));

/** Forbids imports from `higherLayers`, and from development code, in `target`. */
function restrictLayer(target, higherLayers) {
  return { target, from: [...higherLayers, ...DEVELOPMENT_DIRECTORIES] };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server', 'services/api/generated-types.ts'] },
  expoConfig,
  {
    rules: {
      // styled-components and moment document their default exports as the way to import them.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React Native text is not HTML.
      'react/no-unescaped-entities': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'testing/**', 'e2e/**', 'benchmarks/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictLayer(['./index.ts', './app'], []),
            restrictLayer('./components', ['./app']),
            restrictLayer('./hooks', ['./app', './components']),
            restrictLayer('./services', ['./app', './components', './hooks']),
            restrictLayer('./widgets', ['./app', './components', './hooks', './services']),
            restrictLayer(
              ['./utils', './constants'],
              ['./app', './components', './hooks', './services', './widgets'],
            ),
            {
              target: './app/navigation/stack.ts',
              from: './app',
              message: 'Screens import the route types, so the route types import no screens.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
          name,
          message: HTTP_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTIONS,
        { property: 'api', message: HTTP_MESSAGE },
      ],
      'no-restricted-imports': ['error', { name: '@/services/api/client', message: HTTP_MESSAGE }],
    },
  },
  {
    files: ['{app,components,constants,hooks,services,utils,widgets}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { lingui },
    rules: {
      'lingui/no-expression-in-message': 'error',
      'lingui/no-single-tag-to-translate': 'error',
      'lingui/no-single-variables-to-translate': 'error',
      'lingui/no-trans-inside-trans': 'error',
      'lingui/t-call-in-function': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          ignore: [
            // Identifiers, paths and colours: no initial capital and no space.
            '^[^A-Z\\s]\\S*$',
            // Codes such as GET, UTC, OPEN_APP and YYYY-MM-DD.
            '^[A-Z][A-Z _-]{2,}$',
            '^HH:mm$',
            '^Twinleaf$',
            // Font names.
            '^[A-Z][a-z]+_\\d',
          ],
          // Route names, SVG paths and colour names.
          ignoreNames: [
            'name',
            'route',
            'screen',
            'initialRouteName',
            'schemaName',
            'd',
            '$background',
          ],
          ignoreFunctions: [
            // Route names.
            '*.navigate',
            'navigation.*',
            // An exception's message is for developers.
            '[A-Z]*Error',
            'Error',
            'console.*',
            // Machine-readable input.
            'RegExp',
            'Date.parse',
          ],
        },
      ],
      // The rule above takes a lowercase word for an identifier. In these positions it is text.
      'no-restricted-syntax': [
        'error',
        ...[
          `JSXText[value=${WORD_PATTERN}]`,
          `JSXElement > JSXExpressionContainer > ${WORD_LITERAL}`,
          `JSXElement > JSXExpressionContainer > ConditionalExpression > ${WORD_LITERAL}`,
          `JSXAttribute[name.name=${TEXT_PROPERTY_PATTERN}] > ${WORD_LITERAL}`,
          `JSXAttribute[name.name=${TEXT_PROPERTY_PATTERN}] > * > ${WORD_LITERAL}`,
          `JSXAttribute[name.name=${TEXT_PROPERTY_PATTERN}] > * > ConditionalExpression > ${WORD_LITERAL}`,
          `:not(CallExpression[callee.name=/^(t|msg)$/]) > ObjectExpression > Property[key.name=${TEXT_PROPERTY_PATTERN}] > ${WORD_LITERAL}`,
        ].map((selector) => ({ selector, message: 'Wrap text that users see in t`` or msg``.' })),
      ],
    },
  },
]);
