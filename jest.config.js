const fs = require('node:fs');
const path = require('node:path');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@rn-primitives',
  'standard-navigation',
];

// Files of those packages that are published as plain CommonJS.
const PRECOMPILED_FILES = ['/lib/commonjs/.+\\.js$', '/Libraries/Renderer/implementations/'];

const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'services', 'widgets'];
const PLATFORM_API_PATTERN = /\b(Platform\.(OS|select)|BackHandler)\b/;

const MODULE_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist', '<rootDir>/dev/dist'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

/** Returns the directories with a module or test whose behaviour depends on the platform. */
function listPlatformDirectories() {
  const directories = SOURCE_DIRECTORIES.flatMap((directory) =>
    fs.readdirSync(path.join(__dirname, directory), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name))
    .filter((filePath) => PLATFORM_API_PATTERN.test(fs.readFileSync(filePath, 'utf8')))
    .map((filePath) => path.relative(__dirname, path.dirname(filePath)));
  return [...new Set(directories)];
}

function defineProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    ...MODULE_OPTIONS,
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...PRECOMPILED_FILES,
    ],
  };
}

module.exports = {
  // The first render of a file includes transforming React Native on a cold cache.
  testTimeout: 120_000,
  maxWorkers: '100%',
  // Each project has its own transform cache, so another project transforms React Native again.
  projects: [
    defineProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Onboarding also runs here, to cover Android's text inputs and navigation in the whole app.
    defineProject('android', [
      '<rootDir>/app/onboarding/*.test.tsx',
      ...listPlatformDirectories().map((directory) => `<rootDir>/${directory}/*.test.tsx`),
    ]),
    // This project calls a real server, so it keeps Node's fetch instead of Expo's mocked one.
    { displayName: 'model', testMatch: ['<rootDir>/testing/model/*.spec.ts'], ...MODULE_OPTIONS },
  ],
};
