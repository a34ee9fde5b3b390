const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@rn-primitives',
  'standard-navigation',
];

const MODULE_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist', '<rootDir>/dev/dist'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

function defineProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [testMatch],
    ...MODULE_OPTIONS,
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first render of a file includes transforming React Native on a cold cache.
  testTimeout: 120_000,
  projects: [
    defineProject('unit', 'ios', '<rootDir>/**/*.test.ts'),
    defineProject('ios', 'ios', '<rootDir>/**/*.test.tsx'),
    defineProject('android', 'android', '<rootDir>/**/*.test.tsx'),
    // This project calls a real server, so it keeps Node's fetch instead of Expo's mocked one.
    { displayName: 'model', testMatch: ['<rootDir>/testing/model/*.spec.ts'], ...MODULE_OPTIONS },
  ],
};
