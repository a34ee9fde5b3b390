const JEST_OPTIONS = {
  // Metro selects this profile for phones. The default one compiles more syntax, which is slower.
  unstable_transformProfile: 'hermes-stable',
  // Reanimated is mocked, so no function runs as a worklet.
  reanimated: false,
};

// Jest reloads every module for each test file, and a test uses a small part of each package.
// The app's own imports stay eager, so their side effects run in the same order as on a phone.
const JEST_PACKAGE_OPTIONS = { ...JEST_OPTIONS, lazyImports: () => true };

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  env: { test: { presets: [['babel-preset-expo', JEST_OPTIONS]] } },
  overrides: [
    {
      test: (filename) => Boolean(filename?.includes('node_modules')),
      env: { test: { presets: [['babel-preset-expo', JEST_PACKAGE_OPTIONS]] } },
    },
  ],
};
