const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@rn-primitives',
  'standard-navigation',
];

function defineProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [testMatch],
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist', '<rootDir>/dev/dist'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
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
  ],
};
