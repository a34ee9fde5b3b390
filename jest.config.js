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

// These depend on `Platform` or `BackHandler`. Onboarding covers text inputs and navigation.
const ANDROID_TEST_DIRECTORIES = [
  'app/me/app-lock',
  'app/notifications',
  'app/onboarding',
  'app/widgets',
  'components',
  'services/platform/native',
];

const MODULE_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist', '<rootDir>/dev/dist'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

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
  // A worker keeps memory from each file that it has run, which slows its garbage collection.
  workerIdleMemoryLimit: '1GB',
  // Each project has its own transform cache, so another project transforms React Native again.
  projects: [
    defineProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    defineProject(
      'android',
      ANDROID_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/*.test.tsx`),
    ),
    // This project calls a real server, so it keeps Node's fetch instead of Expo's mocked one.
    { displayName: 'model', testMatch: ['<rootDir>/testing/model/*.spec.ts'], ...MODULE_OPTIONS },
  ],
};
