const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_DIRECTORIES = ['./dev', './testing', './e2e', './benchmarks'];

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
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictLayer(['./index.ts', './app'], []),
            restrictLayer(['./components', './hooks'], ['./app']),
            restrictLayer(['./services', './widgets'], ['./app', './components', './hooks']),
            restrictLayer(
              ['./utils', './constants'],
              ['./app', './components', './hooks', './services'],
            ),
          ],
        },
      ],
    },
  },
]);
