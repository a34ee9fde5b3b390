const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'de', 'zh-Hans'],
  fallbackLocales: { default: 'en' },
  catalogs: [
    {
      path: '<rootDir>/constants/locales/{locale}',
      include: ['app', 'components', 'constants', 'hooks', 'services', 'utils', 'widgets'].map(
        (directory) => `<rootDir>/${directory}`,
      ),
      exclude: ['**/*.test.*', '**/*.d.ts'],
    },
  ],
  // Line numbers would change the catalogues with every edit of a source file.
  format: formatter({ lineNumbers: false }),
};
